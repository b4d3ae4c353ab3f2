import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { DiscardedFileRow } from '../../db/tables/uploads';
import type { Storage } from '../../storage/storage';

const ROWS_PER_INSERT = 1000;
const FILES_AT_ONCE = 50;

/** Call it in the transaction that deletes the files' rows, so that a crash forgets no bytes. */
export async function noteDiscarded(trx: Db, files: readonly DiscardedFileRow[]): Promise<void> {
  for (let start = 0; start < files.length; start += ROWS_PER_INSERT) {
    const rows = files
      .slice(start, start + ROWS_PER_INSERT)
      .map(({ id, storageKey }) => ({ id, storageKey }));
    await trx.insertInto('discardedFiles').values(rows).execute();
  }
}

async function deleteObjectsOf(storage: Storage, file: DiscardedFileRow): Promise<void> {
  for await (const { key } of storage.list(`derived/${file.id}/`)) {
    await storage.delete(key);
  }
  await storage.delete(file.storageKey);
}

/**
 * Deletes the originals and derived objects of every noted file. It never fails: what storage
 * refuses now stays noted for the next hourly run.
 */
export async function discardObjects({ database, storage, log }: Context): Promise<void> {
  const next = database.read.selectFrom('discardedFiles').selectAll().limit(FILES_AT_ONCE);
  try {
    for (let files = await next.execute(); files.length > 0; files = await next.execute()) {
      await Promise.all(files.map(file => deleteObjectsOf(storage, file)));
      const ids = files.map(file => file.id);
      await database.write(trx =>
        trx.deleteFrom('discardedFiles').where('id', 'in', ids).execute(),
      );
    }
  } catch (err) {
    log.error({ err }, 'The bytes of purged files could not be deleted yet.');
  }
}
