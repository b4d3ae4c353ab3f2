import { PAGE_SIZE } from '@ecm/core/common';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { preparedShapes, type Slots } from '../../db/prepared-shapes';
import { conditionsOnKey, matches, type Selection, type SelectionShape } from './item-selection';
import { packedItem, unpackItem, type PackedItem, type StoredItem } from './items.repository';

export interface Order {
  fieldId: number;
  /** The key of a file link field, which has no sort keys: entries with a file come first. */
  linkKey: string | null;
  direction: 'asc' | 'desc';
}

interface OrderShape extends SelectionShape {
  direction: Order['direction'];
  byLink: boolean;
}

const NEWEST: Order = { fieldId: 0, linkKey: null, direction: 'desc' };

type Query<Row> = (db: Db, selection: Selection, order: Order, offset?: number) => Promise<Row[]>;

/** Runs a statement that is written once for each shape of selection and order. */
function statement<Row>(write: (shape: OrderShape, values: Slots) => RawBuilder<Row>): Query<Row> {
  const run = preparedShapes((db, shape: OrderShape, values) => ({
    compile: () => write(shape, values).compile(db),
  }));
  return (db, { shape, values }, { direction, fieldId, linkKey }, offset = 0) =>
    run(
      db,
      { ...shape, direction, byLink: linkKey !== null },
      { ...values, fieldId, linkKey, offset },
    );
}

function pageStatement(
  write: (shape: OrderShape, values: Slots) => RawBuilder<PackedItem>,
): Query<StoredItem> {
  const run = statement(write);
  return async (...query) => (await run(...query)).map(unpackItem);
}

const byKey = ({ direction }: OrderShape): RawBuilder<unknown> =>
  sql.raw(`"key" ${direction} nulls last, "no" ${direction}`);

/** The page is cut from numbers and keys alone, so only its own entries are read. */
const pageFrom = (
  numbers: RawBuilder<unknown>,
  orderBy: RawBuilder<unknown>,
  { offset }: Slots,
): RawBuilder<PackedItem> => sql`
  select ${packedItem} as packed
  from (${numbers} order by ${orderBy} limit ${sql.lit(PAGE_SIZE)} offset ${offset}) as page
  join items using ("no") order by ${orderBy}`;

const keyOfMatch = ({ byLink }: OrderShape, { fieldId, linkKey }: Slots): RawBuilder<unknown> =>
  byLink
    ? sql`(select 1 from "itemFiles" where "itemNo" = found."no" and "fieldKey" = ${linkKey})`
    : sql`(select "key" from "itemKeys" where "itemNo" = found."no" and "fieldId" = ${fieldId})`;

const filled = (shape: OrderShape, values: Slots): RawBuilder<unknown> => sql`
  select "itemNo" as "no", "key" from "itemKeys" as source
  where "fieldId" = ${values.fieldId} and ${conditionsOnKey(shape, values)}`;

const newest = pageStatement((shape, values) =>
  pageFrom(matches(shape, values), sql`"no" desc`, values),
);

export const newestPage = (db: Db, selection: Selection, offset: number): Promise<StoredItem[]> =>
  newest(db, selection, NEWEST, offset);

/** Sorts all the matches, which suits a few. */
export const gatheredPage = pageStatement((shape, values) =>
  pageFrom(
    sql`select "no", ${keyOfMatch(shape, values)} as "key" from (${matches(shape, values)}) as found`,
    byKey(shape),
    values,
  ),
);

/** Walks the field's index until the page is full, which suits many matches. Skips empty fields. */
export const indexedPage = pageStatement((shape, values) =>
  pageFrom(
    filled(shape, values),
    sql.raw(`"key" ${shape.direction}, "no" ${shape.direction}`),
    values,
  ),
);

/** The matches that `indexedPage` skips. */
export const blankPage = pageStatement((shape, values) =>
  pageFrom(
    sql`select "no" from (${matches(shape, values)}) as found where not exists ${keyOfMatch(shape, values)}`,
    sql.raw(`"no" ${shape.direction}`),
    values,
  ),
);

const filledCount = statement(
  (shape, values) =>
    sql<{ count: number }>`select count(*) as count from (${filled(shape, values)}) as found`,
);

export const countFilled = async (db: Db, selection: Selection, order: Order): Promise<number> =>
  (await filledCount(db, selection, order))[0]?.count ?? 0;
