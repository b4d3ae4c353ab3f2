import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const appPath = (...path: string[]) => join(import.meta.dirname, '..', ...path);

export const read = (...path: string[]) => readFileSync(appPath(...path), 'utf8');

/** The first group of each match. */
export const all = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found]) => found);

/** The families that the web client loads, which phones must offer under the same names. */
export const TEXT_FAMILIES = all(read('web/page.css'), /font-family: '(PlusJakartaSans.*)'/g);
