import { expect, it } from 'vitest';
import { fold, isEmail, searchWords, tidyLine } from './text';

it.each([
  ['Lieferantenstraße', 'lieferantenstrasse'],
  ['MÜNCHEN', 'munchen'],
  ['Mu\u0308nchen', 'munchen'],
  ['Œuvre d’été', "oeuvre d'ete"],
  ['İstanbul', 'istanbul'],
  ['ﬁnal Ｎｏ．７', 'final no.7'],
  ['請求書 が 한글', '請求書 が 한글'],
])('folds %s to %s', (text, folded) => expect(fold(text)).toBe(folded));

it('tidies a pasted line, and keeps what joins an emoji', () => {
  expect(tidyLine('\ufeff Acme\u00a0\t GmbH\r\n')).toBe('Acme GmbH');
  expect(tidyLine('👩\u200d💻')).toBe('👩\u200d💻');
  expect(searchWords('  Größe  GROSSE März ')).toEqual(['grosse', 'marz']);
});

it.each([
  ['a.b+c@office.example', true],
  ["o'neil@office.co.uk", true],
  ['info@müller.example', true],
  ['a@office', false],
  ['a..b@office.example', false],
  ['a b@office.example', false],
  ['a@office.example, b@office.example', false],
  ['a@-office.example', false],
])('judges the address %s', (text, isValid) => expect(isEmail(text)).toBe(isValid));
