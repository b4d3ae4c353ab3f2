import { z } from 'zod';

/** One line as people paste it: composed, trimmed, with each run of white space as one space. */
export const tidyLine = (text: string): string =>
  text
    .replace(/[\u200b\ufeff\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const SPELLED_OUT: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(SPELLED_OUT).join('')}]`, 'g');

/** The form in which text is searched and sorted: blind to case, accents and typography. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u00ad/g, '')
    .replace(SPECIAL_LETTERS, letter => SPELLED_OUT[letter] ?? letter)
    .normalize('NFC');

/** The distinct folded words of a search. */
export const searchWords = (search: string): string[] => [
  ...new Set(tidyLine(fold(search)).split(' ').filter(Boolean)),
];

/** A required single line of at most `max` characters. */
export const lineSchema = (max: number): z.ZodString =>
  z.string().overwrite(tidyLine).min(1).max(max);

/** Letters of any script are valid in an address, as in info@müller.example. */
const EMAIL_PATTERN =
  /^[^\s@"(),.:;<>[\\\]]+(\.[^\s@"(),.:;<>[\\\]]+)*@([\p{L}\p{N}]([\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}])?\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export const MAX_EMAIL_LENGTH = 254;

export const isEmail = (text: string): boolean =>
  text.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(text);

/** Mail programs copy an address as "Name <address>" or as a mailto: link. */
export const bareAddress = (line: string): string =>
  (/<([^<>]*)>$/.exec(line)?.[1] ?? line).replace(/^mailto:/i, '');
