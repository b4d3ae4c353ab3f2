import {
  entryTitle,
  sendValues,
  type ItemDetail,
  type ItemSummary,
  type RecordItem,
  type StoredValues,
} from '@ecm/core/records';
import type { Db } from '../../db/database';
import type { ItemRow } from '../../db/tables/records';
import { toFileItems } from '../files/add-file';
import { linksOf, openFiles, type Link } from '../links/links.repository';
import type { StoredSet } from '../record-sets/record-sets.repository';
import type { Actor } from '../sessions/actor';
import type { NamedItem, StoredItem } from './items.repository';

function toRecordItem(set: StoredSet, item: StoredItem, links: Link[] = []): RecordItem {
  const stored = links.length > 0 ? { ...item.data } : item.data;
  const fileIds: string[] = [];
  for (const { fieldKey, fileId, isOpen } of links) {
    if (isOpen) {
      stored[fieldKey] = fileId;
      if (!fileIds.includes(fileId)) {
        fileIds.push(fileId);
      }
    }
  }
  return {
    id: item.id,
    recordSetId: set.id,
    values: sendValues(set.fields, stored),
    fileIds,
    version: item.version,
    createdBy: item.createdBy,
    createdAt: item.createdAt,
    updatedBy: item.updatedBy,
    updatedAt: item.updatedAt,
  };
}

export async function toRecordItems(
  db: Db,
  actor: Actor,
  set: StoredSet,
  items: StoredItem[],
): Promise<RecordItem[]> {
  const links = await linksOf(db, actor, items);
  return items.map(item => toRecordItem(set, item, links.get(item.no)));
}

export async function toItemDetail(
  db: Db,
  actor: Actor,
  set: StoredSet,
  item: NamedItem,
): Promise<ItemDetail> {
  const links = (await linksOf(db, actor, [item])).get(item.no) ?? [];
  const entry = toRecordItem(set, item, links);
  const { fileIds } = entry;
  return Object.assign(entry, {
    createdByName: item.createdByName,
    updatedByName: item.updatedByName,
    files:
      fileIds.length > 0 ? await toFileItems(db, actor, await openFiles(db, actor, fileIds)) : [],
    closedFields: links.filter(link => link.fieldKey && !link.isOpen).map(link => link.fieldKey),
  });
}

export function toItemSummary(
  actor: Actor,
  set: StoredSet,
  item: Pick<ItemRow, 'id' | 'data' | 'updatedAt'>,
): ItemSummary {
  const values = sendValues(set.fields, JSON.parse(item.data) as StoredValues);
  return {
    id: item.id,
    recordSetId: set.id,
    recordSetName: set.name,
    title: entryTitle(set.fields, values, actor.language),
    updatedAt: item.updatedAt,
  };
}
