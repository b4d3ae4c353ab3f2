import { chooseLanguage, translate } from '@i18n';
import { createFormat } from './format';

async function formatIn(language, timeZone = 'Europe/Berlin') {
  await chooseLanguage(language);
  return createFormat(language, translate, { timeZone, currency: 'EUR' });
}

test("an instant shows in the store's zone, and a plain date never shifts", async () => {
  const format = await formatIn('en', 'America/Los_Angeles');
  expect(format.dateTime('2026-03-02T03:30:00Z')).toBe('Mar 1, 2026, 7:30 PM');
  expect(format.day('2026-03-02')).toBe('Mar 2, 2026');
  expect(format.month('2026-03')).toBe('March 2026');
  expect(format.time('18:05')).toBe('6:05 PM');
});

test.each([
  ['en_US', 'Mar 2, 2026, 2:30 PM'],
  ['en-GB', '2 Mar 2026, 14:30'],
  ['en-AU', '2 Mar 2026, 2:30 PM'],
  ['de_DE', '2 Mar 2026, 14:30'],
  ['nl', '2 Mar 2026, 14:30'],
])('English dates on a device set to %s read %s', (tag, text) => {
  const region = { timeZone: 'Europe/Berlin', currency: 'EUR' };
  expect(createFormat('en', translate, region, [tag]).dateTime('2026-03-02T13:30:00Z')).toBe(text);
});

test('German has its own months, clock and decimal comma', async () => {
  const format = await formatIn('de');
  expect(format.dateTime('2026-03-02T13:30:00Z')).toBe('2. März 2026, 14:30');
  expect(format.money(123_450)).toBe('1.234,50\u00a0€');
  expect(format.number(-0.125)).toBe('-0,125');
  expect(format.bytes(1536)).toBe('1,5 KB');
});

test.each([
  [0, '0 B'],
  [1023, '1,023 B'],
  [1024, '1 KB'],
  [52_428_800, '50 MB'],
])('%d bytes read %s', async (size, text) => {
  expect((await formatIn('en')).bytes(size)).toBe(text);
});

test('a duration is hours and minutes, also past a day', async () => {
  const format = await formatIn('en');
  expect([270, 1500].map(format.duration)).toEqual(['4 h 30 min', '25 h 0 min']);
});

test('a server whose clock is ahead does not make things happen in the future', async () => {
  const format = await formatIn('en');
  expect(format.ago(new Date(Date.now() + 120_000).toISOString())).toBe('a few seconds ago');
});
