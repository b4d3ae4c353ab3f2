import { searchTextOf, type StoredValues } from '@ecm/core/records';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { ItemRow } from '../../db/tables/records';
import type { StoredSet } from '../record-sets/record-sets.repository';
import { addKeys, dropKeys } from './item-keys';

export interface StoredItem extends Omit<ItemRow, 'data' | 'searchText'> {
  data: StoredValues;
  /** Spares most reads the look at files and their rights. */
  hasLinks: boolean;
}
export type NamedItem = StoredItem & { createdByName: string; updatedByName: string };

export type PackedItem = { packed: string };

/**
 * A row of `items` as one JSON text, which a driver hands over far quicker than ten columns.
 * Ids and instants are the server's own and need no escaping.
 */
export const packedItem = sql.raw<string>(`concat(
  '["', items.id, '","', "recordSetId", '",', "no", ',', "version", ',"',
  "createdBy", '","', items."createdAt", '","', "updatedBy", '","', "updatedAt",
  case when exists (select 1 from "itemFiles" where "itemNo" = "no") then '",true,' else '",false,' end,
  "data", ']')`);

export function unpackItem({ packed }: PackedItem): StoredItem {
  const [id, recordSetId, no, version, createdBy, createdAt, updatedBy, updatedAt, hasLinks, data] =
    JSON.parse(packed);
  return {
    id,
    recordSetId,
    no,
    version,
    createdBy,
    createdAt,
    updatedBy,
    updatedAt,
    hasLinks,
    data,
  };
}

const selectItem = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('items')
    .innerJoin('users as creator', 'creator.id', 'items.createdBy')
    .innerJoin('users as changer', 'changer.id', 'items.updatedBy')
    .select(packedItem.as('packed'))
    .select(['creator.displayName as createdByName', 'changer.displayName as updatedByName'])
    .where('items.id', '=', id),
);

export async function findItem(db: Db, id: string): Promise<NamedItem | undefined> {
  const [row] = await selectItem(db, { id });
  return (
    row &&
    Object.assign(unpackItem(row), {
      createdByName: row.createdByName,
      updatedByName: row.updatedByName,
    })
  );
}

const upsertItem = prepared((db, row: { [Column in keyof ItemRow]: ItemRow[Column] }) => {
  const { no, id, recordSetId, createdBy, createdAt, data, searchText, version } = row;
  const change = { data, searchText, version, updatedBy: row.updatedBy, updatedAt: row.updatedAt };
  return db
    .insertInto('items')
    .values({ no, id, recordSetId, createdBy, createdAt, ...change })
    .onConflict(conflict => conflict.column('no').doUpdateSet(change));
});

/** Inserts or replaces an entry, with the search text and sort keys that follow from its values. */
export async function saveItem(trx: Db, set: StoredSet, item: StoredItem): Promise<void> {
  const searchText = searchTextOf(set.fields, item.data);
  await upsertItem(trx, { ...item, data: JSON.stringify(item.data), searchText });
  if (item.version > 1) {
    await dropKeys(trx, item.no);
  }
  await addKeys(trx, set, item.no, item.data);
}

export async function removeItem(trx: Db, no: number): Promise<void> {
  await dropKeys(trx, no);
  await trx.deleteFrom('items').where('no', '=', no).execute();
}
