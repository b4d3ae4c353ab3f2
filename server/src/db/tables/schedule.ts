import type { EventStatus, EventType, TimeEntry } from '@ecm/core/schedule';

export interface EventRow {
  id: string;
  type: EventType;
  status: EventStatus;
  title: string;
  note: string | null;
  /** Two dates for an all-day event, otherwise two instants. */
  start: string;
  end: string;
  ownerId: string;
  /** The template that a shift was generated from. */
  templateId: string | null;
}

export interface ShiftTemplateRow {
  id: string;
  name: string;
  startTime: string;
  endTime: string;
  /** JSON: seven numbers. */
  staffPerWeekday: string;
}

export type TimeEntryRow = Pick<TimeEntry, 'id' | 'userId' | 'clockIn' | 'clockOut' | 'source'>;

export interface ScheduleTables {
  events: EventRow;
  eventAssignees: { eventId: string; userId: string };
  shiftTemplates: ShiftTemplateRow;
  timeEntries: TimeEntryRow;
}
