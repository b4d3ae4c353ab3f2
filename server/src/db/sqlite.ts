import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Engine } from './database';

export const IN_MEMORY = ':memory:';

const refuse = (): never => {
  throw new Error('Transactions go through Database.write, and results are not streamed.');
};

/** Kysely's own driver prepares every statement anew and queues readers behind a lock. */
function cachingDriver(handle: Sqlite.Database): Driver {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: text => handle.prepare(text),
  });
  const connection: DatabaseConnection = {
    async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
      const statement = statements.get(sql) ?? statements.memo(sql);
      return statement.reader
        ? { rows: statement.all(parameters) as R[] }
        : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    },
    streamQuery: refuse,
  };
  return {
    init: async () => undefined,
    acquireConnection: async () => connection,
    releaseConnection: async () => undefined,
    beginTransaction: refuse,
    commitTransaction: refuse,
    rollbackTransaction: refuse,
    destroy: async () => undefined,
  };
}

function connect(path: string): { handle: Sqlite.Database; db: Db } {
  const handle = new Sqlite(path, { timeout: 10_000 });
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  const db: Db = new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => cachingDriver(handle),
      createIntrospector: owner => new SqliteIntrospector(owner),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  return { handle, db };
}

export function openSqlite(path: string): Engine {
  const writer = connect(path);
  const reader = path === IN_MEMORY ? writer : connect(path);
  return {
    dialect: 'sqlite',
    read: reader.db,
    withWriter: use => use(writer.db),
    begin: ['begin immediate'],
    async close() {
      reader.handle.close();
      writer.handle.close();
    },
  };
}
