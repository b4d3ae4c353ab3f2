import type { RawBuilder, SqlBool } from 'kysely';

/** An ordinary table whose `columns` hold text that `fold` has been over. */
export interface SearchIndex {
  table: string;
  /** A unique text column that never changes. */
  key: string;
  columns: string[];
}

/** What a database's own module supplies. */
export interface SearchDialect {
  statements(index: SearchIndex): string[];
  containsAll(index: SearchIndex, words: string[]): RawBuilder<SqlBool>[];
  /** The function that gives the position of one text in another, from 1, or 0. */
  position: string;
}
