import { HOUR_MS } from '../common';
import type { Zone } from './dates';
import type { CalendarEvent } from './events';
import { overlaps, spanOf, type Span } from './spans';

export const REST_HOURS = 11;

/** A stored event, as far as planning looks at it. */
export type Booking = Pick<
  CalendarEvent,
  'id' | 'type' | 'status' | 'title' | 'start' | 'end' | 'assigneeIds'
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

/** Whether two shifts leave one person too little rest. */
export const tooClose = (a: Span, b: Span): boolean =>
  Math.max(a.start - b.end, b.start - a.end) < REST_HOURS * HOUR_MS;

export type Obstacle = 'shift_on_vacation' | 'shift_overlap' | 'shift_rest';

export function obstacleTo(shift: Span, { shifts, vacations }: Commitments): Obstacle | undefined {
  if (vacations.some(vacation => overlaps(vacation, shift))) {
    return 'shift_on_vacation';
  }
  if (shifts.some(other => overlaps(other, shift))) {
    return 'shift_overlap';
  }
  return shifts.some(other => tooClose(other, shift)) ? 'shift_rest' : undefined;
}
