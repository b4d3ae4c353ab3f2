import { sql } from 'kysely';
import type { SearchDialect } from './search-index';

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
      const pattern = `%${word.replace(/[\\%_]/g, '\\$&')}%`;
      const tests = columns.map(column => sql`${sql.id(table, column)} like ${pattern}`);
      return sql`(${sql.join(tests, sql` or `)})`;
    }),
  position: 'strpos',
};
