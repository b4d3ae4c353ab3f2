import { HOUR_MS } from '@ecm/core/common';
import type { CalendarEvent, Zone } from '@ecm/core/schedule';
import { populateEvents } from 'react-native-calendars/src/timeline/Packer';

export interface PlacedEvent {
  event: CalendarEvent;
  /** Hours on the wall clock, from 0 to 24. */
  from: number;
  to: number;
  /** Percent of the day's width. */
  left: number;
  width: number;
}

const LAST_HOUR = 24;
const SHORTEST_BLOCK_HOURS = 1;
const OFFICE_HOURS = { from: 8, to: 18 };

function hourOn(day: string, instant: string, zone: Zone): number {
  const date = zone.dateOf(instant);
  if (date !== day) {
    return date < day ? 0 : LAST_HOUR;
  }
  return Date.parse(`1970-01-01T${zone.timeOf(instant)}Z`) / HOUR_MS;
}

const asInstant = (hour: number): string => new Date(hour * HOUR_MS).toISOString();

/**
 * Lays out a day's timed events with the calendar library's packer. Its Timeline view is not used,
 * since that keeps the window's first width and reads times in the device's zone.
 */
export function placeEvents(events: CalendarEvent[], day: string, zone: Zone): PlacedEvent[] {
  const blocks = events
    .filter(event => !event.allDay)
    .map(event => {
      const from = Math.min(hourOn(day, event.start, zone), LAST_HOUR - SHORTEST_BLOCK_HOURS);
      const to = Math.max(hourOn(day, event.end, zone), from + SHORTEST_BLOCK_HOURS);
      return { event, from, to, title: event.title, start: asInstant(from), end: asInstant(to) };
    });
  const options = { screenWidth: 100, overlapEventsSpacing: 1, rightEdgeSpacing: 1 };
  return populateEvents(blocks, options).flatMap(({ index, left, width }) => {
    const block = blocks[index];
    return block ? { event: block.event, from: block.from, to: block.to, left, width } : [];
  });
}

/** The office hours, widened to hold every event. */
export function hoursOnShow(placed: PlacedEvent[]): number[] {
  const first = Math.floor(Math.min(OFFICE_HOURS.from, ...placed.map(({ from }) => from)));
  const last = Math.ceil(Math.max(OFFICE_HOURS.to, ...placed.map(({ to }) => to)));
  return Array.from({ length: last - first }, (_, index) => first + index);
}
