import type { Selection } from '@ecm/core/files';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import type { TrashRow } from '../../db/tables/files';
import { requireSelection } from '../files/selection';
import { countFiles } from '../folders/file-counts';
import { ownBranch } from '../folders/folder-rules';
import { markChanged, type StoredFolder } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';

/** Takes a branch and its files into a trash entry, or with `null` back out of one. */
export async function markBranch(
  trx: Db,
  branch: readonly StoredFolder[],
  { from, to }: { from: string | null; to: string | null },
): Promise<void> {
  const ids = branch.map(folder => folder.id);
  await trx
    .updateTable('folders')
    .set('trashId', to)
    .where(among(trx, 'id', ids))
    .execute();
  await trx
    .updateTable('files')
    .set('trashId', to)
    .where(among(trx, 'folderId', ids))
    .where('trashId', from === null ? 'is' : '=', from)
    .execute();
  await markChanged(trx, 'shape');
}

/** Returns the ids of the new trash entries. */
export async function trashSelection(
  trx: Db,
  actor: Actor,
  selection: Selection,
  now: Date,
): Promise<string[]> {
  const { tree, folders, files } = await requireSelection(trx, actor, selection);
  for (const folder of folders) {
    await markBranch(trx, ownBranch(tree, folder), { from: null, to: folder.id });
  }
  const fileIds = files.map(file => file.id);
  await trx
    .updateTable('files')
    .set(eb => ({ trashId: eb.ref('id') }))
    .where(among(trx, 'id', fileIds))
    .execute();
  await countFiles(trx, files, -1);

  const deletion = { deletedAt: now.toISOString(), deletedBy: actor.userId };
  const entries = [
    ...folders.map(({ id }): TrashRow => ({ id, kind: 'folder', ...deletion })),
    ...fileIds.map((id): TrashRow => ({ id, kind: 'file', ...deletion })),
  ];
  await trx.insertInto('trash').values(entries).execute();
  return entries.map(entry => entry.id);
}
