import { searchTextOf, sortKeyOf, type StoredValues } from '@ecm/core/records';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { preparedShapes } from '../../db/prepared-shapes';
import type { ItemRow } from '../../db/tables/records';
import { fieldIdOf, type StoredSet } from '../record-sets/record-sets.repository';

/** An entry as it is read. `hasLinks` spares most reads the look at files and their rights. */
export type StoredItem = Omit<ItemRow, 'searchText'> & { hasLinks: boolean | 0 | 1 };
export type NamedItem = StoredItem & { createdByName: string; updatedByName: string };

export const ITEM_COLUMNS = [
  'items.no',
  'items.id',
  'items.recordSetId',
  'items.data',
  'items.version',
  'items.createdBy',
  'items.createdAt',
  'items.updatedBy',
  'items.updatedAt',
] as const;

export const hasLinks = sql<
  StoredItem['hasLinks']
>`exists (select 1 from "itemFiles" where "itemNo" = "items"."no")`;

const selectItem = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('items')
    .innerJoin('users as creator', 'creator.id', 'items.createdBy')
    .innerJoin('users as changer', 'changer.id', 'items.updatedBy')
    .select([...ITEM_COLUMNS, hasLinks.as('hasLinks')])
    .select(['creator.displayName as createdByName', 'changer.displayName as updatedByName'])
    .where('items.id', '=', id),
);

export const findItem = async (db: Db, id: string): Promise<NamedItem | undefined> =>
  (await selectItem(db, { id }))[0];

/** Whether any entry has a value in the field, or the value with this sort key. */
export async function hasKeys(db: Db, fieldId: number, key?: string): Promise<boolean> {
  const inField = db
    .selectFrom('itemKeys')
    .select('itemNo')
    .where('fieldId', '=', fieldId)
    .limit(1);
  const rows = await (key === undefined ? inField : inField.where('key', '=', key)).execute();
  return rows.length > 0;
}

const upsertItem = prepared((db, row: { [Column in keyof ItemRow]: ItemRow[Column] }) => {
  const { no, id, recordSetId, createdBy, createdAt, data, searchText, version } = row;
  const change = { data, searchText, version, updatedBy: row.updatedBy, updatedAt: row.updatedAt };
  return db
    .insertInto('items')
    .values({ no, id, recordSetId, createdBy, createdAt, ...change })
    .onConflict(conflict => conflict.column('no').doUpdateSet(change));
});

const deleteKeys = prepared((db, { no }: { no: number }) =>
  db.deleteFrom('itemKeys').where('itemNo', '=', no),
);

const insertKeys = preparedShapes((db, count: number, values) =>
  db.insertInto('itemKeys').values(
    Array.from({ length: count }, (_, index) => ({
      fieldId: sql<number>`${values[`field${index}`]}`,
      key: sql<string>`${values[`key${index}`]}`,
      itemNo: sql<number>`${values.no}`,
    })),
  ),
);

/** Inserts or replaces an entry, with the search text and sort keys that follow from `stored`. */
export async function saveItem(
  trx: Db,
  set: StoredSet,
  item: StoredItem,
  stored: StoredValues,
): Promise<void> {
  await upsertItem(trx, { ...item, searchText: searchTextOf(set.fields, stored) });
  if (item.version > 1) {
    await deleteKeys(trx, { no: item.no });
  }
  const values: Record<string, string | number> = { no: item.no };
  let count = 0;
  for (const field of set.fields) {
    const value = stored[field.key];
    if (value !== undefined) {
      values[`field${count}`] = fieldIdOf(set, field);
      values[`key${count++}`] = sortKeyOf(field.type, value);
    }
  }
  if (count > 0) {
    await insertKeys(trx, count, values);
  }
}
