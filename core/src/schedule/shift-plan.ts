import { HOUR_MS } from '../common';
import { addDays, DAYS_IN_WEEK, weekFrom, type Zone } from './dates';
import type { CalendarEvent } from './events';
import { endsNextDay, type ShiftTemplate } from './shifts';
import { overlaps, spanOf, type Period, type Span } from './spans';

export const REST_HOURS = 11;

/** A stored event, as far as planning looks at it. */
export type Booking = Pick<
  CalendarEvent,
  'type' | 'status' | 'title' | 'start' | 'end' | 'assigneeIds'
> & { templateId: string | null };

/** What keeps one person from taking a shift. */
export interface Commitments {
  shifts: Span[];
  vacations: Span[];
}

export function commitmentsOf(userId: string, bookings: Booking[], zone: Zone): Commitments {
  const own = bookings.filter(booking => booking.assigneeIds.includes(userId));
  const toSpan = (booking: Booking): Span => spanOf(booking, zone);
  return {
    shifts: own.filter(({ type }) => type === 'shift').map(toSpan),
    vacations: own.filter(({ status }) => status === 'approved').map(toSpan),
  };
}

export type Obstacle = 'shift_on_vacation' | 'shift_overlap' | 'shift_rest';

export function obstacleTo(shift: Span, { shifts, vacations }: Commitments): Obstacle | undefined {
  if (vacations.some(vacation => overlaps(vacation, shift))) {
    return 'shift_on_vacation';
  }
  if (shifts.some(other => overlaps(other, shift))) {
    return 'shift_overlap';
  }
  const rest = REST_HOURS * HOUR_MS;
  const withRest = { start: shift.start - rest, end: shift.end + rest };
  return shifts.some(other => overlaps(other, withRest)) ? 'shift_rest' : undefined;
}

export const weekPeriod = (weekStart: string): Period => ({
  start: weekStart,
  end: addDays(weekStart, DAYS_IN_WEEK - 1),
});

/** A shift belongs to the day and the week in which it begins. */
export const beginsIn = (start: number, span: Span): boolean =>
  start >= span.start && start < span.end;

export interface WeekInput {
  weekStart: string;
  zone: Zone;
  templates: ShiftTemplate[];
  /** The active people. Between equal hours, the earlier one is chosen. */
  userIds: string[];
  /** The shifts that stay and the vacations, in and around the week. */
  bookings: Booking[];
}

export interface Slot extends Span {
  templateId: string;
  title: string;
  /** Missing for an open slot. */
  userId?: string;
}

function shiftSpan(template: ShiftTemplate, date: string, zone: Zone): Span {
  const { startTime, endTime } = template;
  const endDate = addDays(date, endsNextDay(template) ? 1 : 0);
  const start = Date.parse(zone.instantAt(date, startTime));
  const end = Date.parse(zone.instantAt(endDate, endTime));
  // A start in the hour that daylight saving skips can move past the end, which then moves too.
  const onTheClock = Date.parse(`${endDate}T${endTime}Z`) - Date.parse(`${date}T${startTime}Z`);
  return { start, end: end > start ? end : start + onTheClock };
}

/** The slots that the templates ask for beyond the shifts that stay, earliest first. */
function neededSlots({ weekStart, zone, templates, bookings }: WeekInput): Slot[] {
  const slots = weekFrom(weekStart).flatMap((date, weekday) => {
    const day = spanOf({ start: date, end: date }, zone);
    const staying = bookings.filter(
      ({ type, start }) => type === 'shift' && beginsIn(Date.parse(start), day),
    );
    return templates.flatMap(template => {
      const { id, name, staffPerWeekday } = template;
      const covered = staying.filter(({ templateId, title }) =>
        templateId === null ? title === name : templateId === id,
      );
      const slot = { templateId: id, title: name, ...shiftSpan(template, date, zone) };
      return Array.from({ length: (staffPerWeekday[weekday] ?? 0) - covered.length }, () => slot);
    });
  });
  return slots.sort((a, b) => a.start - b.start);
}

/** Gives each slot to the person with the fewest hours that week among those who can take it. */
export function planWeek(input: WeekInput): Slot[] {
  const { weekStart, zone, userIds, bookings } = input;
  const week = spanOf(weekPeriod(weekStart), zone);
  const people = userIds.map(userId => {
    const commitments = commitmentsOf(userId, bookings, zone);
    const load = commitments.shifts
      .filter(shift => beginsIn(shift.start, week))
      .reduce((sum, shift) => sum + shift.end - shift.start, 0);
    return { userId, load, ...commitments };
  });

  return neededSlots(input).map(slot => {
    let chosen: (typeof people)[number] | undefined;
    for (const person of people) {
      if (person.load < (chosen?.load ?? Infinity) && !obstacleTo(slot, person)) {
        chosen = person;
      }
    }
    if (chosen) {
      chosen.shifts.push(slot);
      chosen.load += slot.end - slot.start;
    }
    return { ...slot, userId: chosen?.userId };
  });
}
