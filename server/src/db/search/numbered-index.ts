import { sql, type RawBuilder } from 'kysely';
import type { Dialect } from '../database';
import { postgresSearch, toPattern } from './postgres';
import { createTrigramTable, hasTrigram, toPhrases } from './sqlite';

/**
 * A column of folded text, in a table whose key is an integer. That key numbers the index's rows
 * too, so matches are counted, bounded and ordered without a look at the table.
 */
export interface NumberedIndex {
  table: string;
  key: string;
  column: string;
}

/** Values reach these fragments as parameters, so their statements can be prepared once. */
interface NumberedSearch {
  /** For a migration, while the table is empty. From then on the database keeps the index. */
  statements(index: NumberedIndex): string[];
  /** Whether `text` holds a word, without the index or by the database's own choice. */
  contains(text: RawBuilder<unknown>, pattern: unknown): RawBuilder<unknown>;
  toPattern(word: string): string;
  /** Absent where `contains` uses the index by itself. */
  lookUp?: {
    takes(word: string): boolean;
    toPhrases(words: string[]): string;
    /** The `from` and `where` of a query for the rows that hold all phrases. */
    rows(index: NumberedIndex, phrases: unknown): RawBuilder<unknown>;
  };
}

const sqlite: NumberedSearch = {
  statements({ table, key, column }) {
    const words = `"${table}_search"`;
    const add = `insert into ${words} (rowid, text) values (new."${key}", new."${column}");`;
    const drop = `delete from ${words} where rowid = old."${key}";`;
    return [
      createTrigramTable(words, 'text'),
      `create trigger "${table}_search_insert" after insert on "${table}" begin ${add} end`,
      `create trigger "${table}_search_update" after update of "${column}" on "${table}"
         when old."${column}" <> new."${column}" begin ${drop} ${add} end`,
      `create trigger "${table}_search_delete" after delete on "${table}" begin ${drop} end`,
    ];
  },
  contains: (text, pattern) => sql`instr(${text}, ${pattern}) > 0`,
  toPattern: word => word,
  lookUp: {
    takes: hasTrigram,
    toPhrases,
    rows: ({ table }, phrases) =>
      sql`from ${sql.id(`${table}_search`)} as source where source.text match ${phrases}`,
  },
};

const postgres: NumberedSearch = {
  statements: ({ column, ...index }) => postgresSearch.statements({ ...index, columns: [column] }),
  contains: (text, pattern) => sql`${text} like ${pattern}`,
  toPattern,
};

export const numberedSearch: Record<Dialect, NumberedSearch> = { sqlite, postgres };
