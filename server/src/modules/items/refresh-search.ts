import { searchTextOf, type StoredValues } from '@ecm/core/records';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import {
  findSet,
  itemRange,
  listSets,
  type StoredSet,
} from '../record-sets/record-sets.repository';

/** Entries for each write: few enough that other requests are served in between. */
const BATCH = 200;

const updateSearchText = prepared((db, { no, searchText }: { no: number; searchText: string }) =>
  db.updateTable('items').set({ searchText }).where('no', '=', no),
);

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
  for (const row of rows) {
    const searchText = searchTextOf(set.fields, JSON.parse(row.data) as StoredValues);
    if (searchText !== row.searchText) {
      await updateSearchText(trx, { no: row.no, searchText });
    }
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
