import { found } from '@ecm/core/problems';
import { daysOfMonth, spanOf, sumByDay, type TimeReport } from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import { storeZone } from '../events/store-zone';
import { findPerson } from '../users/users.repository';
import { entriesBegunIn, toTimeEntry } from './time.repository';

export async function timeReport(
  db: Db,
  userId: string,
  month: string,
  now: Date,
): Promise<TimeReport> {
  const { displayName } = found(await findPerson(db, 'id', userId));
  const zone = await storeZone(db);
  const { from, to } = daysOfMonth(month);
  const rows = await entriesBegunIn(db, userId, spanOf({ start: from, end: to }, zone));
  const entries = rows.map(row => toTimeEntry(row, now));
  return { userId, userName: displayName, month, timeZone: zone.name, ...sumByDay(entries, zone) };
}
