import type { ItemSummary } from '@ecm/core/records';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { readableSets } from '../record-sets/set-access';
import type { Actor } from '../sessions/actor';
import { toItemSummary } from './present-items';

const selectLatest = prepared((db, { id, limit }: { id: string; limit: number }) =>
  db
    .selectFrom('items')
    .select(['id', 'data', 'updatedAt'])
    .where('recordSetId', '=', id)
    .orderBy('updatedAt', 'desc')
    .orderBy('no', 'desc')
    .limit(limit),
);

/** The entries that were added or changed last, among the sets that the actor may read. */
export async function recentItems(db: Db, actor: Actor, limit = 5): Promise<ItemSummary[]> {
  const sets = (await readableSets(db, actor)).filter(set => set.itemCount > 0);
  const latest = [];
  for (const set of sets) {
    latest.push(...(await selectLatest(db, { id: set.id, limit })).map(item => ({ set, item })));
  }
  return latest
    .sort((a, b) => Date.parse(b.item.updatedAt) - Date.parse(a.item.updatedAt))
    .slice(0, limit)
    .map(({ set, item }) => toItemSummary(actor, set, item));
}
