import { MAX_FIELDS_EVER, sortKeyOf, type StoredValues } from '@ecm/core/records';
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
      options: sql<number>`${values.options}`,
    })),
  ),
);

const raiseCount = prepared((db, { fieldId, key }: Option) =>
  db
    .updateTable('optionCounts')
    .set({ count: sql`"count" + 1` })
    .where('fieldId', '=', fieldId)
    .where('key', '=', key)
    .returning('number'),
);

/** Counts one more entry for an option, and returns the option's number. */
async function countOption(trx: Db, set: StoredSet, option: Option): Promise<number> {
  const [known] = await raiseCount(trx, option);
  if (known) {
    return known.number;
  }
  const { last } = await trx
    .selectFrom('optionCounts')
    .select(({ fn }) => fn.max<number | null>('number').as('last'))
    .where('fieldId', '>=', fieldIdOf(set, { number: 0 }))
    .where('fieldId', '<', fieldIdOf(set, { number: MAX_FIELDS_EVER }))
    .executeTakeFirstOrThrow();
  const number = (last ?? -1) + 1;
  await trx
    .insertInto('optionCounts')
    .values({ ...option, number, count: 1 })
    .execute();
  return number;
}

/** A double holds this many bits. A set's further options have none, and are looked up instead. */
const OPTION_BITS = 53;
const bitOf = (number: number): number => (number < OPTION_BITS ? 2 ** number : 0);

/** Gives an entry that has none the sort keys of its values, and counts its options. */
export async function addKeys(
  trx: Db,
  set: StoredSet,
  no: number,
  stored: StoredValues,
): Promise<void> {
  const values: Slots = {};
  let count = 0;
  let options = 0;
  for (const field of set.fields) {
    const value = stored[field.key];
    if (value !== undefined) {
      const fieldId = fieldIdOf(set, field);
      const key = sortKeyOf(field.type, value);
      values[`field${count}`] = fieldId;
      values[`key${count++}`] = key;
      if (field.type === 'select') {
        options += bitOf(await countOption(trx, set, { fieldId, key }));
      }
    }
  }
  if (count > 0) {
    await insertKeys(trx, count, Object.assign(values, { no, options }));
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
    .select(['count', 'number'])
    .where('fieldId', '=', fieldId)
    .where('key', '=', key),
);

export interface CountedOption extends Option {
  count: number;
  /** Its bit in `itemKeys.options`, or 0 if it has none. */
  bit: number;
}

export async function readOption(db: Db, option: Option): Promise<CountedOption> {
  const [row] = await selectOptionCount(db, option);
  return { ...option, count: row?.count ?? 0, bit: row ? bitOf(row.number) : 0 };
}

/** Whether any entry has a value in the field. */
export async function hasKeys(db: Db, fieldId: number): Promise<boolean> {
  const query = db.selectFrom('itemKeys').select('itemNo').where('fieldId', '=', fieldId).limit(1);
  return (await query.execute()).length > 0;
}

/** Drops the counts of options that no entry holds, so that none outlives its field's type or set. */
export async function forgetUnusedOptions(trx: Db): Promise<void> {
  await trx.deleteFrom('optionCounts').where('count', '=', 0).execute();
}
