import { fold, type Language } from '../common';
import { accept, refuse, type Outcome } from './types/field-kind';

/** Each month in English, German, French and Spanish, folded. */
const MONTHS = [
  ['january', 'januar', 'janner', 'janvier', 'enero'],
  ['february', 'februar', 'fevrier', 'febrero'],
  ['march', 'marz', 'maerz', 'mrz', 'mars', 'marzo'],
  ['april', 'avril', 'abril'],
  ['may', 'mai', 'mayo'],
  ['june', 'juni', 'juin', 'junio'],
  ['july', 'juli', 'juillet', 'julio'],
  ['august', 'aout', 'agosto'],
  ['september', 'septembre', 'septiembre'],
  ['october', 'oktober', 'octobre', 'octubre'],
  ['november', 'novembre', 'noviembre'],
  ['december', 'dezember', 'decembre', 'diciembre'],
];
const SHORT_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Words that stand between the parts of a date, as in "1st of May" and "1 de mayo de 2026". */
const FILLERS = ['st', 'nd', 'rd', 'th', 'of', 'er', 'de', 'del', 'o'];

/** Two-digit years below this one are in the 2000s. */
const CENTURY_PIVOT = 50;

export function isPlainDate(text: string): boolean {
  const time = /^[1-9]\d{3}-\d\d-\d\d$/.test(text) ? Date.parse(`${text}T00:00:00Z`) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(text);
}

function monthNumber(word: string): string {
  const matches = MONTHS.flatMap((names, index) =>
    word.length >= 3 && names.some(name => name.startsWith(word)) ? index + 1 : [],
  );
  return matches.length === 1 ? String(matches[0]) : '';
}

function dateOf(year: string, month: string, day: string): Outcome<string> {
  const century = year.length !== 2 ? '' : Number(year) < CENTURY_PIVOT ? '20' : '19';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isPlainDate(date) ? accept(date) : refuse('not_a_date');
}

/** Puts the marks into a date that was typed as digits alone: 010226, 01022026 or 20260201. */
const withMarks = (typed: string): string =>
  typed
    .replace(/^((?:19|20)\d\d)(0\d|1[0-2])(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1/$2/$3');

/** Reads a date as people type or paste it. English has no one order, so 01/02/2026 is refused. */
export function readDate(typed: string, language: Language): Outcome<string> {
  const parts = (withMarks(fold(typed)).match(/\d+|\p{L}+/gu) ?? []).filter(
    part => !FILLERS.includes(part),
  );
  const [first = '', second = '', third = ''] = parts;
  const isWord = (part: string): boolean => !/^\d/.test(part);
  if (parts.length !== 3) {
    return refuse('not_a_date');
  }
  if (isWord(first)) {
    return dateOf(third, monthNumber(first), second);
  }
  const middle = isWord(second) ? monthNumber(second) : second;
  if (first.length === 4) {
    return dateOf(first, middle, third);
  }
  const dayFirst = dateOf(third, middle, first);
  if (language !== 'en' || isWord(second) || typed.includes('.')) {
    return dayFirst;
  }
  const monthFirst = dateOf(third, first, second);
  if (dayFirst.fault || monthFirst.fault) {
    return dayFirst.fault ? monthFirst : dayFirst;
  }
  return dayFirst.value === monthFirst.value ? dayFirst : refuse('ambiguous_date');
}

/** A plain date as a speaker of the language would type it. */
export function writeDate(date: string, language: Language): string {
  const [year, month, day] = date.split('-');
  return language === 'en'
    ? `${Number(day)} ${SHORT_MONTHS[Number(month) - 1]} ${year}`
    : [day, month, year].join(language === 'de' ? '.' : '/');
}
