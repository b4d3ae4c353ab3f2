import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db, Dialect } from './database';
import { migrations } from './migrations';

export const appliedMigrations = async (db: Db): Promise<string[]> =>
  (await db.selectFrom('migrations').select('name').execute()).map(row => row.name);

export function refuseNewerRelease(applied: string[], what = 'data store'): void {
  if (applied.some(name => !Object.hasOwn(migrations, name))) {
    throw new OperatorError(
      `This ${what} was written by a newer release of ECM. Install that release to open it.`,
    );
  }
}

/** Applies the missing migrations. It runs in one write, so two processes can start together. */
export async function migrate(
  trx: Db,
  dialect: Dialect,
  now: Date,
  wanted = Object.keys(migrations),
): Promise<void> {
  const text = sql.raw(dialect === 'postgres' ? 'text collate "C"' : 'text');
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', text, column => column.primaryKey())
    .execute();
  const applied = await appliedMigrations(trx);
  refuseNewerRelease(applied);
  for (const [name, migration] of Object.entries(migrations)) {
    if (wanted.includes(name) && !applied.includes(name)) {
      await migration(trx, { dialect, text, now });
      await trx.insertInto('migrations').values({ name }).execute();
    }
  }
}
