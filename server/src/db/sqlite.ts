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

type Run = (parameters: readonly unknown[]) => QueryResult<unknown>;

function prepare(handle: Sqlite.Database, text: string): Run {
  const statement = handle.prepare<[readonly unknown[]], unknown[]>(text);
  if (!statement.reader) {
    return parameters => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  }
  // JavaScript builds objects from arrays more than twice as fast as the binding builds them.
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  const toRow = (values: unknown[]): object => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  return parameters => ({ rows: statement.all(parameters).map(toRow) });
}

/** Kysely's own driver prepares every statement anew and queues readers behind a lock. */
function cachingDriver(handle: Sqlite.Database): Driver {
  const statements = new LRUCache<string, Run>({
    max: 500,
    memoMethod: text => prepare(handle, text),
  });
  const connection: DatabaseConnection = {
    async executeQuery<R>({ sql, parameters }: CompiledQuery): Promise<QueryResult<R>> {
      // The column names of a statement that is kept would be wrong after a migration.
      if (sql.startsWith('alter table')) {
        statements.clear();
      }
      const run = statements.get(sql) ?? statements.memo(sql);
      return run(parameters) as QueryResult<R>;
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
