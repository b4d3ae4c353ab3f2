import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchWords } from '../common';
import { documentFormat } from './formats';
import { alignText, markMatches, withoutFiller } from './search-text';

const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'ßÆﬁİ \n\0é\u0301\u00ad🍕'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

describe('aligned text', () => {
  it('has as many characters shown as folded, and none that a database refuses', () => {
    fc.assert(
      fc.property(anyText, text => {
        const { shown, folded } = alignText(text);
        expect([...shown]).toHaveLength([...folded].length);
        expect(shown + folded).not.toMatch(/\0|\p{Cs}/u);
      }),
      { seed: 4, numRuns: 500 },
    );
  });

  it.each([
    'Größe',
    'ÉTÉ',
    'Mu\u0308ller',
    'ﬁnal',
    '請求書',
    '계약서',
    'ΟΔΟΣ',
    'l’été',
    'Ver\u00adtrag',
  ])('holds the search words of %s', word =>
    expect(alignText(`a ${word} b`).folded).toContain(searchWords(word)[0]),
  );

  it('shows the text as it was written', () => {
    expect(withoutFiller(alignText(' Große\r\n Straße ').shown)).toBe('Große Straße');
  });
});

describe('marking matches', () => {
  it('marks each place, blind to case and accents', () => {
    expect(markMatches('🍕 Große Straße, MÜNCHEN', searchWords('strasse munch'))).toEqual([
      { text: '🍕 Große ', matches: false },
      { text: 'Straße', matches: true },
      { text: ', ', matches: false },
      { text: 'MÜNCH', matches: true },
      { text: 'EN', matches: false },
    ]);
  });
});

describe('formats', () => {
  it.each([
    ['application/pdf', 'pdf'],
    ['image/heic', 'image'],
    ['image/svg+xml', 'text'],
    ['text/html', 'text'],
    ['application/xml', 'text'],
    ['application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 'other'],
  ])('treats %s as %s', (type, format) => expect(documentFormat(type)).toBe(format));
});
