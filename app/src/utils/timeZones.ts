import moment from 'moment-timezone';

/** The zones that are named after a place, as a select's options, with the current one among them. */
export function timeZoneOptions(current: string): { value: string; label: string }[] {
  const places = moment.tz.countries().flatMap(country => moment.tz.zonesForCountry(country));
  return [...new Set([...places, 'UTC', current])]
    .sort()
    .map(value => ({ value, label: value.replaceAll('_', ' ') }));
}
