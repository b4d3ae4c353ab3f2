import type { Kysely, Sql } from 'kysely';
import type { Tables } from './tables';

/** A query builder: the shared reader, or the transaction that `write` hands out. */
export type Db = Kysely<Tables>;

export type Dialect = 'sqlite' | 'postgres';

export interface Database {
  readonly dialect: Dialect;
  /** Sees what has been committed. */
  readonly read: Db;
  /**
   * Runs `work` atomically and resolves once it is durable. Writes run one at a time across all
   * processes, so a check made inside still holds at the commit. `work` queries through `trx`
   * alone, waits for nothing but the database, and catches no failed statement.
   */
  write<T>(work: (trx: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** What a database's own module supplies. */
export interface Engine {
  dialect: Dialect;
  read: Db;
  /** Lends the connection that writes. */
  withWriter<T>(use: (writer: Db) => Promise<T>): Promise<T>;
  /** Statements that open a transaction and take the write lock. */
  begin: string[];
  close(): Promise<void>;
}

export interface MigrationTools {
  dialect: Dialect;
  /** The column type for all text. It compares by code point on both databases. */
  text: ReturnType<Sql['raw']>;
  now: Date;
}

/** Instants are ISO text, booleans 0 or 1 and JSON is text, so rows read alike on both databases. */
export type Migration = (db: Db, tools: MigrationTools) => Promise<void>;

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
