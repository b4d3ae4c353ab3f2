import { isFlagged, minutesOf, type Span, type TimeEntry } from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { TimeEntryRow } from '../../db/tables/schedule';

export const toTimeEntry = (row: TimeEntryRow, now: Date): TimeEntry => ({
  ...row,
  durationMinutes: row.clockOut === null ? null : minutesOf(row, now.getTime()),
  flagged: isFlagged(row, now.getTime()),
});

const entriesOf = (db: Db, userId: string) =>
  db.selectFrom('timeEntries').selectAll().where('userId', '=', userId);

const selectOpen = prepared((db, { userId }: { userId: string }) =>
  entriesOf(db, userId).where('clockOut', 'is', null),
);

export const findOpenEntry = async (db: Db, userId: string): Promise<TimeEntryRow | undefined> =>
  (await selectOpen(db, { userId }))[0];

export const findLatestEntry = (db: Db, userId: string): Promise<TimeEntryRow | undefined> =>
  entriesOf(db, userId).orderBy('clockIn', 'desc').limit(1).executeTakeFirst();

const selectBegun = prepared((db, range: { userId: string; from: string; to: string }) =>
  entriesOf(db, range.userId)
    .where('clockIn', '>=', range.from)
    .where('clockIn', '<', range.to)
    .orderBy('clockIn'),
);

export const entriesBegunIn = (db: Db, userId: string, span: Span): Promise<TimeEntryRow[]> =>
  selectBegun(db, {
    userId,
    from: new Date(span.start).toISOString(),
    to: new Date(span.end).toISOString(),
  });

/** An open entry runs on without end, so nothing fits after its start. */
export function findOverlap(db: Db, entry: TimeEntryRow): Promise<TimeEntryRow | undefined> {
  const endingLater = entriesOf(db, entry.userId)
    .where('id', '!=', entry.id)
    .where(eb => eb('clockOut', 'is', null).or('clockOut', '>', entry.clockIn))
    .limit(1);
  return (
    entry.clockOut === null ? endingLater : endingLater.where('clockIn', '<', entry.clockOut)
  ).executeTakeFirst();
}

export async function saveEntry(trx: Db, entry: TimeEntryRow, now: Date): Promise<TimeEntry> {
  await trx
    .insertInto('timeEntries')
    .values(entry)
    .onConflict(conflict => conflict.column('id').doUpdateSet(entry))
    .execute();
  return toTimeEntry(entry, now);
}
