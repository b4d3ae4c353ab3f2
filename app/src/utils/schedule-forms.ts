import {
  daySchema,
  eventNoteSchema,
  eventTitleSchema,
  isDay,
  newShiftTemplateSchema,
  staffSchema,
  timeOfDaySchema,
  type CalendarEvent,
  type NewEvent,
  type TimeEntry,
  type Zone,
} from '@ecm/core/schedule';
import { z } from 'zod';

/** The instant of a typed date and time. Where these still say `stored`, its seconds are kept. */
export function typedInstant(
  zone: Zone,
  date: string,
  time: string,
  stored?: string | null,
): string {
  const unchanged =
    stored && !isDay(stored) && zone.dateOf(stored) === date && zone.timeOf(stored) === time;
  return unchanged ? stored : zone.instantAt(date, time);
}

export const vacationFormSchema = z.object({
  start: daySchema,
  end: daySchema,
  note: eventNoteSchema,
});

const appointmentFields = {
  ...vacationFormSchema.shape,
  title: eventTitleSchema,
  assigneeIds: z.array(z.string()),
};

export const appointmentFormSchema = z.discriminatedUnion('allDay', [
  z.object({ ...appointmentFields, allDay: z.literal(true) }),
  z.object({
    ...appointmentFields,
    allDay: z.literal(false),
    startTime: timeOfDaySchema,
    endTime: timeOfDaySchema,
  }),
]);

interface WallTime {
  date: string;
  time: string;
}

/** Where an end goes when its start moves, so that the length on the wall clock stays. */
export function movedEnd(from: WallTime, to: WallTime, end: WallTime): WallTime {
  const at = ({ date, time }: WallTime): number => Date.parse(`${date}T${time}:00Z`);
  const moved = at(end) + at(to) - at(from);
  if (Number.isNaN(moved) || at(end) <= at(from)) {
    return end;
  }
  const instant = new Date(moved).toISOString();
  return { date: instant.slice(0, 10), time: instant.slice(11, 16) };
}

export function appointmentValues(zone: Zone, date: string, event?: CalendarEvent) {
  const timed = event && !event.allDay;
  return {
    title: event?.title ?? '',
    note: event?.note ?? '',
    assigneeIds: event?.assigneeIds ?? [],
    allDay: event?.allDay ?? false,
    start: timed ? zone.dateOf(event.start) : (event?.start ?? date),
    end: timed ? zone.dateOf(event.end) : (event?.end ?? date),
    startTime: timed ? zone.timeOf(event.start) : '09:00',
    endTime: timed ? zone.timeOf(event.end) : '10:00',
  };
}

export function toAppointment(
  typed: z.output<typeof appointmentFormSchema>,
  zone: Zone,
  stored?: CalendarEvent,
): Omit<NewEvent, 'type'> {
  const { title, note, assigneeIds, allDay } = typed;
  const at = (side: 'start' | 'end'): string =>
    typed.allDay
      ? typed[side]
      : typedInstant(zone, typed[side], typed[`${side}Time`], stored?.[side]);
  return { title, note, assigneeIds, allDay, start: at('start'), end: at('end') };
}

/** An empty box means nobody. */
export const templateFormSchema = newShiftTemplateSchema.extend({
  staffPerWeekday: z.array(z.string().trim().regex(/^\d*$/).transform(Number).pipe(staffSchema)),
});

export const timeEntryFormSchema = (mayStayOpen: boolean) =>
  z.object({
    clockIn: daySchema,
    clockInTime: timeOfDaySchema,
    clockOut: daySchema,
    clockOutTime: mayStayOpen ? z.literal('').or(timeOfDaySchema) : timeOfDaySchema,
  });

export function timeEntryValues(zone: Zone, date: string, entry?: TimeEntry) {
  return {
    clockIn: entry ? zone.dateOf(entry.clockIn) : date,
    clockInTime: entry ? zone.timeOf(entry.clockIn) : '',
    clockOut: entry ? zone.dateOf(entry.clockOut ?? entry.clockIn) : date,
    clockOutTime: entry?.clockOut ? zone.timeOf(entry.clockOut) : '',
  };
}
