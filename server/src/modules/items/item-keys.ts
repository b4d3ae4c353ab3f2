import { sortKeyOf, type StoredValues } from '@ecm/core/records';
import { sql } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { preparedShapes, type Slots } from '../../db/prepared-shapes';
import { fieldIdOf, type StoredSet } from '../record-sets/record-sets.repository';

/** One option of a select field, by its sort key. */
export type Option = { fieldId: number; key: string };

const insertKeys = preparedShapes((db, count: number, values) =>
  db.insertInto('itemKeys').values(
    Array.from({ length: count }, (_, index) => ({
      fieldId: sql<number>`${values[`field${index}`]}`,
      key: sql<string>`${values[`key${index}`]}`,
      itemNo: sql<number>`${values.no}`,
    })),
  ),
);

const countOption = prepared((db, { fieldId, key }: Option) =>
  db
    .insertInto('optionCounts')
    .values({ fieldId, key, count: 1 })
    .onConflict(conflict =>
      conflict.columns(['fieldId', 'key']).doUpdateSet({ count: sql`"optionCounts"."count" + 1` }),
    ),
);

/** Gives an entry that has none the sort keys of its values, and counts its options. */
export async function addKeys(
  trx: Db,
  set: StoredSet,
  no: number,
  stored: StoredValues,
): Promise<void> {
  const values: Slots = { no };
  let count = 0;
  for (const field of set.fields) {
    const value = stored[field.key];
    if (value !== undefined) {
      const fieldId = fieldIdOf(set, field);
      const key = sortKeyOf(field.type, value);
      values[`field${count}`] = fieldId;
      values[`key${count++}`] = key;
      if (field.type === 'select') {
        await countOption(trx, { fieldId, key });
      }
    }
  }
  if (count > 0) {
    await insertKeys(trx, count, values);
  }
}

const uncountOptions = prepared((db, { no }: { no: number }) =>
  db
    .updateTable('optionCounts')
    .set({ count: sql`"count" - 1` })
    .where(
      sql<boolean>`("fieldId", "key") in (select "fieldId", "key" from "itemKeys" where "itemNo" = ${no})`,
    ),
);

const deleteKeys = prepared((db, { no }: { no: number }) =>
  db.deleteFrom('itemKeys').where('itemNo', '=', no),
);

export async function dropKeys(trx: Db, no: number): Promise<void> {
  await uncountOptions(trx, { no });
  await deleteKeys(trx, { no });
}

const selectOptionCount = prepared((db, { fieldId, key }: Option) =>
  db
    .selectFrom('optionCounts')
    .select('count')
    .where('fieldId', '=', fieldId)
    .where('key', '=', key),
);

export const entriesWith = async (db: Db, option: Option): Promise<number> =>
  (await selectOptionCount(db, option))[0]?.count ?? 0;

/** Whether any entry has a value in the field. */
export async function hasKeys(db: Db, fieldId: number): Promise<boolean> {
  const query = db.selectFrom('itemKeys').select('itemNo').where('fieldId', '=', fieldId).limit(1);
  return (await query.execute()).length > 0;
}

/** Drops the counts of options that no entry holds, so that none outlives its field's type or set. */
export async function forgetUnusedOptions(trx: Db): Promise<void> {
  await trx.deleteFrom('optionCounts').where('count', '=', 0).execute();
}
