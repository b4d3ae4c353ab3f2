import {
  daysBetween,
  daysOf,
  type CalendarEvent,
  type Period,
  type Zone,
} from '@ecm/core/schedule';

export type EventsByDay = Map<string, CalendarEvent[]>;

/** Files each event under every date of `range` that its period covers. */
export function groupByDay(
  events: CalendarEvent[],
  range: Period,
  periodOf: (event: CalendarEvent) => Period,
): EventsByDay {
  const byDay: EventsByDay = new Map(daysBetween(range.start, range.end).map(day => [day, []]));
  for (const event of events) {
    const { start, end } = periodOf(event);
    byDay.forEach((list, day) => day >= start && day <= end && list.push(event));
  }
  return byDay;
}

export const everyDayTouched = (zone: Zone) => (event: CalendarEvent) => daysOf(event, zone);

export const firstDayOnly = (zone: Zone) => (event: CalendarEvent) => {
  const { start } = daysOf(event, zone);
  return { start, end: start };
};

/** Without an event, it is the day's heading. */
export interface AgendaEntry {
  key: string;
  day: string;
  event?: CalendarEvent;
}

export const agendaOf = (
  days: string[],
  eventsOn: (day: string) => CalendarEvent[] | undefined,
): AgendaEntry[] =>
  days.flatMap(day => {
    const entries = (eventsOn(day) ?? []).map(event => ({ key: day + event.id, day, event }));
    return entries.length > 0 ? [{ key: day, day }, ...entries] : [];
  });
