import { z } from 'zod';
import { fold, lineSchema, tidyLine } from '../common';
import { MAX_FILE_NAME_BYTES, MAX_FOLDER_NAME_LENGTH } from './limits';

const SLASHES = /[/\\]/g;
const ONLY_DOTS = /^\.+$/;
const EXTENSION = /(?:\.tar)?\.[\p{L}\p{N}]{1,10}$/iu;
const MAX_SORT_KEY_LENGTH = 400;

/** Equal for names that look the same: blind to Unicode form, letter case and unseen marks. */
export const nameKey = (name: string): string =>
  tidyLine(name.replace(/\u00ad|\u2060|\ufe0e|\ufe0f/g, ''))
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .normalize('NFC');

/** "bill.pdf" is "bill" and ".pdf". A name such as ".profile" has no extension. */
export function splitFileName(name: string): { stem: string; extension: string } {
  const extension = EXTENSION.exec(name.slice(1))?.[0] ?? '';
  return { stem: name.slice(0, name.length - extension.length), extension };
}

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return 1 + Number(code > 0x7f) + Number(code > 0x7ff) + Number(code > 0xffff);
}

/** `head` and `tail` together, with whole characters cut from the end of `head` to fit `max`. */
function fit(head: string, tail: string, max: number, size: (character: string) => number): string {
  let room = max - [...tail].reduce((sum, character) => sum + size(character), 0);
  let kept = '';
  for (const character of head) {
    room -= size(character);
    if (room < 0) {
      return kept.trimEnd() + tail;
    }
    kept += character;
  }
  return kept + tail;
}

function fitFileName(name: string, suffix = ''): string {
  const { stem, extension } = splitFileName(name);
  return fit(stem, suffix + extension, MAX_FILE_NAME_BYTES, utf8Length);
}

/** Makes any uploaded name storable. `shortened` says that the user has to be told. */
export function cleanFileName(given: string): { name: string; shortened: boolean } {
  const tidy = tidyLine(given).replace(SLASHES, '-');
  const whole = tidy === '' || ONLY_DOTS.test(tidy) ? 'file' : tidy;
  const name = fitFileName(whole);
  return { name, shortened: name !== whole };
}

export const numberedFileName = (name: string, number: number): string =>
  fitFileName(name, ` (${number})`);

export const numberedFolderName = (name: string, number: number): string =>
  fit(name, ` (${number})`, MAX_FOLDER_NAME_LENGTH, character => character.length);

/** Compared by code point, these keys put "Scan 2" before "scan 10", and "Ä" beside "A". */
export function naturalKey(name: string): string {
  const key = fold(name).replace(/\d+/g, digits => {
    const number = digits.replace(/^0+/, '');
    return String(number.length).padStart(3, '0') + number;
  });
  return fit(key, '', MAX_SORT_KEY_LENGTH, () => 1);
}

/** The stem ranks first, so "bill.pdf" comes before "bill (2).pdf". */
export function fileSortKey(name: string): string {
  const { stem, extension } = splitFileName(name);
  return `${naturalKey(stem)}\u0001${fold(extension)}`;
}

const typedName = (schema: z.ZodString): z.ZodString =>
  schema
    .refine(name => name.search(SLASHES) < 0, 'name_has_slash')
    .refine(name => !ONLY_DOTS.test(name), 'name_only_dots');

export const folderNameSchema = typedName(lineSchema(MAX_FOLDER_NAME_LENGTH));

/** A name that someone types. One that is too long is shortened, as an uploaded one is. */
export const fileNameSchema = typedName(z.string().overwrite(tidyLine).min(1)).overwrite(name =>
  fitFileName(name),
);
