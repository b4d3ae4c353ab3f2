import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { check } from '../problems';
import { MAX_FILE_NAME_BYTES, MAX_FOLDER_NAME_LENGTH } from './limits';
import {
  cleanFileName,
  fileNameSchema,
  fileSortKey,
  folderNameSchema,
  nameKey,
  numberedFileName,
  numberedFolderName,
} from './names';

describe('names', () => {
  it.each([
    ['März', 'Ma\u0308rz'],
    ['INVOICES', ' invoices '],
    ['a b', 'a\u00a0 b'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Steuer', 'Steu\u00ader'],
    ['☎', '☎\ufe0f'],
  ])('takes %s and %s for the same', (one, other) => {
    expect(nameKey(one)).toBe(nameKey(other));
  });

  it.each([
    ['Maße', 'Masse'],
    ['año', 'ano'],
  ])('tells %s from %s', (one, other) => {
    expect(nameKey(one)).not.toBe(nameKey(other));
  });

  it.each([
    ['bill.pdf', 'bill (2).pdf'],
    ['notes', 'notes (2)'],
    ['.profile', '.profile (2)'],
    ['site.tar.gz', 'site (2).tar.gz'],
    ['Mr. Tax Office', 'Mr. Tax Office (2)'],
  ])('numbers %s as %s', (name, numbered) => {
    expect(numberedFileName(name, 2)).toBe(numbered);
  });

  it('numbers a folder name of full length within the limit', () => {
    const name = numberedFolderName('🍕'.repeat(MAX_FOLDER_NAME_LENGTH / 2), 2);
    expect(folderNameSchema.parse(name)).toBe(`${'🍕'.repeat(38)} (2)`);
  });

  it('shortens a long name, keeps its extension and says so', () => {
    expect(cleanFileName(`${'請'.repeat(300)}.pdf`)).toEqual({
      name: `${'請'.repeat(83)}.pdf`,
      shortened: true,
    });
    expect(cleanFileName('Lunch 🍕.jpg')).toEqual({ name: 'Lunch 🍕.jpg', shortened: false });
  });

  it('makes any text a name that fits and that renaming accepts unchanged', () => {
    const text = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(fc.oneof(text, fc.string()), given => {
        const { name } = cleanFileName(given);
        expect(Buffer.byteLength(numberedFileName(name, 1234))).toBeLessThanOrEqual(
          MAX_FILE_NAME_BYTES,
        );
        expect(fileNameSchema.parse(name)).toBe(name);
      }),
      { seed: 3, numRuns: 300 },
    );
  });

  it.each([
    ['2025/26', 'name_has_slash'],
    ['..', 'name_only_dots'],
    ['  ', 'required'],
  ])('refuses the typed name "%s"', (name, code) => {
    expect(check(folderNameSchema, name).faults['']).toMatchObject({ code });
    expect(check(fileNameSchema, name).faults['']).toMatchObject({ code });
  });

  it('sorts names as people count and spell', () => {
    const sorted = [
      '2.pdf',
      '010.pdf',
      'Äpfel.pdf',
      'bill.pdf',
      'bill (2).pdf',
      'Bill (10).pdf',
      'scan9.jpg',
      'Scan10.jpg',
    ];
    const byKey = (a, b) => (fileSortKey(a) < fileSortKey(b) ? -1 : 1);
    expect([...sorted].reverse().sort(byKey)).toEqual(sorted);
  });
});
