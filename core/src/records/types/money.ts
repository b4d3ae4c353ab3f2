import {
  decimalSpellings,
  numberSortKey,
  PLAIN_DECIMAL,
  readDecimal,
  writeDecimal,
} from '../typed-numbers';
import { accept, refuse, type FieldKind, type Outcome } from './field-kind';

const MAX_WHOLE_DIGITS = 13;

/** A currency's sign or code, as in a pasted "€ 12,50", "US$5" or "12.50 CHF". */
const CURRENCY = /[A-Z]{0,2}\p{Sc}|[A-Z]{3}|[Ee]ur(?:os?)?/u;

/** "12,-" is twelve and no cents. */
const NO_CENTS = /([.,])[-–—]{1,2}$/;

/** Works on the digits, so no binary fraction is involved. */
function toCents(plain: string | undefined): Outcome<number> {
  const [match, sign, whole = '', decimals = ''] = PLAIN_DECIMAL.exec(plain ?? '') ?? [];
  if (match === undefined) {
    return refuse('not_an_amount');
  }
  if (decimals.length > 2) {
    return refuse('too_many_decimals');
  }
  return Number(whole) >= 10 ** MAX_WHOLE_DIGITS
    ? refuse('too_many_digits', { max: MAX_WHOLE_DIGITS + 2 })
    : accept(Number(sign + whole + decimals.padEnd(2, '0')) + 0);
}

function fromCents(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const money: FieldKind<number> = {
  parse(typed, language) {
    const figure = typed
      .replace(CURRENCY, '')
      .trim()
      .replace(NO_CENTS, (_, mark) => `${mark}00`);
    const cents = toCents(readDecimal(figure, language));
    return cents.fault ? cents : accept(fromCents(cents.value));
  },
  write: (value, language) => writeDecimal(String(value), language),
  check: value =>
    toCents(['string', 'number'].includes(typeof value) ? String(value).trim() : undefined),
  send: fromCents,
  sortKey: numberSortKey,
  searchText: stored => decimalSpellings(fromCents(stored)),
};
