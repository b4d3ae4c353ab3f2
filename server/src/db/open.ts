import type { Database, Engine } from './database';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';
import { createWriteQueue } from './write-queue';

export const isPostgresUrl = (location: string): boolean => /^postgres(ql)?:\/\//.test(location);

/** Connects, and leaves the tables as they are. */
export const openEngine = async (location: string): Promise<Engine> =>
  isPostgresUrl(location)
    ? (await import('./postgres')).openPostgres(location)
    : openSqlite(location);

/** Opens a PostgreSQL URL or an SQLite file, and brings its tables up to date. */
export async function openDatabase(location: string, now: Date): Promise<Database> {
  const engine = await openEngine(location);
  const database = { dialect: engine.dialect, read: engine.read, ...createWriteQueue(engine) };
  try {
    await database.write(trx => migrate(trx, engine.dialect, now));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
