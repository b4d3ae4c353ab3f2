import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  appLink,
  findTwin,
  inviteLink,
  isLoopback,
  likelyCurrency,
  readAddress,
  readLink,
} from '.';

test.each([
  ['office.example', 'https://office.example'],
  ['  HTTPS://Office.Example/  ', 'https://office.example'],
  ['office. example : 8443', 'https://office.example:8443'],
  ['\u200bhttps://office.example\n', 'https://office.example'],
  ['<https://office.example:8443>.', 'https://office.example:8443'],
  ['https:/office.example', 'https://office.example'],
  ['https//office.example', 'https://office.example'],
  ['https:\\\\office.example\\records', 'https://office.example/records'],
  ['https://https://office.example', 'https://office.example'],
  ['//office.example', 'https://office.example'],
  ['office.example.', 'https://office.example'],
  ['https://office.example:443', 'https://office.example'],
  ['nas:8443', 'https://nas:8443'],
  ['httpd.example', 'https://httpd.example'],
  ['192.168.1.20:8443/', 'https://192.168.1.20:8443'],
  ['https://office.example//Records//', 'https://office.example/Records'],
  ['https://[FD00:0::10]:8443', 'https://[fd00::10]:8443'],
  ['fd00::10', 'https://[fd00::10]'],
  ['MÜLLER.example', 'https://xn--mller-kva.example'],
  ['mu\u0308ller.example', 'https://xn--mller-kva.example'],
  ['office.example/records/api/health', 'https://office.example/records'],
  ['office.example/api/v1/openapi.json', 'https://office.example'],
  ['office.example/ca.crt', 'https://office.example'],
  ['https://office.example/records/invite#ABCD-EFGH', 'https://office.example/records'],
  ['https://office.example/?from=mail', 'https://office.example'],
])('%j is the address %s', (typed, baseUrl) => {
  expect(readAddress(typed)).toEqual({ baseUrl });
});

test.each([
  ['  ', 'required'],
  ['http://office.example', 'https_required'],
  [' HTTP://192.168.1.20:8443', 'https_required'],
  ['http:/office.example', 'https_required'],
  ['http://192.168.1.20', 'https_required'],
  ['ftp://office.example', 'https_required'],
  ['https://', 'invalid_address'],
  ['my office', 'invalid_address'],
  ['office..example', 'invalid_address'],
  ['office,example', 'invalid_address'],
  ['office.example:99999', 'invalid_address'],
  ['office.example:0', 'invalid_address'],
  ['192.168.1', 'invalid_address'],
  ['192.168.010.1', 'invalid_address'],
  ['8443', 'invalid_address'],
  ['admin@office.example', 'invalid_address'],
  ['https://admin:secret@office.example', 'address_with_password'],
  ['https://http://office.example', 'https_required'],
])('%j is refused as %s', (typed, fault) => {
  expect(readAddress(typed)).toEqual({ fault });
});

test('an overlong address is refused', () => {
  expect(readAddress(`office.example/${'a'.repeat(3000)}`)).toEqual({ fault: 'invalid_address' });
});

test('any text gives a fault, or an https address that reads as itself', () => {
  const pieces = fc.constantFrom(
    'https://',
    'a',
    'B',
    'ü',
    '.',
    ':',
    '/',
    '[',
    ']',
    '::1',
    '80',
    ' ',
    '%',
    '#',
    '@',
    ')',
    '/setup',
    '/api/health',
  );
  const texts = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: pieces }), fc.webUrl());
  fc.assert(
    fc.property(texts, typed => {
      const { baseUrl, fault } = readAddress(typed);
      if (!fault) {
        expect(baseUrl).toMatch(/^https:\/\/.*[^/]$/);
        expect(readAddress(baseUrl)).toEqual({ baseUrl });
      }
    }),
    { seed: 7, numRuns: 3000 },
  );
});

test('a link for the app carries its address, label and code unharmed', () => {
  const link = {
    kind: 'invite',
    baseUrl: 'https://[fd00::10]:8443/a',
    code: 'AB12-CD34',
    label: 'Büro & Co #1',
  } as const;
  expect(readLink(appLink(link))).toEqual(link);
});

test('an invitation link is read as pasted from a message', () => {
  expect(readLink(` <${inviteLink('https://office.example/records', 'AB12-CD34')}>. `)).toEqual({
    kind: 'invite',
    baseUrl: 'https://office.example/records',
    code: 'AB12-CD34',
  });
});

test.each([
  'AB12-CD34',
  'https://office.example',
  'http://office.example/invite#AB12',
  'ecm://connect?address=http%3A%2F%2Foffice.example',
  'ecm://connect?label=%',
])('%s is no link', text => expect(readLink(text)).toBeUndefined());

test('the same server is found by its address or, at another one, by its id', () => {
  const saved = [{ baseUrl: 'https://office.example', serverId: 'one' }];
  expect(findTwin(saved, { baseUrl: 'https://office.example' })).toBe(saved[0]);
  expect(findTwin(saved, { baseUrl: 'https://10.0.0.2', serverId: 'one' })).toBe(saved[0]);
  expect(findTwin(saved, { baseUrl: 'https://10.0.0.2' })).toBeUndefined();
});

test('only addresses of this machine are loopback', () => {
  const addresses = [
    'https://localhost:8443',
    'https://127.0.0.1',
    'https://[::1]',
    'https://127.example',
  ];
  expect(addresses.map(isLoopback)).toEqual([true, true, true, false]);
});

test.each([
  [['DE', 'DK', 'NO', 'SE'], 'en-US', 'EUR'],
  [['DE', 'DK', 'NO', 'SE'], 'sv_SE', 'SEK'],
  [['CH', 'DE', 'LI'], 'fr', 'CHF'],
  [['BS', 'CA'], 'en', 'CAD'],
  [[], 'es-MX', 'MXN'],
  [[], 'en', ''],
])('a zone of %j with the language %s suggests %j', (countries, locale, currency) => {
  expect(likelyCurrency(countries, locale)).toBe(currency);
});
