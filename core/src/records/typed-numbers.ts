import type { Language } from '../common';

const NUMBER_MARKS: Record<Language, { decimal: string; group: string }> = {
  en: { decimal: '.', group: ',' },
  de: { decimal: ',', group: '.' },
  fr: { decimal: ',', group: '\u00a0' },
  es: { decimal: ',', group: '.' },
};

/** A number as the API spells it: an optional minus, digits, and decimals after a point. */
export const PLAIN_DECIMAL = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Digits in groups of three with one kind of mark, or in the Indian 12,34,567. */
const GROUPED = /^[1-9]\d{0,2}([., '])(\d{3}\1)*\d{3}$|^[1-9]\d?,(\d{2},)+\d{3}$/;

const SIGNED = /^(?:- ?(.+)|(.+?) ?-|\((.+)\))$/;

/** Where the decimal mark is, or -1. Only "1.234" and "1,234" depend on the language. */
function decimalMarkAt(digits: string, language: Language): number {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const mark = digits.charAt(at);
  const isGroupMark =
    GROUPED.test(digits) && (mark !== NUMBER_MARKS[language].decimal || digits.indexOf(mark) < at);
  return isGroupMark ? -1 : at;
}

/** Reads a number as people type or paste it, and spells it plainly. */
export function readDecimal(typed: string, language: Language): string | undefined {
  const text = typed
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/’/g, "'")
    .replace(/^\+ ?/, '');
  const negative = SIGNED.exec(text)?.slice(1).join('');
  const digits = negative ?? text;
  const at = decimalMarkAt(digits, language);
  const whole = at < 0 ? digits : digits.slice(0, at);
  const decimals = at < 0 ? '' : digits.slice(at + 1);
  const isWhole =
    /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(digits[at] ?? 'x'));
  if (!isWhole || !/^\d*$/.test(decimals) || whole + decimals === '') {
    return undefined;
  }
  return `${negative ? '-' : ''}${whole.replace(/\D/g, '') || '0'}${decimals && `.${decimals}`}`;
}

/** A plainly spelled number with the marks of a language. */
export function writeDecimal(plain: string, language: Language): string {
  const { decimal, group } = NUMBER_MARKS[language];
  const [whole = '', decimals] = plain.split('.');
  return whole.replace(/\B(?=(\d{3})+$)/g, group) + (decimals ? decimal + decimals : '');
}

/** The ways in which someone may look for a number. */
export const decimalSpellings = (plain: string): string =>
  [
    ...new Set([
      plain,
      plain.replace('.', ','),
      writeDecimal(plain, 'en'),
      writeDecimal(plain, 'de'),
    ]),
  ].join(' ');

const bits = new DataView(new ArrayBuffer(8));
const hex = (word: number): string => word.toString(16).padStart(8, '0');

/** Text that sorts as the numbers do: the bits of the double, with the negative ones mirrored. */
export function numberSortKey(value: number): string {
  bits.setFloat64(0, Math.abs(value));
  const [high, low] = [bits.getUint32(0), bits.getUint32(4)];
  return value < 0
    ? hex(0x7fffffff - high) + hex(0xffffffff - low)
    : hex(0x80000000 + high) + hex(low);
}
