import { MAX_FIELDS_EVER, type Design, type RecordSet } from '@ecm/core/records';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { RecordSetRow } from '../../db/tables/records';

export type StoredSet = Omit<RecordSetRow, 'design'> & Design;
type Numbered = Pick<StoredSet, 'number'>;

/** How many entries one set can ever be given. */
const ITEM_NUMBERS = 2 ** 32;

/** Every entry of the set has a number above `after` and below `before`. */
export const itemRange = ({ number }: Numbered): { after: number; before: number } => ({
  after: number * ITEM_NUMBERS,
  before: (number + 1) * ITEM_NUMBERS,
});

export const fieldIdOf = (set: Numbered, field: Numbered): number =>
  set.number * MAX_FIELDS_EVER + field.number;

export const toStoredSet = ({ design, ...row }: RecordSetRow): StoredSet => ({
  ...row,
  ...(JSON.parse(design) as Design),
});

export const toRecordSet = (set: StoredSet): RecordSet => ({
  id: set.id,
  name: set.name,
  category: set.category,
  fields: set.fields.map(({ number: _number, ...field }) => field),
  itemCount: set.itemCount,
  version: set.version,
  createdAt: set.createdAt,
});

const selectSet = prepared((db, { id }: { id: string }) =>
  db.selectFrom('recordSets').selectAll().where('id', '=', id),
);

export async function findSet(db: Db, id: string): Promise<StoredSet | undefined> {
  const [row] = await selectSet(db, { id });
  return row && toStoredSet(row);
}

const selectSets = prepared(db => db.selectFrom('recordSets').selectAll().orderBy('number'));

export const listSets = async (db: Db): Promise<StoredSet[]> =>
  (await selectSets(db, {})).map(toStoredSet);

export const countSets = (db: Db): Promise<{ count: number; lastNumber: number | null }> =>
  db
    .selectFrom('recordSets')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.max('number').as('lastNumber')])
    .executeTakeFirstOrThrow();

/** Inserts or replaces a set. */
export async function saveSet(trx: Db, { fields, removed, ...set }: StoredSet): Promise<void> {
  const row = { ...set, design: JSON.stringify({ fields, removed }) };
  await trx
    .insertInto('recordSets')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}
