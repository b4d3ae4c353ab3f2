import { describe, expect, it } from 'vitest';
import { check } from '../problems';
import { zoneOf } from '../zone';
import { daysOfMonth, dayOrInstantSchema, mondayOf, timeOfDaySchema } from './dates';
import { daysOf } from './spans';

describe('dates and zones', () => {
  it('knows the ends of months and the start of weeks', () => {
    expect(daysOfMonth('2028-02').to).toBe('2028-02-29');
    expect(daysOfMonth('2026-12').to).toBe('2026-12-31');
    expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  });

  it('resolves skipped and repeated times, also far in the future', () => {
    const berlin = zoneOf('Europe/Berlin');
    expect(berlin.instantAt('2026-03-29', '02:30')).toBe('2026-03-29T01:30:00.000Z');
    expect(berlin.instantAt('2026-10-25', '02:30')).toBe('2026-10-25T00:30:00.000Z');
    expect(berlin.timeOf('2060-07-01T10:00:00Z')).toBe('12:00');
  });

  it('understands the short zone names that set-up accepts', () => {
    expect(zoneOf('PST').timeOf('2026-01-01T20:00:00Z')).toBe('12:00');
  });

  it('keeps an event that ends at midnight on its own day', () => {
    const evening = { start: '2026-03-02T19:00:00Z', end: '2026-03-02T23:00:00Z' };
    expect(daysOf(evening, zoneOf('Europe/Berlin')).end).toBe('2026-03-02');
  });

  it.each([' 8:30', '8.30', '08h30', '08:30'])('reads %j as a time of day', typed => {
    expect(check(timeOfDaySchema, typed)).toEqual({ value: '08:30' });
  });

  it('stores an instant with an offset in UTC', () => {
    const given = '2026-03-02T09:00:00+01:00';
    expect(check(dayOrInstantSchema, given)).toEqual({ value: '2026-03-02T08:00:00.000Z' });
  });

  it.each([
    ['2026-02-30', 'instant_expected'],
    ['2026-03-02T09:00:00', 'instant_expected'],
    ['0026-03-02', 'year_out_of_range'],
    ['', 'required'],
  ])('refuses %j with %s', (given, code) => {
    expect(check(dayOrInstantSchema, given).faults[''].code).toBe(code);
  });
});
