import { z } from 'zod';
import { idSchema, languageSchema } from '../common';
import { monthSchema, type Zone } from './dates';
import { timeEntrySchema, type TimeEntry } from './time-entries';

export const timeReportQuerySchema = z.object({
  userId: idSchema.optional().describe('The caller when left out'),
  month: monthSchema,
  format: z.enum(['json', 'csv']).default('json'),
  language: languageSchema.optional().describe("Of the CSV; the caller's when left out"),
});

const reportDaySchema = z.object({
  date: z.string(),
  minutes: z.int().describe('An open entry adds nothing'),
  flagged: z.boolean(),
  entries: z.array(timeEntrySchema),
});
export type ReportDay = z.infer<typeof reportDaySchema>;

export const timeReportSchema = z.object({
  userId: idSchema,
  userName: z.string(),
  month: z.string(),
  timeZone: z.string(),
  days: z.array(reportDaySchema).describe('The days on which an entry began'),
  totalMinutes: z.int(),
});
export type TimeReport = z.infer<typeof timeReportSchema>;

/** Sums entries, given oldest first. Each counts once, on the day it began. */
export function sumByDay(
  entries: TimeEntry[],
  zone: Zone,
): Pick<TimeReport, 'days' | 'totalMinutes'> {
  const byDate = new Map<string, ReportDay>();
  for (const entry of entries) {
    const date = zone.dateOf(entry.clockIn);
    const day = byDate.get(date) ?? { date, minutes: 0, flagged: false, entries: [] };
    day.minutes += entry.durationMinutes ?? 0;
    day.flagged ||= entry.flagged;
    day.entries.push(entry);
    byDate.set(date, day);
  }
  const days = [...byDate.values()];
  return { days, totalMinutes: days.reduce((sum, day) => sum + day.minutes, 0) };
}
