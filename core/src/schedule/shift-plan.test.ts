import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../common';
import { zoneOf } from '../zone';
import { addDays } from './dates';
import { planWeek } from './shift-plan';

const berlin = zoneOf('Europe/Berlin');
const template = (name, startTime, endTime, staffPerWeekday) => ({
  id: name,
  name,
  startTime,
  endTime,
  staffPerWeekday,
});
const plan = input =>
  planWeek({ weekStart: '2026-03-02', zone: berlin, userIds: ['a'], bookings: [], ...input });
const hours = slot => (slot.end - slot.start) / HOUR_MS;
const SATURDAY = [0, 0, 0, 0, 0, 1, 0];

describe('planning a week', () => {
  it('keeps a rest gap after a night shift and leaves the morning slot open', () => {
    const templates = [
      template('Night', '22:00', '06:00', [1, 0, 0, 0, 0, 0, 0]),
      template('Morning', '06:00', '14:00', [0, 1, 0, 0, 0, 0, 0]),
    ];
    expect(plan({ templates }).map(slot => [slot.title, slot.userId])).toEqual([
      ['Night', 'a'],
      ['Morning', undefined],
    ]);
  });

  it.each([
    ['09:00', 'a'],
    ['08:59', undefined],
  ])('after a shift until 22:00, gives one from %s to %s', (startTime, userId) => {
    const templates = [
      template('Late', '14:00', '22:00', [1, 0, 0, 0, 0, 0, 0]),
      template('Day', startTime, '17:00', [0, 1, 0, 0, 0, 0, 0]),
    ];
    expect(plan({ templates })[1].userId).toBe(userId);
  });

  it('hands a shift on when that frees the only person who can take another', () => {
    const templates = [
      template('Late', '14:00', '22:00', [1, 0, 0, 0, 0, 0, 0]),
      template('Early', '06:00', '14:00', [0, 1, 0, 0, 0, 0, 0]),
    ];
    const day = '2026-03-03';
    const away = { type: 'vacation', status: 'approved', start: day, end: day, assigneeIds: ['b'] };
    const slots = plan({ templates, userIds: ['a', 'b'], bookings: [away] });
    expect(slots.map(slot => slot.userId)).toEqual(['b', 'a']);
  });

  it('ends a shift on the next day when its end is at or before its start', () => {
    expect(plan({ templates: [template('Duty', '08:00', '08:00', SATURDAY)] }).map(hours)).toEqual([
      24,
    ]);
  });

  it('follows the wall clock when daylight saving begins and ends', () => {
    const templates = [template('Night', '22:00', '06:00', SATURDAY)];
    expect(plan({ templates, weekStart: '2026-03-23' }).map(hours)).toEqual([7]);
    expect(plan({ templates, weekStart: '2026-10-19' }).map(hours)).toEqual([9]);
  });

  it('keeps the length of a shift that starts in the skipped hour', () => {
    const templates = [template('Round', '02:30', '03:00', [0, 0, 0, 0, 0, 0, 1])];
    expect(plan({ templates, weekStart: '2026-03-23' }).map(hours)).toEqual([0.5]);
  });

  it('holds every rule for any templates, people, vacations and earlier shifts', () => {
    const time = fc.integer({ min: 0, max: 23 }).map(hour => `${hour}:30`.padStart(5, '0'));
    const staff = fc.array(fc.nat(2), { minLength: 7, maxLength: 7 });
    const person = fc.constantFrom('a', 'b', 'c', 'd');
    const weeks = fc.record({
      weekStart: fc.constantFrom('2026-03-02', '2026-03-23', '2026-10-19', '2026-12-28'),
      zone: fc.constantFrom('Europe/Berlin', 'Pacific/Auckland', 'America/Santiago').map(zoneOf),
      shapes: fc.array(fc.tuple(time, time, staff), { maxLength: 4 }),
      userIds: fc.subarray(['a', 'b', 'c', 'd']),
      absences: fc.array(fc.tuple(person, fc.integer({ min: -2, max: 8 }), fc.nat(3))),
      worked: fc.array(fc.tuple(person, fc.integer({ min: -36, max: 200 })), { maxLength: 5 }),
    });

    fc.assert(
      fc.property(weeks, ({ weekStart, zone, shapes, userIds, absences, worked }) => {
        const midnight = day => Date.parse(zone.instantAt(addDays(weekStart, day)));
        const kept = worked.map(([userId, hour]) => {
          const start = midnight(0) + hour * HOUR_MS;
          return { userId, start, end: start + 8 * HOUR_MS };
        });
        const bookings = [
          ...absences.map(([userId, day, more]) => ({
            type: 'vacation',
            status: 'approved',
            start: addDays(weekStart, day),
            end: addDays(weekStart, day + more),
            assigneeIds: [userId],
          })),
          ...kept.map(({ userId, start, end }) => ({
            type: 'shift',
            status: 'published',
            templateId: 'other',
            start: new Date(start).toISOString(),
            end: new Date(end).toISOString(),
            assigneeIds: [userId],
          })),
        ];
        const templates = shapes.map((shape, index) => template(`T${index}`, ...shape));
        const slots = planWeek({ weekStart, zone, templates, userIds, bookings });

        const canTake = (userId, slot, among) =>
          absences.every(
            ([who, day, more]) =>
              who !== userId || slot.end <= midnight(day) || slot.start >= midnight(day + more + 1),
          ) &&
          [...kept, ...among].every(
            other =>
              other.userId !== userId ||
              Math.max(other.start - slot.end, slot.start - other.end) >= 11 * HOUR_MS,
          );
        const load = (userId, among) =>
          [...kept, ...among]
            .filter(each => each.userId === userId)
            .filter(each => each.start >= midnight(0) && each.start < midnight(7))
            .reduce((sum, each) => sum + hours(each), 0);

        expect(slots).toHaveLength(shapes.flatMap(shape => shape[2]).reduce((a, b) => a + b, 0));
        const byHours = [];
        for (const slot of slots) {
          const others = slots.filter(other => other !== slot);
          const able = userIds.filter(userId => canTake(userId, slot, others));
          expect(hours(slot)).toBeGreaterThan(0);
          expect(slot.userId ? able.includes(slot.userId) : able.length === 0).toBe(true);

          const [userId] = userIds
            .filter(id => canTake(id, slot, byHours))
            .sort((a, b) => load(a, byHours) - load(b, byHours));
          byHours.push({ ...slot, userId });
        }
        // Fewest hours first is left only to fill more slots.
        const filled = among => among.filter(slot => slot.userId).length;
        if (filled(slots) <= filled(byHours)) {
          expect(slots).toEqual(byHours);
        }
      }),
      { seed: 6, numRuns: 200 },
    );
  });
});
