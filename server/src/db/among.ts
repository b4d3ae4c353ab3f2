import { sql, SqliteAdapter, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './database';

/** `among` for a prepared query, whose value is the list as JSON. */
export const amongJson = (db: Db, column: string, json: string): RawBuilder<SqlBool> =>
  db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`${sql.ref(column)} in (select value from json_each(${json}))`
    : sql`${sql.ref(column)} in (select json_array_elements_text(${json}::json))`;

/** `column in (…)` for a list of any length: it travels as one parameter, in one statement text. */
export const among = (db: Db, column: string, values: readonly string[]): RawBuilder<SqlBool> =>
  amongJson(db, column, JSON.stringify(values));
