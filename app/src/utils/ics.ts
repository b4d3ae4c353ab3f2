import { addDays, isDay, type Period } from '@ecm/core/schedule';

/** An event as it leaves the app. */
export interface ExportedEvent extends Period {
  id: string;
  title: string;
  note: string | null;
}

const escaped = (text: string): string =>
  text.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

const stamp = (instant: string): string => instant.replace(/[-:]|\.\d+/g, '');

const LINE_BYTES = 75;

/** Folds between characters, so that none is split across lines. */
function folded(line: string): string {
  let text = '';
  let bytes = 0;
  for (const character of line) {
    const size = new TextEncoder().encode(character).length;
    if (bytes + size > LINE_BYTES) {
      text += '\r\n ';
      bytes = 1;
    }
    text += character;
    bytes += size;
  }
  return text;
}

/** One event as an iCalendar file (RFC 5545), where an all-day event's end is not included. */
export function toIcs({ id, title, note, start, end }: ExportedEvent, now: Date): string {
  const period = isDay(start)
    ? [`DTSTART;VALUE=DATE:${stamp(start)}`, `DTEND;VALUE=DATE:${stamp(addDays(end, 1))}`]
    : [`DTSTART:${stamp(start)}`, `DTEND:${stamp(end)}`];
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//ECM//Calendar//EN',
    'BEGIN:VEVENT',
    `UID:${id}`,
    `DTSTAMP:${stamp(now.toISOString())}`,
    ...period,
    `SUMMARY:${escaped(title)}`,
    ...(note ? [`DESCRIPTION:${escaped(note)}`] : []),
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]
    .map(folded)
    .join('\r\n');
}
