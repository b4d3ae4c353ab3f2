import {
  decimalSpellings,
  numberSortKey,
  PLAIN_DECIMAL,
  readDecimal,
  writeDecimal,
} from '../typed-numbers';
import { accept, refuse, type FieldKind, type Outcome } from './field-kind';

/** A double holds this many digits exactly. */
const MAX_DIGITS = 15;

/** `String` turns to exponents below a millionth. */
const spellPlainly = (value: number): string =>
  Math.abs(value) < 1e-6 ? value.toFixed(20).replace(/\.?0+$/, '') : String(value);

function fromPlain(plain: string | undefined): Outcome<number> {
  const [match, , whole = '', decimals = ''] = PLAIN_DECIMAL.exec(plain ?? '') ?? [];
  if (match === undefined) {
    return refuse('not_a_number');
  }
  return whole.replace(/^0+/, '').length + decimals.length > MAX_DIGITS
    ? refuse('too_many_digits', { max: MAX_DIGITS })
    : accept(Number(match) + 0);
}

export const number: FieldKind<number> = {
  parse: (typed, language) => fromPlain(readDecimal(typed, language)),
  write: (value, language) => writeDecimal(spellPlainly(Number(value)), language),
  check(value) {
    if (typeof value !== 'number') {
      return fromPlain(typeof value === 'string' ? value.trim() : undefined);
    }
    return Math.abs(value) < 10 ** MAX_DIGITS
      ? accept(value)
      : refuse('too_many_digits', { max: MAX_DIGITS });
  },
  sortKey: numberSortKey,
  searchText: stored => decimalSpellings(spellPlainly(stored)),
};
