import { randomUUID } from 'node:crypto';
import { PAGE_SIZE, pageOf, pageOffset, type Page } from '@ecm/core/common';
import { found, Problem } from '@ecm/core/problems';
import {
  checkTimes,
  spanOf,
  YEARS,
  type NewTimeEntry,
  type TimeEntry,
  type TimeEntryChange,
  type TimeEntryQuery,
} from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import type { TimeEntryRow } from '../../db/tables/schedule';
import { storeZone } from '../events/store-zone';
import { requireAdmin, type Actor } from '../sessions/actor';
import { findPerson } from '../users/users.repository';
import { findOverlap, saveEntry, toTimeEntry } from './time.repository';

/** The entries that began in the range, the latest first. */
export async function listTimeEntries(
  db: Db,
  actor: Actor,
  query: TimeEntryQuery,
  now: Date,
): Promise<Page<TimeEntry>> {
  const { page, from = `${YEARS.first}-01-01`, to = `${YEARS.last}-12-31` } = query;
  const userId = query.userId ?? (actor.role.isAdmin ? undefined : actor.userId);
  if (userId !== actor.userId) {
    requireAdmin(actor);
  }
  const range = spanOf({ start: from, end: to }, await storeZone(db));
  const matching = db
    .selectFrom('timeEntries')
    .where(eb => eb.and({ userId }))
    .where('clockIn', '>=', new Date(range.start).toISOString())
    .where('clockIn', '<', new Date(range.end).toISOString());
  const rows = await matching
    .selectAll()
    .orderBy('clockIn', 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .offset(pageOffset(page))
    .execute();
  const { total } = await matching
    .select(({ fn }) => fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const entries = rows.map(row => toTimeEntry(row, now));
  return pageOf(entries, total, page);
}

async function saveCorrection(
  trx: Db,
  times: Omit<TimeEntryRow, 'source'>,
  now: Date,
): Promise<TimeEntry> {
  const entry = { ...times, source: 'admin' } as const;
  checkTimes(entry, now.getTime());
  if (await findOverlap(trx, entry)) {
    throw new Problem('time_overlap');
  }
  return saveEntry(trx, entry, now);
}

export async function addTimeEntry(trx: Db, input: NewTimeEntry, now: Date): Promise<TimeEntry> {
  if (!(await findPerson(trx, 'id', input.userId))) {
    throw Problem.at('userId', 'unknown_person');
  }
  return saveCorrection(trx, { id: randomUUID(), ...input }, now);
}

export async function correctTimeEntry(
  trx: Db,
  id: string,
  change: TimeEntryChange,
  now: Date,
): Promise<TimeEntry> {
  const query = trx.selectFrom('timeEntries').selectAll().where('id', '=', id);
  return saveCorrection(trx, { ...found(await query.executeTakeFirst()), ...change }, now);
}

export async function deleteTimeEntry(trx: Db, id: string): Promise<void> {
  found(
    await trx.deleteFrom('timeEntries').where('id', '=', id).returning('id').executeTakeFirst(),
  );
}
