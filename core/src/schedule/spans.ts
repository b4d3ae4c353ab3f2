import { DAY_MS } from '../common';
import { Problem } from '../problems';
import { addDays, isDay, type Zone } from './dates';

/** Real time in milliseconds. The end is not part of it. */
export interface Span {
  start: number;
  end: number;
}

/** Each side is an instant or a date. A date as the end includes that day. */
export interface Period {
  start: string;
  end: string;
}

export const spanOf = ({ start, end }: Period, zone: Zone): Span => ({
  start: Date.parse(isDay(start) ? zone.instantAt(start) : start),
  end: Date.parse(isDay(end) ? zone.instantAt(addDays(end, 1)) : end),
});

export const overlaps = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;

/** The first and last date that a period touches. One that ends at midnight stays on its day. */
export const daysOf = ({ start, end }: Period, zone: Zone): Period => ({
  start: isDay(start) ? start : zone.dateOf(start),
  end: isDay(end) ? end : zone.dateOf(Date.parse(end) - 1),
});

/** Refuses, at the field that holds the end, a period that runs backwards or for too long. */
export function checkPeriod({ start, end }: Period, maxDays: number, field: string): void {
  const length = Date.parse(end) + (isDay(end) ? DAY_MS : 0) - Date.parse(start);
  if (length <= 0) {
    throw Problem.at(field, isDay(end) ? 'end_before_start' : 'end_not_after_start');
  }
  if (length > maxDays * DAY_MS) {
    throw Problem.at(field, 'span_too_long', { days: maxDays });
  }
}
