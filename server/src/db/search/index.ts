import { CompiledQuery, sql, SqliteAdapter, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../database';
import { postgresSearch } from './postgres';
import type { SearchDialect, SearchIndex } from './search-index';
import { sqliteSearch } from './sqlite';

export type { SearchIndex };

const searchOf = (db: Db): SearchDialect =>
  db.getExecutor().adapter instanceof SqliteAdapter ? sqliteSearch : postgresSearch;

/** For a migration, while the table is still empty. From then on the database keeps the index. */
export async function createSearchIndex(db: Db, index: SearchIndex): Promise<void> {
  for (const statement of searchOf(db).statements(index)) {
    await db.executeQuery(CompiledQuery.raw(statement));
  }
}

/** Tells the tables that an index derives, which a backup leaves out, from ordinary ones. */
export const isSearchTable = (name: string): boolean => /_search(_|$)/.test(name);

/**
 * A condition on the index's table: each of `searchWords` is part of one of the columns. Every
 * character counts as text. Words of one or two characters have no trigram, so they scan.
 */
export const containsWords = (db: Db, index: SearchIndex, words: string[]): RawBuilder<SqlBool> =>
  sql`(${sql.join([sql`1 = 1`, ...searchOf(db).containsAll(index, words)], sql` and `)})`;

/** Where `word` first stands in a column, in characters from 1, or 0. */
export const positionOf = (db: Db, column: string, word: string): RawBuilder<number> =>
  sql`${sql.raw(searchOf(db).position)}(${sql.ref(column)}, ${word})`;
