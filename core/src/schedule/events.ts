import { z } from 'zod';
import { idSchema, lineSchema, tidyLine } from '../common';
import { Problem } from '../problems';
import { dayOrInstantSchema, isDay } from './dates';
import { checkPeriod } from './spans';

export const MAX_EVENT_DAYS = 366;
export const MAX_SHIFT_DAYS = 2;
export const MAX_RANGE_DAYS = 3 * 366;
export const MAX_EVENT_TITLE_LENGTH = 120;
export const MAX_EVENT_NOTE_LENGTH = 2000;
export const MAX_ASSIGNEES = 200;

export const eventTypeSchema = z.enum(['appointment', 'shift', 'vacation']);
export type EventType = z.infer<typeof eventTypeSchema>;

export const eventStatusSchema = z.enum(['draft', 'published', 'pending', 'approved', 'rejected']);
export type EventStatus = z.infer<typeof eventStatusSchema>;

/** The statuses of each type. A new event has the first. */
export const EVENT_STATUSES = {
  appointment: ['published'],
  shift: ['draft', 'published'],
  vacation: ['pending', 'approved', 'rejected'],
} as const satisfies Record<EventType, readonly EventStatus[]>;

export const calendarEventSchema = z.object({
  id: idSchema,
  type: eventTypeSchema,
  title: z.string(),
  start: z.string().describe('A date if allDay, otherwise an instant'),
  end: z.string().describe('The last date if allDay, otherwise an instant'),
  allDay: z.boolean(),
  ownerId: idSchema,
  ownerName: z.string(),
  assigneeIds: z.array(idSchema),
  assigneeNames: z.array(z.string()).describe('In the order of assigneeIds'),
  status: eventStatusSchema,
  note: z.string().nullable(),
});
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

export const changedEventSchema = calendarEventSchema.extend({
  reopenedShifts: z
    .array(calendarEventSchema)
    .describe('The shifts that an approved vacation took this person off'),
});
export type ChangedEvent = z.infer<typeof changedEventSchema>;

export const eventTitleSchema = lineSchema(MAX_EVENT_TITLE_LENGTH);
export const eventNoteSchema = z.string().trim().max(MAX_EVENT_NOTE_LENGTH);

const eventFields = {
  title: z.string().overwrite(tidyLine).max(MAX_EVENT_TITLE_LENGTH).optional(),
  start: dayOrInstantSchema,
  end: dayOrInstantSchema,
  allDay: z.boolean().optional().describe('Follows from start when left out'),
  assigneeIds: z
    .array(idSchema)
    .max(MAX_ASSIGNEES)
    .overwrite(ids => [...new Set(ids)].sort())
    .optional(),
  note: eventNoteSchema.nullable().optional(),
};

export const newEventSchema = z.object({
  type: eventTypeSchema.default('appointment'),
  ...eventFields,
});
export type NewEvent = z.output<typeof newEventSchema>;

export const eventChangeSchema = z
  .strictObject({ ...eventFields, status: eventStatusSchema })
  .partial();
export type EventChange = z.infer<typeof eventChangeSchema>;

export const eventRangeSchema = z.object({
  from: dayOrInstantSchema,
  to: dayOrInstantSchema.describe('A date is included, an instant is not'),
  type: eventTypeSchema.optional(),
});
export type EventRange = z.infer<typeof eventRangeSchema>;

/** Refuses an event whose parts do not fit each other or its type. */
export function checkEvent(event: NewEvent & { status?: EventStatus }): void {
  const { type, status, allDay = isDay(event.start) } = event;
  if (type !== 'vacation' && !event.title) {
    throw Problem.at('title', 'required');
  }
  const wantsDays = { appointment: allDay, shift: false, vacation: true }[type];
  for (const side of ['start', 'end'] as const) {
    if (isDay(event[side]) !== wantsDays) {
      throw Problem.at(side, wantsDays ? 'day_expected' : 'instant_expected');
    }
  }
  checkPeriod(event, type === 'shift' ? MAX_SHIFT_DAYS : MAX_EVENT_DAYS, 'end');
  if (type === 'shift' && (event.assigneeIds?.length ?? 0) > 1) {
    throw Problem.at('assigneeIds', 'too_many', { max: 1 });
  }
  if (status && !EVENT_STATUSES[type].some(allowed => allowed === status)) {
    throw Problem.at('status', 'status_not_allowed');
  }
}

export interface Viewer {
  userId: string;
  isAdmin: boolean;
}

/** Whether someone who sees an event may also change or delete it. */
export function canChangeEvent(
  { type, ownerId, status }: Pick<CalendarEvent, 'type' | 'ownerId' | 'status'>,
  { userId, isAdmin }: Viewer,
): boolean {
  const isOwner = ownerId === userId;
  return {
    appointment: isOwner,
    shift: isAdmin,
    vacation: isAdmin || (isOwner && status === 'pending'),
  }[type];
}

export const isOpenShift = ({ type, assigneeIds }: CalendarEvent): boolean =>
  type === 'shift' && assigneeIds.length === 0;
