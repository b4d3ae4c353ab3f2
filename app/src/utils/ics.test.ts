import { toIcs } from './ics';

const NOW = new Date('2026-03-02T08:00:00Z');
const event = { id: 'e', title: 'Fair', note: null, start: '2026-09-24', end: '2026-09-24' };

test('an all-day event ends on the following day', () => {
  expect(toIcs(event, NOW)).toContain('DTSTART;VALUE=DATE:20260924\r\nDTEND;VALUE=DATE:20260925');
});

test('text stays text, in lines of at most 75 bytes', () => {
  const title = `a;b,c\\\r\nEND:VEVENT ${'ü🍕'.repeat(30)}`;
  const ics = toIcs({ ...event, title }, NOW);
  expect(Math.max(...ics.split('\r\n').map(line => Buffer.byteLength(line)))).toBeLessThan(76);
  expect(ics.replaceAll('\r\n ', '')).toContain(
    `SUMMARY:a\\;b\\,c\\\\\\nEND:VEVENT ${'ü🍕'.repeat(30)}\r\n`,
  );
});
