import { Problem } from '@ecm/core/problems';
import type { ItemDetail, ItemSummary, StoredValues } from '@ecm/core/records';
import type { Db } from '../../db/database';
import { requireFile } from '../files/file-access';
import { requireItem, writeVersion } from '../items/items';
import { toItemDetail, toItemSummary } from '../items/present-items';
import { readableSets } from '../record-sets/set-access';
import type { Actor } from '../sessions/actor';
import { linkedItems } from './links.repository';

export interface LinkIds {
  id: string;
  fileId: string;
}

/** The entries that a file is linked to, among the sets that the actor may read. */
export async function itemsOfFile(db: Db, actor: Actor, fileId: string): Promise<ItemSummary[]> {
  await requireFile(db, actor, fileId, 'read');
  const sets = new Map((await readableSets(db, actor)).map(set => [set.id, set]));
  return (await linkedItems(db, fileId)).flatMap(item => {
    const set = sets.get(item.recordSetId);
    return set ? toItemSummary(actor, set, item) : [];
  });
}

/** Leaves the values unchecked, so an entry that lacks a newly required one can still get a file. */
export async function linkFile(
  trx: Db,
  actor: Actor,
  ids: LinkIds,
  now: Date,
): Promise<ItemDetail> {
  const entry = await requireItem(trx, actor, ids.id, 'write');
  const detail = await toItemDetail(trx, actor, entry.set, entry.item);
  if (detail.fileIds.includes(ids.fileId)) {
    return detail;
  }
  const fileIds = [...detail.fileIds, ids.fileId];
  return writeVersion(trx, actor, entry, { revise: current => current, fileIds }, now);
}

/** Takes the file off the attachments and out of every field that holds it. */
export async function unlinkFile(trx: Db, actor: Actor, ids: LinkIds, now: Date): Promise<void> {
  const entry = await requireItem(trx, actor, ids.id, 'write');
  const { fileIds, values } = await toItemDetail(trx, actor, entry.set, entry.item);
  const holders = entry.set.fields.filter(
    field => field.type === 'fileLink' && values[field.key] === ids.fileId,
  );
  const required = holders.find(field => field.required);
  if (required) {
    throw new Problem('file_link_required', { label: required.label });
  }
  const revise = (current: StoredValues): StoredValues =>
    Object.fromEntries(
      Object.entries(current).filter(([key]) => !holders.some(field => field.key === key)),
    );
  if (fileIds.includes(ids.fileId)) {
    const others = fileIds.filter(id => id !== ids.fileId);
    await writeVersion(trx, actor, entry, { revise, fileIds: others }, now);
  }
}
