import type { Language } from '@ecm/core/common';
import { stringify } from 'csv-stringify/sync';

/** Excel splits at semicolons where the decimal mark is a comma, and needs the BOM for UTF-8. */
export const toCsv = (rows: Array<Array<string | number>>, language: Language): string =>
  stringify(rows, {
    bom: true,
    delimiter: language === 'en' ? ',' : ';',
    record_delimiter: 'windows',
    escape_formulas: true,
    // An Excel that expects the other delimiter must not cut a formula out of a name.
    quoted_match: /[,;]\D/,
  });
