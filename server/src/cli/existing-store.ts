import { existsSync } from 'node:fs';
import type { Engine } from '../db/database';
import { appliedMigrations, refuseNewerRelease } from '../db/migrate';
import { isPostgresUrl, openEngine } from '../db/open';
import { allTables } from '../db/whole-tables';
import { OperatorError } from '../operator-error';
import type { StorePlaces } from './store-options';

export async function withEngine<T>(
  places: StorePlaces,
  use: (engine: Engine) => Promise<T>,
): Promise<T> {
  const engine = await openEngine(places.database);
  return use(engine).finally(() => engine.close());
}

/** Opens the database without creating or upgrading it, since an older server may be using it. */
export async function withExistingStore<T>(
  places: StorePlaces,
  use: (engine: Engine) => Promise<T>,
): Promise<T> {
  const isPostgres = isPostgresUrl(places.database);
  const absent = new OperatorError(
    `There is no data store in ${isPostgres ? 'that database' : places.folder}. Give the --data and --database that the server uses.`,
  );
  if (!isPostgres && !existsSync(places.database)) {
    throw absent;
  }
  return withEngine(places, async engine => {
    if (!(await allTables(engine.read, engine.dialect)).includes('migrations')) {
      throw absent;
    }
    refuseNewerRelease(await appliedMigrations(engine.read));
    return use(engine);
  });
}
