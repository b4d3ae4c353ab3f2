// A folder of its own, so that the server loads the zone data only when it first needs it.
import moment from 'moment-timezone';
import type { Zone } from '../schedule';

/** Intl accepts a few short names, such as PST, that the zone data knows by their long name. */
const knownName = (timeZone: string): string =>
  moment.tz.zone(timeZone)
    ? timeZone
    : new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;

export function zoneOf(name: string): Zone {
  const known = knownName(name);
  // The app's language must not change the digits or the layout of these values.
  const local = (instant: string | number) => moment.tz(new Date(instant), known).locale('en');
  return {
    name,
    dateOf: instant => local(instant).format('YYYY-MM-DD'),
    timeOf: instant => local(instant).format('HH:mm'),
    instantAt: (date, time = '00:00') => moment.tz(`${date}T${time}`, known).toISOString(),
  };
}
