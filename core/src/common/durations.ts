export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The instant that lies `ms` after `from`, as it is stored and sent. */
export const instantAfter = (from: Date, ms: number): string =>
  new Date(from.getTime() + ms).toISOString();
