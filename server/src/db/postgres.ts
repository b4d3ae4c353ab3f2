import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Db, Engine } from './database';
import { dropSilentConnections } from './postgres-watchdog';

/** Any number that other users of the database are unlikely to lock: "ecm" in ASCII. */
const WRITE_LOCK = 0x65636d;

/** A process that freezes while it holds the lock loses it, so that the others can write again. */
const TAKE_WRITE_LOCK = `select pg_advisory_xact_lock(${WRITE_LOCK}),
  set_config('idle_in_transaction_session_timeout', '15s', true)`;

const { builtins } = pg.types;

export function openPostgres(url: string): Engine {
  const types = new pg.TypeOverrides();
  // Counts and sums arrive as numbers, as they do from SQLite.
  types.setTypeParser(builtins.INT8, Number);
  types.setTypeParser(builtins.NUMERIC, Number);

  const pool = new pg.Pool({ connectionString: url, types, connectionTimeoutMillis: 5000 });
  // A broken connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  dropSilentConnections(pool, url);

  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    dialect: 'postgres',
    read: db,
    withWriter: use => db.connection().execute(use),
    begin: ['begin isolation level read committed', TAKE_WRITE_LOCK],
    close: () => db.destroy(),
  };
}
