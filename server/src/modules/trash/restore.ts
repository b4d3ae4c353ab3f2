import { pathTo, type Restored } from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { rightToFile } from '../files/file-access';
import { placeFile } from '../files/move';
import { countFiles } from '../folders/file-counts';
import { freeFolderName, mayChangeBranch, ownBranch } from '../folders/folder-rules';
import type { FolderTree } from '../folders/folder-tree';
import { nameColumns, updateFolder } from '../folders/folders.repository';
import type { Actor } from '../sessions/actor';
import { markBranch } from './move-to-trash';
import { deleteEntries, readEntries } from './trash-entries';

/** Any other place would have other readers, so an entry comes back only where it was. */
function requireWayBack(tree: FolderTree, parentId: string | null, restoring: Set<string>): void {
  const missing = pathTo(tree, parentId).find(
    folder => folder.trashId !== null && !restoring.has(folder.trashId),
  );
  if (missing) {
    throw new Problem('restore_parent_first', { name: missing.name });
  }
}

/** Brings entries back with their rights and links, all or none. */
export async function restore(trx: Db, actor: Actor, ids: string[]): Promise<Restored[]> {
  const { tree, folders, files } = await readEntries(trx, ids);
  if (
    folders.some(folder => !mayChangeBranch(tree, actor, folder)) ||
    files.some(file => rightToFile(tree, actor, file) !== 'write')
  ) {
    throw new Problem('forbidden');
  }
  const restoring = new Set(ids);
  const restored: Restored[] = [];
  // Parents first, so that each entry meets the namesakes that come back with them.
  const depth = (id: string): number => pathTo(tree, id).length;
  for (const folder of folders.sort((a, b) => depth(a.id) - depth(b.id))) {
    const { id, parentId } = folder;
    requireWayBack(tree, parentId, restoring);
    const name = await freeFolderName(trx, folder);
    await updateFolder(trx, id, nameColumns(name));
    await markBranch(trx, ownBranch(tree, folder), { from: id, to: null });
    restored.push({ id, kind: 'folder', name, parentId });
  }
  for (const file of files) {
    requireWayBack(tree, file.folderId, restoring);
    const { id, name, folderId } = await placeFile(trx, file, true);
    restored.push({ id, kind: 'file', name, parentId: folderId });
  }
  await countFiles(trx, files, 1);
  await deleteEntries(trx, ids);
  return restored;
}
