import { isPlainDate, readDate, writeDate } from '../typed-dates';
import { accept, refuse, type FieldKind } from './field-kind';

/** A day of the calendar, with no time and no zone. */
export const date: FieldKind<string> = {
  parse: readDate,
  write: (value, language) => writeDate(String(value), language),
  check: value =>
    typeof value === 'string' && isPlainDate(value.trim())
      ? accept(value.trim())
      : refuse('not_a_date'),
  sortKey: stored => stored,
  searchText: stored => `${stored} ${writeDate(stored, 'de')} ${writeDate(stored, 'fr')}`,
};
