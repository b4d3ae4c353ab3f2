import { sql, type Kysely } from 'kysely';
import type { Db, Dialect, Engine } from './database';
import { isSearchTable } from './search';

export type Row = Record<string, string | number | null>;

/** Copying a store works on tables whose names come from the database itself. */
const untyped = (db: Db): Kysely<Record<string, Row>> => db as never;

const ROWS_PER_PAGE = 1000;
/** Both databases take at least this many parameters in a statement. */
const MAX_PARAMETERS = 30_000;

const rowsOf = async <T>(db: Db, query: ReturnType<typeof sql>): Promise<T[]> =>
  (await query.execute(db)).rows as T[];

interface Catalogue {
  snapshot: string;
  tables: ReturnType<typeof sql>;
  primaryKey(table: string): ReturnType<typeof sql>;
  /** Runs `fill` with foreign keys checked only after it, so rows may come in any order. */
  checkingKeysLast(trx: Db, fill: () => Promise<void>): Promise<void>;
}

const CATALOGUES: Record<Dialect, Catalogue> = {
  sqlite: {
    snapshot: 'begin',
    tables: sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
    primaryKey: table => sql`select name from pragma_table_info(${table}) where pk > 0 order by pk`,
    async checkingKeysLast(trx, fill) {
      await sql`pragma defer_foreign_keys = on`.execute(trx);
      await fill();
    },
  },
  postgres: {
    snapshot: 'begin isolation level repeatable read read only',
    tables: sql`select tablename as name from pg_tables where schemaname = current_schema()`,
    primaryKey: table => sql`
      select attname as name from pg_index
      join pg_attribute on attrelid = indrelid and attnum = any(indkey)
      where indisprimary and indrelid = quote_ident(${table})::regclass
      order by array_position(indkey, attnum)`,
    async checkingKeysLast(trx, fill) {
      const keys = await rowsOf<{ drop: string; add: string }>(
        trx,
        sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
          format('alter table %s add constraint %I %s', conrelid::regclass, conname,
            pg_get_constraintdef(oid)) as "add"
          from pg_constraint
          where contype = 'f' and connamespace = quote_ident(current_schema())::regnamespace`,
      );
      for (const { drop } of keys) {
        await sql.raw(drop).execute(trx);
      }
      await fill();
      for (const { add } of keys) {
        await sql.raw(add).execute(trx);
      }
    },
  },
};

const names = async (db: Db, query: ReturnType<typeof sql>): Promise<string[]> =>
  (await rowsOf<{ name: string }>(db, query)).map(row => row.name);

export const allTables = (db: Db, dialect: Dialect): Promise<string[]> =>
  names(db, CATALOGUES[dialect].tables);

/** The tables that hold a store's data. Triggers fill the search tables from them. */
export const dataTables = async (db: Db, dialect: Dialect): Promise<string[]> =>
  (await allTables(db, dialect))
    .filter(name => name !== 'migrations' && !isSearchTable(name))
    .sort();

/** Lets `read` see the database as it stood at one moment, and holds up no writer. */
export const inSnapshot = <T>(engine: Engine, read: (db: Db) => Promise<T>): Promise<T> =>
  engine.withWriter(async db => {
    await sql.raw(CATALOGUES[engine.dialect].snapshot).execute(db);
    return read(db).finally(() => sql`rollback`.execute(db));
  });

/** Every row of a table, a page at a time along its primary key. */
export async function* pagesOf(db: Db, dialect: Dialect, table: string): AsyncGenerator<Row[]> {
  const key = await names(db, CATALOGUES[dialect].primaryKey(table));
  const everything = untyped(db).selectFrom(table).selectAll();
  if (key.length === 0) {
    yield everything.execute();
    return;
  }
  const columns = sql.join(key.map(column => sql.id(column)));
  const first = everything.orderBy(columns).limit(ROWS_PER_PAGE);
  for (let page = await first.execute(); page.length > 0;) {
    yield page;
    const last = page.at(-1)!;
    const after = sql<boolean>`(${columns}) > (${sql.join(key.map(column => last[column]))})`;
    page = await first.where(after).execute();
  }
}

/** Puts the given rows in place of all that the data tables hold. */
export function replaceRows(
  trx: Db,
  dialect: Dialect,
  pages: AsyncIterable<{ table: string; rows: Row[] }>,
): Promise<void> {
  return CATALOGUES[dialect].checkingKeysLast(trx, async () => {
    for (const table of await dataTables(trx, dialect)) {
      await untyped(trx).deleteFrom(table).execute();
    }
    for await (const { table, rows } of pages) {
      const perInsert = Math.floor(MAX_PARAMETERS / Object.keys(rows[0] ?? {}).length);
      for (let start = 0; start < rows.length; start += perInsert) {
        const values = rows.slice(start, start + perInsert);
        await untyped(trx).insertInto(table).values(values).execute();
      }
    }
  });
}
