import { INBOX_ID, pathTo, type Selection, type SelectionSize } from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import type { FileRow } from '../../db/tables/files';
import { mayChangeBranch, ownBranch } from '../folders/folder-rules';
import { readTree, type FolderTree, type StoredFolder } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';
import { requireFiles, requireFolder } from './file-access';

export interface Selected {
  tree: FolderTree;
  folders: StoredFolder[];
  files: FileRow[];
}

/**
 * Refuses unless the actor may change all of a selection, down to the last subfolder. Whatever
 * lies inside a selected folder goes with that folder, and is left out.
 */
export async function requireSelection(
  db: Db,
  actor: Actor,
  { folderIds, fileIds }: Selection,
): Promise<Selected> {
  const tree = await readTree(db);
  const chosen = new Set(folderIds);
  const isOutside = (parentId: string | null): boolean =>
    !pathTo(tree, parentId).some(folder => chosen.has(folder.id));

  const folders = folderIds
    .map(id => requireFolder(tree, actor, id, 'write'))
    .filter(folder => isOutside(folder.parentId));
  if (chosen.has(INBOX_ID)) {
    throw new Problem('inbox_fixed');
  }
  const blocked = folders.find(folder => !mayChangeBranch(tree, actor, folder));
  if (blocked) {
    throw new Problem('branch_protected', { name: blocked.name });
  }
  const files = await requireFiles(db, actor, fileIds, 'write');
  return { tree, folders, files: files.filter(file => isOutside(file.folderId)) };
}

/** The number and bytes of the files in some folders that are live, or in one trash entry. */
export function sumFiles(
  db: Db,
  folders: readonly StoredFolder[],
  trashId: string | null,
): Promise<Omit<SelectionSize, 'folderCount'>> {
  const ids = folders.map(folder => folder.id);
  return db
    .selectFrom('files')
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('fileCount'),
      fn.coalesce(fn.sum<number>('sizeBytes'), lit(0)).as('sizeBytes'),
    ])
    .where(among(db, 'folderId', ids))
    .where('trashId', trashId === null ? 'is' : '=', trashId)
    .executeTakeFirstOrThrow();
}

/** What deleting a selection would take, or the refusal that it would meet. */
export async function measureSelection(
  db: Db,
  actor: Actor,
  selection: Selection,
): Promise<SelectionSize> {
  const { tree, folders, files } = await requireSelection(db, actor, selection);
  const branches = folders.flatMap(folder => ownBranch(tree, folder));
  const inside = await sumFiles(db, branches, null);
  return {
    folderCount: branches.length,
    fileCount: inside.fileCount + files.length,
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, inside.sizeBytes),
  };
}
