import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../common';
import {
  entryTitle,
  mergeValues,
  parseTyped,
  searchTextOf,
  sendValues,
  sortKeyOf,
  toTyped,
} from './values';

const field = (type, more = {}) => ({
  key: 'it',
  label: 'It',
  type,
  required: false,
  options: [],
  retiredOptions: [],
  showInList: true,
  order: 0,
  ...more,
});
const read = (type, typed, language) => {
  const { value, fault } = parseTyped(field(type), typed, language);
  return fault ? fault.code : value;
};
const faultsOf = (...args: Parameters<typeof mergeValues>) => {
  try {
    mergeValues(...args);
    return {};
  } catch (error) {
    return Object.fromEntries(Object.entries(error.fields).map(([key, { code }]) => [key, code]));
  }
};
const holds = property => fc.assert(property, { seed: 5, numRuns: 300 });

describe('typed amounts', () => {
  it.each([
    ['12,50', 1250, '12,50'],
    ['1.234,56', 123456, '1.234,56'],
    ['12.50', 1250, '12,50'],
    ['1.234', 123400, '1.234,00'],
  ])('stores the German %s as %i cents and shows it back as %s', (typed, cents, shown) => {
    const money = field('money');
    const { value } = parseTyped(money, typed, 'de');
    expect(mergeValues([money], { it: value })).toEqual({ it: cents });
    expect(toTyped(money, value, 'de')).toBe(shown);
  });

  it('refuses three decimals and stores 19.99 as exactly 1999 cents', () => {
    expect(read('money', '1.575', 'en')).toBe('too_many_decimals');
    expect(read('money', '1,575', 'de')).toBe('too_many_decimals');
    expect(faultsOf([field('money')], { it: 1.575 })).toEqual({ it: 'too_many_decimals' });
    expect(mergeValues([field('money')], { it: '19.99' })).toEqual({ it: 1999 });
    expect(mergeValues([field('money')], { it: 19.99 })).toEqual({ it: 1999 });
  });

  it.each([
    [' € 1 234,5 ', 'fr', '1234.50'],
    ['1\u202f234,56\u00a0€', 'fr', '1234.56'],
    ['-$1,234.56', 'de', '-1234.56'],
    ['(45.00)', 'en', '-45.00'],
    ['45,00-', 'de', '-45.00'],
    ['−0,5', 'es', '-0.50'],
    ['CHF 1’234.50', 'de', '1234.50'],
    ['1.234,-', 'en', '1234.00'],
    ['12,50', 'en', '12.50'],
    ['12,34,567.00', 'en', '1234567.00'],
    ['１２．５', 'en', '12.50'],
    ['.5', 'en', '0.50'],
    ['-0', 'en', '0.00'],
    ['12 50', 'fr', 'not_an_amount'],
    ['1,23,4', 'en', 'not_an_amount'],
    ['1.234.56', 'de', 'not_an_amount'],
    ['n/a', 'en', 'not_an_amount'],
    ['€', 'en', 'not_an_amount'],
    ['1e3', 'en', 'not_an_amount'],
    ['10000000000000', 'en', 'too_many_digits'],
    ['  ', 'en', null],
  ])('reads %s in %s as %s', (typed, language, expected) => {
    expect(read('money', typed, language)).toBe(expected);
  });
});

describe('typed numbers', () => {
  it.each([
    ['1.234', 'en', 1.234],
    ['1.234', 'de', 1234],
    ['1,234', 'en', 1234],
    ['1,234', 'fr', 1.234],
    ['0,125', 'en', 0.125],
    ['1.234.567', 'en', 1234567],
    ['1,234.567', 'de', 1234.567],
    ['+7', 'en', 7],
    ['0x10', 'en', 'not_a_number'],
    ['Infinity', 'en', 'not_a_number'],
    ['12345678901234567', 'en', 'too_many_digits'],
  ])('reads %s in %s as %s', (typed, language, expected) => {
    expect(read('number', typed, language)).toBe(expected);
  });
});

describe('typed dates', () => {
  it.each([
    ['2026-02-01', 'de', '2026-02-01'],
    ['1.2.26', 'de', '2026-02-01'],
    ['010226', 'de', '2026-02-01'],
    ['20112026', 'fr', '2026-11-20'],
    ['20260201', 'en', '2026-02-01'],
    ['010226', 'en', 'ambiguous_date'],
    ['01.02.2026', 'en', '2026-02-01'],
    ['01/02/2026', 'fr', '2026-02-01'],
    ['1. März 2026', 'de', '2026-03-01'],
    ['1er févr. 2026', 'fr', '2026-02-01'],
    ['1 de febrero de 2026', 'es', '2026-02-01'],
    ['February 1st, 2026', 'en', '2026-02-01'],
    ['13/02/2026', 'en', '2026-02-13'],
    ['02/13/2026', 'en', '2026-02-13'],
    ['3.5.65', 'de', '1965-05-03'],
    ['01/02/2026', 'en', 'ambiguous_date'],
    ['29.02.2026', 'de', 'not_a_date'],
    ['1 jui 2026', 'fr', 'not_a_date'],
    ['1.2.', 'de', 'not_a_date'],
  ])('reads %s in %s as %s', (typed, language, expected) => {
    expect(read('date', typed, language)).toBe(expected);
  });
});

describe('every value', () => {
  const cents = fc.integer({ min: -1e14, max: 1e14 });
  const numbers = fc
    .tuple(cents, fc.nat(8))
    .map(([digits, shift]) => Number(`${digits}e-${shift}`));
  const dates = fc
    .date({ min: new Date('1000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map(date => date.toISOString().slice(0, 10));
  const kinds = [
    ['money', cents],
    ['number', numbers],
    ['date', dates],
  ] as const;

  it.each(kinds)('of type %s reads back as it is shown, in each language', (type, stored) => {
    holds(
      fc.property(stored, fc.constantFrom(...LANGUAGES), (it, language) => {
        const value = sendValues([field(type)], { it }).it;
        expect(read(type, toTyped(field(type), value, language), language)).toBe(value);
      }),
    );
  });

  it.each(kinds)('of type %s sorts by its key as by itself', (type, stored) => {
    holds(fc.property(stored, stored, (a, b) => sortKeyOf(type, a) < sortKeyOf(type, b) === a < b));
  });

  it('of type text sorts blind to case and accents, with numbers by size', () => {
    const sorted = ['Äpfel', 'apple', 'No. 0', 'No. 9', 'no. 010', 'Zoo'];
    const keys = sorted.map(text => sortKeyOf('text', text));
    expect([...keys].sort()).toEqual(keys);
  });
});

describe('checking an entry', () => {
  it.each([
    ['text', 12, 'not_text'],
    ['text', 'x'.repeat(10_001), 'too_long'],
    ['number', '12 apples', 'not_a_number'],
    ['number', true, 'not_a_number'],
    ['money', ['1'], 'not_an_amount'],
    ['date', '2026-02-01T00:00:00Z', 'not_a_date'],
    ['select', 'Lost', 'not_an_option'],
    ['boolean', 'yes', 'not_yes_or_no'],
    ['email', 'a@b', 'invalid_email'],
    ['fileLink', {}, 'file_not_linkable'],
  ])('refuses a bad %s (%#)', (type, it, code) => {
    expect(faultsOf([field(type, { options: ['Open'] })], { it })).toEqual({ it: code });
  });

  it('takes no blank for a required value, but takes 0 and false', () => {
    for (const it of [undefined, null, '', ' \u200b\n']) {
      expect(faultsOf([field('text', { required: true })], { it })).toEqual({ it: 'required' });
    }
    expect(mergeValues([field('number', { required: true })], { it: 0 })).toEqual({ it: 0 });
    expect(mergeValues([field('boolean', { required: true })], { it: false })).toEqual({
      it: false,
    });
  });

  it('takes an option in any case and a pasted address', () => {
    const select = field('select', { options: ['Payée'] });
    expect(mergeValues([select], { it: ' PAYEE ' })).toEqual({ it: 'Payée' });
    expect(read('email', 'Office <info@müller.example>', 'de')).toBe('info@müller.example');
  });

  it('names the keys that it does not know, whatever they are called', () => {
    const given = JSON.parse('{"__proto__": {"it": "x"}, "constructor": 1}');
    expect(Object.keys(faultsOf([field('text')], given))).toEqual(['__proto__', 'constructor']);
  });

  it('finds an amount by its spellings, and titles an entry by its first text', () => {
    const fields = [field('money'), field('text', { key: 'name' })];
    expect(searchTextOf(fields, { it: 123456, name: 'Größe', gone: 'secret' })).toBe(
      '1234.56 1234,56 1,234.56 1.234,56 grosse',
    );
    expect(entryTitle(fields, { it: '5.00', name: 'Rent\nMay' }, 'de')).toBe('Rent May');
    expect(entryTitle(fields, { it: '5.00' }, 'de')).toBe('5,00');
  });
});
