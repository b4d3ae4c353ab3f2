import { randomUUID } from 'node:crypto';
import { fold } from '@ecm/core/common';
import { found, Problem } from '@ecm/core/problems';
import {
  EMPTY_DESIGN,
  MAX_RECORD_SETS,
  redesign,
  type NewRecordSet,
  type RecordSet,
  type RecordSetChange,
} from '@ecm/core/records';
import type { Db } from '../../db/database';
import { forgetUnusedOptions } from '../items/item-keys';
import type { Actor } from '../sessions/actor';
import { changeFields } from './change-fields';
import {
  countSets,
  findSet,
  itemRange,
  saveSet,
  toRecordSet,
  type StoredSet,
} from './record-sets.repository';
import { forgetAccess, grantAccess, readableSets } from './set-access';

/** In the order of the menu: by category, then by name. */
export async function visibleSets(db: Db, actor: Actor): Promise<RecordSet[]> {
  return (await readableSets(db, actor))
    .map(set => ({ set, key: fold(`${set.category}\n${set.name}\n${set.id}`) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ set }) => toRecordSet(set));
}

export async function createSet(trx: Db, input: NewRecordSet, now: Date): Promise<StoredSet> {
  const { count, lastNumber } = await countSets(trx);
  if (count >= MAX_RECORD_SETS) {
    throw new Problem('record_set_limit', { limit: MAX_RECORD_SETS });
  }
  const number = (lastNumber ?? 0) + 1;
  const set: StoredSet = {
    id: randomUUID(),
    number,
    name: input.name,
    category: input.category,
    ...redesign(EMPTY_DESIGN, input.fields),
    itemCount: 0,
    lastItemNo: itemRange({ number }).after,
    searchStaleAfter: null,
    version: 1,
    createdAt: now.toISOString(),
  };
  await saveSet(trx, set);
  await grantAccess(trx, set.id, input.access);
  return set;
}

export async function changeSet(trx: Db, id: string, change: RecordSetChange): Promise<StoredSet> {
  const current = found(await findSet(trx, id));
  const { fields, access = [], version = current.version, ...naming } = change;
  if (version !== current.version) {
    throw new Problem('stale_version');
  }
  const designed = fields ? await changeFields(trx, current, fields) : current;
  const set = { ...designed, ...naming, version: version + 1 };
  await saveSet(trx, set);
  await grantAccess(trx, id, access);
  return set;
}

export async function deleteSet(trx: Db, id: string): Promise<void> {
  if (found(await findSet(trx, id)).itemCount > 0) {
    throw new Problem('record_set_not_empty');
  }
  await trx.deleteFrom('recordSets').where('id', '=', id).execute();
  await forgetUnusedOptions(trx);
  await forgetAccess(trx, id);
}
