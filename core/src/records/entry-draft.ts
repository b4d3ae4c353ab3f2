import type { Language } from '../common';
import type { Checked, FieldFaults } from '../problems';
import type { Field, FieldValue } from './fields';
import type { ItemDetail } from './items';
import { parseTyped, toTyped, type Typed } from './values';

/** What the inputs of an entry's form hold, by field key. */
export type Draft = Record<string, Typed>;

/** The saved entry that a draft started from. A new entry has none. */
type Base = Pick<ItemDetail, 'values' | 'closedFields'> | undefined;

export const draftOf = (fields: Field[], base: Base, language: Language): Draft =>
  Object.fromEntries(
    fields.map(field => [field.key, toTyped(field, base?.values[field.key], language)]),
  );

/** The values that a draft changes, or its faults. An untouched value is neither checked nor sent. */
export function changedValues(
  fields: Field[],
  draft: Partial<Draft>,
  base: Base,
  language: Language,
): Checked<Record<string, FieldValue | null>> {
  const values: Record<string, FieldValue | null> = {};
  const faults: FieldFaults = {};
  for (const field of fields) {
    const saved = toTyped(field, base?.values[field.key], language);
    const typed = draft[field.key] ?? saved;
    const isFilled =
      base?.values[field.key] !== undefined || base?.closedFields.includes(field.key);
    if (typed !== saved || !isFilled) {
      const { value, fault } = parseTyped(field, typed, language);
      if (fault) {
        faults[field.key] = fault;
      } else if (value !== null || isFilled) {
        values[field.key] = value;
      }
    }
  }
  return Object.keys(faults).length > 0 ? { faults } : { value: values };
}

/** The files of an entry that no field holds. */
export function attachmentsOf<File extends { id: string }>(
  fields: Field[],
  item: Pick<ItemDetail, 'values'> & { files: File[] },
): File[] {
  const held = fields.filter(field => field.type === 'fileLink').map(({ key }) => item.values[key]);
  return item.files.filter(file => !held.includes(file.id));
}

/** A list after two people changed it: theirs, with what `mine` added and without what it dropped. */
export const mergeLists = (base: string[], mine: string[], theirs: string[]): string[] =>
  [...new Set([...theirs, ...mine])].filter(
    id => !base.includes(id) || (mine.includes(id) && theirs.includes(id)),
  );
