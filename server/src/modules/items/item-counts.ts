import { Problem } from '@ecm/core/problems';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { StoredSet } from '../record-sets/record-sets.repository';
import { readStore } from '../store/store.repository';

const addToStore = prepared((db, { change }: { change: number }) =>
  db.updateTable('store').set({ itemCount: sql`"itemCount" + ${change}` }),
);

const addToSet = prepared((db, set: { id: string; change: number; lastItemNo: number }) =>
  db
    .updateTable('recordSets')
    .set({ itemCount: sql`"itemCount" + ${set.change}`, lastItemNo: set.lastItemNo })
    .where('id', '=', set.id),
);

/** Counts one more entry against the licence, and returns its number. */
export async function claimItemNo(trx: Db, set: StoredSet): Promise<number> {
  const { itemCount, itemLimit } = await readStore(trx);
  if (itemCount >= itemLimit) {
    throw new Problem('item_limit', { limit: itemLimit });
  }
  const lastItemNo = set.lastItemNo + 1;
  await addToStore(trx, { change: 1 });
  await addToSet(trx, { id: set.id, change: 1, lastItemNo });
  return lastItemNo;
}

export async function uncountItem(trx: Db, { id, lastItemNo }: StoredSet): Promise<void> {
  await addToStore(trx, { change: -1 });
  await addToSet(trx, { id, change: -1, lastItemNo });
}
