import { z } from 'zod';
import { DAY_MS } from '../common';

/** The wall clock of one time zone. Dates are `YYYY-MM-DD` and times `HH:mm`. */
export interface Zone {
  name: string;
  dateOf(instant: string | number): string;
  timeOf(instant: string | number): string;
  /** A time that daylight saving skips moves forward, and one that it repeats is the first. */
  instantAt(date: string, time?: string): string;
}

export const YEARS = { first: 1970, last: 2999 };
export const DAYS_IN_WEEK = 7;

export const isDay = (value: string): boolean => !value.includes('T');

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Monday is 0. */
export const weekdayOf = (date: string): number => (new Date(date).getUTCDay() + 6) % DAYS_IN_WEEK;

export const mondayOf = (date: string): string => addDays(date, -weekdayOf(date));

/** Each date from `first` to `last`, both included. */
export const daysBetween = (first: string, last: string): string[] =>
  Array.from({ length: (Date.parse(last) - Date.parse(first)) / DAY_MS + 1 }, (_, index) =>
    addDays(first, index),
  );

export const weekFrom = (monday: string): string[] =>
  daysBetween(monday, addDays(monday, DAYS_IN_WEEK - 1));

export const monthOf = (date: string): string => date.slice(0, 7);

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

export const daysOfMonth = (month: string): { from: string; to: string } => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

const isoDay = z.iso.date();
const isoInstant = z.iso.datetime({ offset: true });
const spellsDay = (text: string): boolean => isoDay.safeParse(text).success;
const spellsInstant = (text: string): boolean => isoInstant.safeParse(text).success;

function inYears(text: string): boolean {
  const year = Number(text.slice(0, 4));
  return year >= YEARS.first && year <= YEARS.last;
}

const calendarText = (spells: (text: string) => boolean, code: string): z.ZodString =>
  z
    .string()
    .trim()
    .min(1, { abort: true })
    .refine(spells, { message: code, abort: true })
    .refine(inYears, { message: 'year_out_of_range', params: YEARS, abort: true });

const toUtc = (text: string): string => (spellsInstant(text) ? new Date(text).toISOString() : text);

export const daySchema = calendarText(spellsDay, 'day_expected').describe('YYYY-MM-DD');

export const givenInstantSchema = calendarText(spellsInstant, 'instant_expected')
  .overwrite(toUtc)
  .describe('An ISO 8601 instant');

export const dayOrInstantSchema = calendarText(
  text => spellsDay(text) || spellsInstant(text),
  'instant_expected',
)
  .overwrite(toUtc)
  .describe('YYYY-MM-DD or an ISO 8601 instant');

export const monthSchema = calendarText(text => spellsDay(`${text}-01`), 'month_expected').describe(
  'YYYY-MM',
);

/** Takes 8:30, 8.30 and 8h30 for 08:30, and 24:00 for midnight. */
export const timeOfDaySchema = z
  .string()
  .trim()
  .overwrite(text =>
    text
      .replace(/^(\d\d?)[:.h](\d\d)$/i, (_, hours, minutes) =>
        `${hours}:${minutes}`.padStart(5, '0'),
      )
      .replace(/^24:00$/, '00:00'),
  )
  .min(1)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_expected');

export type CalendarUnit = 'month' | 'week' | 'day';

/** The date one unit on or back. A step of a month lands on its first day. */
export const stepDate = (date: string, unit: CalendarUnit, steps: number): string =>
  unit === 'month'
    ? `${addMonths(monthOf(date), steps)}-01`
    : addDays(date, steps * (unit === 'week' ? DAYS_IN_WEEK : 1));
