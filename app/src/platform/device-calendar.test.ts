import moment from 'moment-timezone';
import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { exportEvent } from './device-calendar';

const vacation = { id: 'v', title: 'Vacation', note: null, start: '2026-09-24', end: '2026-09-24' };

afterEach(() => moment.tz.setDefault());

test.each([
  [
    'android',
    { startDate: '2026-09-24T00:00:00.000Z', endDate: '2026-09-25T00:00:00.000Z', timeZone: 'UTC' },
  ],
  ['ios', { startDate: '2026-09-23T22:00:00.000Z', endDate: '2026-09-24T21:59:59.999Z' }],
])('an all-day event from a phone at UTC+2 lands on its day only on %s', async (system, times) => {
  const replaced = jest.replaceProperty(Platform, 'OS', system);
  moment.tz.setDefault('Europe/Berlin');
  await exportEvent(vacation);
  replaced.restore();
  expect(CalendarEvents.saveEvent).toHaveBeenLastCalledWith('Vacation', {
    calendarId: '7',
    allDay: true,
    ...times,
  });
});

test('a device without a writable calendar is reported', async () => {
  CalendarEvents.findCalendars.mockResolvedValueOnce([]);
  expect(await exportEvent(vacation)).toBe('noCalendar');
});
