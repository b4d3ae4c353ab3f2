import { fold, tidyLine, type Language } from '../common';
import { fault, Problem, type Fault } from '../problems';
import type { Field, FieldType, FieldValue } from './fields';
import { boolean } from './types/boolean';
import { date } from './types/date';
import { email } from './types/email';
import { accept, refuse, type FieldKind, type Outcome, type StoredValue } from './types/field-kind';
import { fileLink } from './types/file-link';
import { money } from './types/money';
import { number } from './types/number';
import { select } from './types/select';
import { text } from './types/text';

const KINDS: Record<FieldType, FieldKind> = {
  text,
  number,
  date,
  money,
  select,
  boolean,
  email,
  fileLink,
};

export type Values = Record<string, FieldValue>;
export type StoredValues = Record<string, StoredValue>;

/** What an input holds: a switch's state, or text. */
export type Typed = string | boolean;

const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === 'string' && tidyLine(value) === '');

/** Checks one value. The `current` one stays valid, as an option does that was removed since. */
function checkValue(
  field: Field,
  value: unknown,
  current?: StoredValue,
): Outcome<StoredValue | undefined> {
  if (isBlank(value)) {
    return field.required ? refuse('required') : accept(undefined);
  }
  return field.type === 'select' && value === current
    ? accept(current)
    : KINDS[field.type].check(value, field);
}

/**
 * The stored values after a change, or a refusal with each field's fault. A key that `given` leaves
 * out keeps its value, as those of removed fields do, and a blank one loses it.
 */
export function mergeValues(
  fields: Field[],
  given: Record<string, unknown>,
  current: StoredValues = {},
): StoredValues {
  const merged = { ...current };
  const known = new Set(fields.map(field => field.key));
  const faults = Object.keys(given)
    .filter(key => !known.has(key))
    .map((key): [string, Fault] => [key, fault('unknown_key')]);

  for (const field of fields) {
    const { key } = field;
    if (given[key] === undefined && current[key] !== undefined) {
      continue;
    }
    const outcome = checkValue(field, given[key], current[key]);
    if (outcome.fault) {
      faults.push([key, outcome.fault]);
    } else if (outcome.value === undefined) {
      delete merged[key];
    } else {
      merged[key] = outcome.value;
    }
  }
  if (faults.length > 0) {
    throw Problem.invalid(Object.fromEntries(faults));
  }
  return merged;
}

/** The values of the current fields, as the API carries them. */
export function sendValues(fields: Field[], stored: StoredValues): Values {
  const values: Values = {};
  for (const { key, type } of fields) {
    const value = stored[key];
    if (value !== undefined) {
      values[key] = KINDS[type].send?.(value) ?? value;
    }
  }
  return values;
}

/** Reads and checks an input. A blank one gives null. */
export function parseTyped(
  field: Field,
  typed: Typed,
  language: Language,
): Outcome<FieldValue | null> {
  const { parse, send } = KINDS[field.type];
  const parsed: Outcome<FieldValue> =
    parse && !isBlank(typed) ? parse(tidyLine(String(typed)), language) : accept(typed);
  const checked = parsed.fault ? parsed : checkValue(field, parsed.value);
  if (checked.fault) {
    return checked;
  }
  return accept(checked.value === undefined ? null : (send?.(checked.value) ?? checked.value));
}

/** What the input of a field holds for a value. */
export function toTyped(field: Field, value: FieldValue | undefined, language: Language): Typed {
  if (field.type === 'boolean') {
    return value === true;
  }
  return value === undefined ? '' : (KINDS[field.type].write?.(value, language) ?? String(value));
}

export const sortKeyOf = (type: FieldType, stored: StoredValue): string =>
  KINDS[type].sortKey(stored);

/** The folded text in which a search looks for its words. */
export const searchTextOf = (fields: Field[], stored: StoredValues): string =>
  tidyLine(
    fold(
      fields
        .map(({ key, type }) =>
          stored[key] === undefined ? '' : KINDS[type].searchText?.(stored[key]),
        )
        .join(' '),
    ),
  );

const MAX_TITLE_LENGTH = 100;
const TITLE_TYPES: FieldType[] = ['text', 'email', 'select', 'date', 'number', 'money'];

/** What names an entry in one line: its first text, or failing that another value. May be empty. */
export function entryTitle(fields: Field[], values: Values, language: Language): string {
  const filled = fields.filter(field => values[field.key] !== undefined);
  const [field] = TITLE_TYPES.flatMap(type => filled.filter(other => other.type === type));
  const title = field ? tidyLine(String(toTyped(field, values[field.key], language))) : '';
  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join('');
}
