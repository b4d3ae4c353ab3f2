import { addDays, isDay, type Period } from '@ecm/core/schedule';
import type { ExportedEvent } from '@utils/ics';
import moment from 'moment';
import { Platform } from 'react-native';
import CalendarEvents, { type CalendarEventWritable } from 'react-native-calendar-events';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';

export type ExportOutcome = 'exported' | 'refused' | 'noCalendar';

const isAndroid = (): boolean => Platform.OS === 'android';

/** The calendar library's own request fails from iOS 17 on, and it cannot save with write-only access. */
const permissions = () =>
  isAndroid()
    ? [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR]
    : [PERMISSIONS.IOS.CALENDARS];

/** Android tells a refusal from an open question only when it is asked, so there it stays `unknown`. */
export async function calendarAccess(): Promise<'granted' | 'refused' | 'unknown'> {
  const states = await Promise.all(permissions().map(permission => check(permission)));
  if (states.every(state => state === RESULTS.GRANTED)) {
    return 'granted';
  }
  return states.every(state => state === RESULTS.DENIED) ? 'unknown' : 'refused';
}

function timesOf({ start, end }: Period): CalendarEventWritable {
  if (!isDay(start)) {
    return { startDate: start, endDate: end };
  }
  // Android wants UTC midnights and the day after; iOS reads both dates in the device's zone.
  return isAndroid()
    ? {
        allDay: true,
        timeZone: 'UTC',
        startDate: new Date(start).toISOString(),
        endDate: new Date(addDays(end, 1)).toISOString(),
      }
    : {
        allDay: true,
        startDate: moment(start).toISOString(),
        endDate: moment(end).endOf('day').toISOString(),
      };
}

export async function exportEvent(event: ExportedEvent): Promise<ExportOutcome> {
  for (const permission of permissions()) {
    if ((await request(permission)) !== RESULTS.GRANTED) {
      return 'refused';
    }
  }
  // Left to itself, the library writes to Android's calendar number 1, whatever that is.
  const writable = (await CalendarEvents.findCalendars()).filter(each => each.allowsModifications);
  const calendar = writable.find(each => each.isPrimary) ?? writable[0];
  if (!calendar) {
    return 'noCalendar';
  }
  await CalendarEvents.saveEvent(event.title, {
    calendarId: calendar.id,
    ...timesOf(event),
    ...(event.note && { notes: event.note, description: event.note }),
  });
  return 'exported';
}
