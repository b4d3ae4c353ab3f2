import { addDays, DAYS_IN_WEEK, weekFrom, type Zone } from './dates';
import { staffSlots } from './roster';
import { commitmentsOf, type Booking } from './shift-rules';
import { endsNextDay, type ShiftTemplate } from './shifts';
import { spanOf, type Period, type Span } from './spans';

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
  /** Set for a shift that stays and has nobody. */
  shiftId?: string;
  templateId: string | null;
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

/** The open shifts that stay, and the slots that the templates ask for beyond those that stay. */
function neededSlots({ weekStart, zone, templates, bookings }: WeekInput): Slot[] {
  const slots = weekFrom(weekStart).flatMap((date, weekday): Slot[] => {
    const day = spanOf({ start: date, end: date }, zone);
    const staying = bookings.filter(
      ({ type, start }) => type === 'shift' && beginsIn(Date.parse(start), day),
    );
    const missing = templates.flatMap(template => {
      const { id, name, staffPerWeekday } = template;
      const covered = staying.filter(({ templateId, title }) =>
        templateId === null ? title === name : templateId === id,
      );
      const slot = { templateId: id, title: name, ...shiftSpan(template, date, zone) };
      return Array.from({ length: (staffPerWeekday[weekday] ?? 0) - covered.length }, () => ({
        ...slot,
      }));
    });
    const open = staying
      .filter(shift => shift.assigneeIds.length === 0)
      .map(({ id, templateId, title, ...period }) => ({
        shiftId: id,
        templateId,
        title,
        ...spanOf(period, zone),
      }));
    return [...open, ...missing];
  });
  return slots.sort((a, b) => a.start - b.start);
}

/** The week's slots, earliest first, each with the person who takes it. */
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

  const slots = neededSlots(input);
  const holders = staffSlots(slots, people);
  return slots.map(slot => ({ ...slot, userId: holders.get(slot)?.userId }));
}
