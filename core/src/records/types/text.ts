import { fold } from '../../common';
import { accept, refuse, type FieldKind } from './field-kind';

export const MAX_TEXT_LENGTH = 10_000;

/** Texts that start alike for this many characters sort by age, which keeps the index small. */
const SORTED_LENGTH = 100;

/** Each run of digits is led by its length, so that "No. 9" comes before "No. 10". */
export const textSortKey = (value: string): string =>
  Array.from(fold(value.slice(0, 2 * SORTED_LENGTH + 2)))
    .slice(0, SORTED_LENGTH)
    .join('')
    .replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(3, '0') + digits);

export const text: FieldKind<string> = {
  check(value) {
    if (typeof value !== 'string') {
      return refuse('not_text');
    }
    const tidy = value.normalize('NFC').replace(/\r\n?/g, '\n').trim();
    return tidy.length > MAX_TEXT_LENGTH
      ? refuse('too_long', { max: MAX_TEXT_LENGTH })
      : accept(tidy);
  },
  sortKey: textSortKey,
  searchText: stored => stored,
};
