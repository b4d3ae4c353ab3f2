import { DAY_MS, instantAfter } from '@ecm/core/common';
import { branchOf, TRASH_DAYS } from '@ecm/core/files';
import type { Context } from '../../context';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import { markChanged } from '../folders/folder-tree';
import { discardObjects, noteDiscarded } from '../uploads/discard-objects';
import { deleteEntries, readEntries } from './trash-entries';

/**
 * Deletes entries for good, and a folder takes along what was deleted from it earlier. The bytes
 * go in `discardObjects`, after the commit.
 */
export async function purge(trx: Db, ids: string[]): Promise<void> {
  const { tree, folders } = await readEntries(trx, ids);
  const folderIds = folders.flatMap(root => branchOf(tree, root)).map(folder => folder.id);
  const files = await trx
    .deleteFrom('files')
    .where(eb => eb.or([among(trx, 'id', ids), among(trx, 'folderId', folderIds)]))
    .returning(['id', 'storageKey'])
    .execute();
  if (folderIds.length > 0) {
    await trx
      .deleteFrom('folders')
      .where(among(trx, 'id', folderIds))
      .execute();
    await markChanged(trx, 'shape');
  }
  await deleteEntries(trx, [...folderIds, ...files.map(file => file.id)]);
  await noteDiscarded(trx, files);
}

/** Empties the trash, or with an instant only what has been there since then or longer. */
export async function emptyTrash(trx: Db, since?: string): Promise<void> {
  const all = trx.selectFrom('trash').select('id');
  const entries = await (since ? all.where('deletedAt', '<=', since) : all).execute();
  await purge(
    trx,
    entries.map(entry => entry.id),
  );
}

export async function purgeExpired(context: Context): Promise<void> {
  const limit = instantAfter(context.now(), -TRASH_DAYS * DAY_MS);
  await context.database.write(trx => emptyTrash(trx, limit));
  await discardObjects(context);
}
