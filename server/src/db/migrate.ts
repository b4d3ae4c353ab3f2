import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Database } from './database';
import { migrations } from './migrations';

/** Applies the missing migrations in one write, so two processes can start at the same time. */
export function migrate(database: Database, now: Date): Promise<void> {
  const { dialect } = database;
  const text = sql.raw(dialect === 'postgres' ? 'text collate "C"' : 'text');

  return database.write(async trx => {
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', text, column => column.primaryKey())
      .execute();
    const rows = await trx.selectFrom('migrations').select('name').execute();
    const applied = rows.map(row => row.name);
    if (applied.some(name => !Object.hasOwn(migrations, name))) {
      throw new OperatorError(
        'This data store was written by a newer release of ECM. Install that release to open it.',
      );
    }
    for (const [name, migration] of Object.entries(migrations)) {
      if (!applied.includes(name)) {
        await migration(trx, { dialect, text, now });
        await trx.insertInto('migrations').values({ name }).execute();
      }
    }
  });
}
