import { sql } from 'kysely';
import type { SearchDialect } from './search-index';

/** The `like` pattern for any text that holds `word`. */
export const toPattern = (word: string): string => `%${word.replace(/[\\%_]/g, '\\$&')}%`;

export const postgresSearch: SearchDialect = {
  statements: ({ table, columns }) => [
    'create extension if not exists pg_trgm',
    ...columns.map(
      column =>
        `create index "${table}_search_${column}" on "${table}" using gin ("${column}" gin_trgm_ops)`,
    ),
  ],
  containsAll: ({ table, columns }, words) =>
    words.map(word => {
      const tests = columns.map(column => sql`${sql.id(table, column)} like ${toPattern(word)}`);
      return sql`(${sql.join(tests, sql` or `)})`;
    }),
  position: 'strpos',
};
