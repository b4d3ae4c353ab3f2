import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { SearchDialect, SearchIndex } from './search-index';

export const hasTrigram = (word: string): boolean => [...word].length >= 3;

/** The FTS5 query for rows that hold all of `words`, with no character read as syntax. */
export const toPhrases = (words: string[]): string =>
  words.map(word => `"${word.replaceAll('"', '""')}"`).join(' ');

export const createTrigramTable = (name: string, columns: string): string =>
  `create virtual table ${name} using fts5 (${columns},
     content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1')`;

/**
 * FTS5 numbers its rows, and the numbers of an ordinary table can change in a VACUUM. So a second
 * table gives each key a lasting number. Triggers keep both, and neither holds anything of its own.
 */
function statements({ table, key, columns }: SearchIndex): string[] {
  const list = (prefix = ''): string => columns.map(column => `${prefix}"${column}"`).join(', ');
  const words = `"${table}_search"`;
  const keys = `"${table}_search_keys"`;
  const numberOf = (row: string): string => `(select n from ${keys} where id = ${row}."${key}")`;
  const add = `insert into ${words} (rowid, ${list()}) values (${numberOf('new')}, ${list('new.')});`;
  const drop = `delete from ${words} where rowid = ${numberOf('old')};`;
  return [
    `create table ${keys} (n integer primary key, id text not null unique)`,
    createTrigramTable(words, list()),
    `create trigger "${table}_search_insert" after insert on "${table}" begin
       insert into ${keys} (id) values (new."${key}"); ${add} end`,
    `create trigger "${table}_search_update" after update of ${list()} on "${table}"
       when (${list('old.')}) is not (${list('new.')}) begin ${drop} ${add} end`,
    `create trigger "${table}_search_delete" after delete on "${table}" begin
       ${drop} delete from ${keys} where id = old."${key}"; end`,
  ];
}

function lookUp({ table, key }: SearchIndex, words: string[]): RawBuilder<SqlBool> {
  const index = sql.id(`${table}_search`);
  return sql`${sql.id(table, key)} in (
    select k.id from ${index} cross join ${sql.id(`${table}_search_keys`)} k on k.n = ${index}.rowid
    where ${index} match ${toPhrases(words)})`;
}

function scan({ table, columns }: SearchIndex, word: string): RawBuilder<SqlBool> {
  const tests = columns.map(column => sql`instr(${sql.id(table, column)}, ${word}) > 0`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

export const sqliteSearch: SearchDialect = {
  statements,
  containsAll(index, words) {
    const indexed = words.filter(hasTrigram);
    const scans = words.filter(word => !hasTrigram(word)).map(word => scan(index, word));
    return indexed.length > 0 ? [lookUp(index, indexed), ...scans] : scans;
  },
  position: 'instr',
};
