import { randomUUID } from 'node:crypto';
import { found, Problem } from '@ecm/core/problems';
import {
  mergeValues,
  type ItemChange,
  type ItemDetail,
  type NewItem,
  type StoredValues,
} from '@ecm/core/records';
import type { Db } from '../../db/database';
import { fieldFiles, relink, sparingClosedFields } from '../links/relink';
import { linksOf, type Link } from '../links/links.repository';
import type { StoredSet } from '../record-sets/record-sets.repository';
import { requireSet, type Right } from '../record-sets/set-access';
import type { Actor } from '../sessions/actor';
import { claimItemNo, uncountItem } from './item-counts';
import { findItem, removeItem, saveItem, type NamedItem } from './items.repository';
import { toItemDetail } from './present-items';

export interface Entry {
  set: StoredSet;
  item: NamedItem;
}

export async function requireItem(db: Db, actor: Actor, id: string, right: Right): Promise<Entry> {
  const item = found(await findItem(db, id));
  return { item, set: await requireSet(db, actor, item.recordSetId, right) };
}

export async function readItem(db: Db, actor: Actor, id: string): Promise<ItemDetail> {
  const { set, item } = await requireItem(db, actor, id, 'read');
  return toItemDetail(db, actor, set, item);
}

export interface Revision {
  /** The next values, from the current ones. Both hold the files of file link fields. */
  revise(current: StoredValues, links: Link[]): StoredValues;
  /** Absent to keep the attachments. */
  fileIds?: string[];
}

const revisionOf = (set: StoredSet, { values = {}, fileIds }: Partial<NewItem>): Revision => ({
  revise: (current, links) => mergeValues(set.fields, sparingClosedFields(values, links), current),
  fileIds,
});

/** Stores the entry's next version. */
export async function writeVersion(
  trx: Db,
  actor: Actor,
  { set, item }: Entry,
  { revise, fileIds }: Revision,
  now: Date,
): Promise<ItemDetail> {
  const links = (await linksOf(trx, actor, [item])).get(item.no) ?? [];
  const current = { ...item.data, ...fieldFiles(links) };
  const stored = revise(current, links);

  const inFields: Record<string, string> = {};
  for (const { key, type } of set.fields) {
    if (type === 'fileLink' && stored[key] !== undefined) {
      inFields[key] = String(stored[key]);
      delete stored[key];
    }
  }
  const next: NamedItem = {
    ...item,
    data: stored,
    version: item.version + 1,
    updatedBy: actor.userId,
    updatedByName: actor.displayName,
    updatedAt: now.toISOString(),
  };
  await saveItem(trx, set, next);
  next.hasLinks = await relink(trx, actor, item.no, links, { inFields, fileIds });
  return toItemDetail(trx, actor, set, next);
}

export async function createItem(
  trx: Db,
  actor: Actor,
  recordSetId: string,
  input: NewItem,
  now: Date,
): Promise<ItemDetail> {
  const set = await requireSet(trx, actor, recordSetId, 'write');
  const createdAt = now.toISOString();
  const item: NamedItem = {
    no: await claimItemNo(trx, set),
    id: randomUUID(),
    recordSetId,
    data: {},
    hasLinks: false,
    version: 0,
    createdBy: actor.userId,
    createdByName: actor.displayName,
    createdAt,
    updatedBy: actor.userId,
    updatedByName: actor.displayName,
    updatedAt: createdAt,
  };
  return writeVersion(trx, actor, { set, item }, revisionOf(set, input), now);
}

export async function changeItem(
  trx: Db,
  actor: Actor,
  id: string,
  change: ItemChange,
  now: Date,
): Promise<ItemDetail> {
  const entry = await requireItem(trx, actor, id, 'write');
  if (change.version !== entry.item.version) {
    throw new Problem('stale_version');
  }
  return writeVersion(trx, actor, entry, revisionOf(entry.set, change), now);
}

/** The entry's links go with it, and its files stay. */
export async function deleteItem(trx: Db, actor: Actor, id: string): Promise<void> {
  const { set, item } = await requireItem(trx, actor, id, 'write');
  await removeItem(trx, item.no);
  await uncountItem(trx, set);
}
