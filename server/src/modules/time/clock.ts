import { randomUUID } from 'node:crypto';
import { Problem } from '@ecm/core/problems';
import { minutesToday, spanOf, type ClockState, type TimeEntry } from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import { storeZone } from '../events/store-zone';
import type { Actor } from '../sessions/actor';
import {
  entriesBegunIn,
  findLatestEntry,
  findOpenEntry,
  saveEntry,
  toTimeEntry,
} from './time.repository';

/** Keeps entries in order when the server's clock is set back. */
function notBefore(now: Date, earliest?: string | null): string {
  const instant = now.toISOString();
  return earliest && earliest > instant ? earliest : instant;
}

export async function clockIn(trx: Db, { userId }: Actor, now: Date): Promise<TimeEntry> {
  if (await findOpenEntry(trx, userId)) {
    throw new Problem('already_clocked_in');
  }
  const start = notBefore(now, (await findLatestEntry(trx, userId))?.clockOut);
  const entry = { id: randomUUID(), userId, clockIn: start, clockOut: null };
  return saveEntry(trx, { ...entry, source: 'app' }, now);
}

export async function clockOut(trx: Db, { userId }: Actor, now: Date): Promise<TimeEntry> {
  const open = await findOpenEntry(trx, userId);
  if (!open) {
    throw new Problem('not_clocked_in');
  }
  return saveEntry(trx, { ...open, clockOut: notBefore(now, open.clockIn) }, now);
}

export async function clockState(db: Db, { userId }: Actor, now: Date): Promise<ClockState> {
  const zone = await storeZone(db);
  const date = zone.dateOf(now.getTime());
  const entries = await entriesBegunIn(db, userId, spanOf({ start: date, end: date }, zone));
  const open = await findOpenEntry(db, userId);
  return {
    now: now.toISOString(),
    timeZone: zone.name,
    date,
    openEntry: open ? toTimeEntry(open, now) : null,
    entries: entries.map(entry => toTimeEntry(entry, now)),
    todayMinutes: minutesToday(entries, now.getTime(), zone),
  };
}
