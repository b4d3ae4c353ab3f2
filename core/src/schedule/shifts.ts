import { z } from 'zod';
import { idSchema, lineSchema } from '../common';
import { daySchema, DAYS_IN_WEEK, timeOfDaySchema, weekdayOf } from './dates';

export const MAX_SHIFT_TEMPLATES = 30;
export const MAX_STAFF_PER_SHIFT = 50;

export const staffSchema = z.int().min(0).max(MAX_STAFF_PER_SHIFT);

export const newShiftTemplateSchema = z.object({
  name: lineSchema(60),
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema.describe('At or before startTime means the next day'),
  staffPerWeekday: z.array(staffSchema).length(DAYS_IN_WEEK).describe('Starts on Monday'),
});
export type NewShiftTemplate = z.infer<typeof newShiftTemplateSchema>;

export const shiftTemplateChangeSchema = z.strictObject(newShiftTemplateSchema.shape).partial();
export type ShiftTemplateChange = z.infer<typeof shiftTemplateChangeSchema>;

export const shiftTemplateSchema = newShiftTemplateSchema.extend({ id: idSchema });
export type ShiftTemplate = z.infer<typeof shiftTemplateSchema>;

export const weekSchema = z.object({
  weekStart: daySchema.refine(date => weekdayOf(date) === 0, 'monday_expected'),
});

export const endsNextDay = (times: Pick<ShiftTemplate, 'startTime' | 'endTime'>): boolean =>
  times.endTime <= times.startTime;
