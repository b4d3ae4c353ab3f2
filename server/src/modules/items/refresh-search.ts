import { searchTextOf, type StoredValues } from '@ecm/core/records';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import {
  findSet,
  itemRange,
  listSets,
  type StoredSet,
} from '../record-sets/record-sets.repository';

/** Entries for each write: few enough that other requests are served in between. */
const BATCH = 100;

/** One statement for all, since SQLite's search index writes itself out after each statement. */
async function updateSearchTexts(
  trx: Db,
  rows: Array<{ no: number; text: string }>,
): Promise<void> {
  const tuples = rows.map(row => sql`(cast(${row.no} as bigint), ${row.text})`);
  await sql`update items set "searchText" = fresh.column2
    from (values ${sql.join(tuples)}) as fresh where "no" = fresh.column1`.execute(trx);
}

/** Rewrites one batch, and tells whether there are more. */
async function refreshBatch(trx: Db, id: string): Promise<boolean> {
  const set = await findSet(trx, id);
  if (!set || set.searchStaleAfter === null) {
    return false;
  }
  const rows = await trx
    .selectFrom('items')
    .select(['no', 'data', 'searchText'])
    .where('no', '>', set.searchStaleAfter)
    .where('no', '<', itemRange(set).before)
    .orderBy('no')
    .limit(BATCH)
    .execute();
  const changed = rows.flatMap(({ no, data, searchText }) => {
    const text = searchTextOf(set.fields, JSON.parse(data) as StoredValues);
    return text === searchText ? [] : { no, text };
  });
  if (changed.length > 0) {
    await updateSearchTexts(trx, changed);
  }
  const searchStaleAfter = rows[BATCH - 1]?.no ?? null;
  await trx.updateTable('recordSets').set({ searchStaleAfter }).where('id', '=', id).execute();
  return searchStaleAfter !== null;
}

/** Takes the values of removed fields out of a set's search text. Callers share the work. */
export async function refreshSearch({ database }: Context, set: StoredSet): Promise<void> {
  let isStale = set.searchStaleAfter !== null;
  while (isStale) {
    isStale = await database.write(trx => refreshBatch(trx, set.id));
  }
}

/** Finishes what a restart cut short. */
export async function refreshStaleSearches(context: Context): Promise<void> {
  for (const set of await listSets(context.database.read)) {
    await refreshSearch(context, set);
  }
}
