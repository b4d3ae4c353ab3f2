import { z } from 'zod';
import { HOUR_MS, idSchema, instantSchema, MINUTE_MS, pageQuerySchema } from '../common';
import { Problem } from '../problems';
import { dayOrInstantSchema, givenInstantSchema, type Zone } from './dates';
import { checkPeriod } from './spans';

export const FLAG_AFTER_HOURS = 16;
/** The longest entry that an administrator can type in. */
export const MAX_TIME_ENTRY_DAYS = 31;

export const timeEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  clockIn: instantSchema,
  clockOut: instantSchema.nullable(),
  durationMinutes: z.int().nullable(),
  source: z.enum(['app', 'admin']),
  flagged: z.boolean().describe(`Longer than ${FLAG_AFTER_HOURS} hours, open or closed`),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

const times = { clockIn: givenInstantSchema, clockOut: givenInstantSchema };

export const newTimeEntrySchema = z.object({ userId: idSchema, ...times });
export type NewTimeEntry = z.infer<typeof newTimeEntrySchema>;

export const timeEntryChangeSchema = z.strictObject(times).partial();
export type TimeEntryChange = z.infer<typeof timeEntryChangeSchema>;

export const timeEntryQuerySchema = z.object({
  page: pageQuerySchema.shape.page,
  userId: idSchema.optional().describe("Without it, an administrator gets everyone's entries"),
  from: dayOrInstantSchema.optional(),
  to: dayOrInstantSchema.optional(),
});
export type TimeEntryQuery = z.infer<typeof timeEntryQuerySchema>;

export const clockStateSchema = z.object({
  now: instantSchema,
  timeZone: z.string(),
  date: z.string().describe("Today in the data store's time zone"),
  openEntry: timeEntrySchema.nullable(),
  entries: z.array(timeEntrySchema).describe('Those that began today'),
  todayMinutes: z.int().describe('With the time so far of an open entry that began today'),
});
export type ClockState = z.infer<typeof clockStateSchema>;

type Times = Pick<TimeEntry, 'clockIn' | 'clockOut'>;

/** Real elapsed time, up to `now` for an open entry. */
const elapsed = ({ clockIn, clockOut }: Times, now: number): number =>
  Math.max(0, (clockOut === null ? now : Date.parse(clockOut)) - Date.parse(clockIn));

export const minutesOf = (entry: Times, now: number): number =>
  Math.round(elapsed(entry, now) / MINUTE_MS);

export const isFlagged = (entry: Times, now: number): boolean =>
  elapsed(entry, now) > FLAG_AFTER_HOURS * HOUR_MS;

/** The running total of the day that `now` lies in. */
export function minutesToday(entries: Times[], now: number, zone: Zone): number {
  const today = zone.dateOf(now);
  return entries
    .filter(entry => zone.dateOf(entry.clockIn) === today)
    .reduce((sum, entry) => sum + minutesOf(entry, now), 0);
}

/** Refuses typed-in times that run backwards, for too long or into the future. */
export function checkTimes({ clockIn, clockOut }: Times, now: number): void {
  if (Date.parse(clockIn) > now) {
    throw Problem.at('clockIn', 'time_in_future');
  }
  if (clockOut !== null) {
    checkPeriod({ start: clockIn, end: clockOut }, MAX_TIME_ENTRY_DAYS, 'clockOut');
    if (Date.parse(clockOut) > now) {
      throw Problem.at('clockOut', 'time_in_future');
    }
  }
}
