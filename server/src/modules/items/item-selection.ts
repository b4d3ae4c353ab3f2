import { sql, type RawBuilder } from 'kysely';
import type { Db, Dialect } from '../../db/database';
import { preparedShapes, type Slots } from '../../db/prepared-shapes';
import { numberedSearch } from '../../db/search/numbered-index';
import { ITEM_SEARCH } from '../../db/tables/records';
import { itemRange, type StoredSet } from '../record-sets/record-sets.repository';
import type { CountedOption } from './item-keys';

/** What decides the text of a selection's SQL. */
export interface SelectionShape {
  dialect: Dialect;
  filters: number;
  /** Whether every filter's option has a bit. */
  byBits: boolean;
  words: number;
  /** How many of the words, from the first, the search index is asked for. */
  lookedUp: number;
  /** Whether `values.excluded` lists entries to leave out. */
  excludes?: boolean;
}

/** Which entries of a set a list shows. */
export interface Selection {
  shape: SelectionShape;
  values: Slots;
}

type Sql = RawBuilder<unknown>;

export function selectionOf(
  dialect: Dialect,
  set: StoredSet,
  filters: CountedOption[],
  words: string[],
  useSearchIndex: boolean,
): Selection {
  const { lookUp, toPattern } = numberedSearch[dialect];
  const lookedUp = words.filter(word => useSearchIndex && lookUp?.takes(word));
  const values: Slots = { ...itemRange(set), phrases: lookUp?.toPhrases(lookedUp) ?? null };
  values.bits = filters.reduce((sum, filter) => sum + filter.bit, 0);
  filters.forEach(({ fieldId, key }, index) => {
    values[`field${index}`] = fieldId;
    values[`key${index}`] = key;
  });
  [...new Set([...lookedUp, ...words])].forEach((word, index) => {
    values[`word${index}`] = toPattern(word);
  });
  return {
    shape: {
      dialect,
      filters: filters.length,
      byBits: filters.every(filter => filter.bit > 0),
      words: words.length,
      lookedUp: lookedUp.length,
    },
    values,
  };
}

export const without = ({ shape, values }: Selection, numbers: number[]): Selection => ({
  shape: { ...shape, excludes: true },
  values: { ...values, excluded: JSON.stringify(numbers) },
});

const allOf = (conditions: Sql[]): Sql => sql.join([sql`true`, ...conditions], sql` and `);

const indexes = (from: number, to: number): number[] =>
  Array.from({ length: to - from }, (_, step) => from + step);

const hasOption = (values: Slots, index: number): Sql =>
  sql`"fieldId" = ${values[`field${index}`]} and "key" = ${values[`key${index}`]}`;

const hasWords = ({ dialect, words }: SelectionShape, values: Slots, from: number): Sql =>
  allOf(
    indexes(from, words).map(index =>
      numberedSearch[dialect].contains(sql`"searchText"`, values[`word${index}`]),
    ),
  );

function notExcluded(no: Sql, { dialect, excludes }: SelectionShape, { excluded }: Slots): Sql[] {
  if (!excludes) {
    return [];
  }
  return [
    dialect === 'sqlite'
      ? sql`${no} not in (select value from json_each(${excluded}))`
      : sql`${no} not in (select value::bigint from json_array_elements_text(${excluded}::json))`,
  ];
}

/** Tests the entry numbered `no`, leaving out the first filters and words that it is known to meet. */
function conditionsOn(
  no: Sql,
  shape: SelectionShape,
  values: Slots,
  met: { filters: number; words: number },
): Sql {
  const options = indexes(met.filters, shape.filters).map(
    index =>
      sql`exists (select 1 from "itemKeys" where ${hasOption(values, index)} and "itemNo" = ${no})`,
  );
  const words = sql`exists (select 1 from items where "no" = ${no} and ${hasWords(shape, values, met.words)})`;
  return allOf([
    ...notExcluded(no, shape, values),
    ...options,
    ...(met.words < shape.words ? [words] : []),
  ]);
}

/** Tests a row of `itemKeys`, known as `source`, whose entry meets the first `met` filters. */
export function conditionsOnKey(shape: SelectionShape, values: Slots, met = 0): Sql {
  const no = sql`source."itemNo"`;
  return shape.byBits && met < shape.filters
    ? sql`source.options & ${values.bits} = ${values.bits}
        and ${conditionsOn(no, shape, values, { filters: shape.filters, words: 0 })}`
    : conditionsOn(no, shape, values, { filters: met, words: 0 });
}

/** The casts matter: the driver binds numbers as floats, and FTS5 bounds its rows by integers only. */
const inSet = (no: Sql, { after, before }: Slots): Sql =>
  sql`${no} > cast(${after} as bigint) and ${no} < cast(${before} as bigint)`;

/** A query for the numbers of the selected entries, as the column `no`. */
export function matches(shape: SelectionShape, values: Slots): Sql {
  const { lookUp } = numberedSearch[shape.dialect];
  if (lookUp && shape.lookedUp > 0) {
    const no = sql`source.rowid`;
    return sql`select ${no} as "no" ${lookUp.rows(ITEM_SEARCH, values.phrases)} and ${inSet(no, values)}
      and ${conditionsOn(no, shape, values, { filters: 0, words: shape.lookedUp })}`;
  }
  if (shape.filters > 0) {
    return sql`select "itemNo" as "no" from "itemKeys" as source where ${hasOption(values, 0)}
      and ${inSet(sql`"itemNo"`, values)} and ${conditionsOnKey(shape, values, 1)}`;
  }
  const no = sql`"no"`;
  const conditions = [
    inSet(no, values),
    hasWords(shape, values, 0),
    ...notExcluded(no, shape, values),
  ];
  return sql`select ${no} from items where ${allOf(conditions)}`;
}

const selectCount = preparedShapes((db, shape: SelectionShape, values) =>
  db
    .selectFrom(sql`(${matches(shape, values)})`.as('found'))
    .select(({ fn }) => fn.countAll<number>().as('count')),
);

const selectValues = preparedShapes((db, shape: SelectionShape, values) =>
  db
    .selectFrom('items')
    .select(['no', 'data'])
    .where(sql<boolean>`"no" in (${matches(shape, values)})`),
);

/** The stored values of the selected entries whose numbers lie above `after` and below `before`. */
export const valuesOfMatches = (
  db: Db,
  { shape, values }: Selection,
  range: { after: number; before: number },
): Promise<Array<{ no: number; data: string }>> => selectValues(db, shape, { ...values, ...range });

export const countMatches = async (db: Db, { shape, values }: Selection): Promise<number> =>
  (await selectCount(db, shape, values))[0]?.count ?? 0;
