import { sql, SqliteAdapter, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from './database';

/** `column in (…)` for a list of any length: it travels as one parameter, in one statement text. */
export function among(db: Db, column: string, values: readonly string[]): RawBuilder<SqlBool> {
  const list = JSON.stringify(values);
  return db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`${sql.ref(column)} in (select value from json_each(${list}))`
    : sql`${sql.ref(column)} in (select json_array_elements_text(${list}::json))`;
}
