import { fold } from '../common';
import { Problem } from '../problems';
import { isReservedKey, MAX_KEY_LENGTH, type Field, type FieldDraft } from './fields';
import { findOption } from './types/select';

/** How many fields a set may have had in all. Removed ones count, since their keys stay taken. */
export const MAX_FIELDS_EVER = 1000;

/** A field with the number that it keeps for life, whatever its position. */
export interface NumberedField extends Field {
  number: number;
}

export interface Design {
  fields: NumberedField[];
  removed: Array<Pick<NumberedField, 'key' | 'number'>>;
}

export const EMPTY_DESIGN: Design = { fields: [], removed: [] };

/** A readable key that is not taken: `invoice_number`, then `invoice_number_2`. */
function freeKey(label: string, taken: Set<string>): string {
  const words = fold(label).match(/[a-z][a-z0-9]*|[0-9]+/g) ?? [];
  const stem = (/^[a-z]/.test(words[0] ?? '') ? words : ['field', ...words])
    .join('_')
    .slice(0, MAX_KEY_LENGTH - 5);
  let key = stem;
  for (let suffix = 2; taken.has(key) || isReservedKey(key); suffix++) {
    key = `${stem}_${suffix}`;
  }
  return key;
}

const droppedOptions = (old: Field | undefined, draft: FieldDraft): string[] =>
  old && draft.type === 'select'
    ? [...old.options, ...old.retiredOptions].filter(
        option => findOption(draft.options, option) === undefined,
      )
    : [];

/**
 * The design that `drafts` describe. A draft with a current key changes that field, any other
 * adds one, and a field with no draft is removed.
 */
export function redesign(current: Design, drafts: FieldDraft[]): Design {
  const ever = [...current.fields, ...current.removed];
  const given = drafts.flatMap(draft => draft.key ?? []);
  const taken = new Set([...ever.map(field => field.key), ...given]);
  let count = ever.length;

  const fields = drafts.map((draft, order): NumberedField => {
    if (current.removed.some(field => field.key === draft.key)) {
      throw Problem.at(`fields.${order}.key`, 'field_key_taken');
    }
    const old = current.fields.find(field => field.key === draft.key);
    const key = draft.key ?? freeKey(draft.label, taken);
    taken.add(key);
    const retiredOptions = droppedOptions(old, draft);
    return { ...draft, key, order, retiredOptions, number: old?.number ?? count++ };
  });
  if (count > MAX_FIELDS_EVER) {
    throw new Problem('field_limit', { limit: MAX_FIELDS_EVER });
  }
  const dropped = current.fields.filter(field => !given.includes(field.key));
  return {
    fields,
    removed: [...current.removed, ...dropped.map(({ key, number }) => ({ key, number }))],
  };
}
