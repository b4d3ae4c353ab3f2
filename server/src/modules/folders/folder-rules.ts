import { branchOf, mayUseTopLevel, nameKey, numberedFolderName } from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { requireFolder } from '../files/file-access';
import { freeName } from '../files/free-name';
import type { Actor } from '../sessions/actor';
import type { FolderTree, StoredFolder } from './folder-tree';

/** Refuses a place where the actor may not put a folder. `null` is the top level. */
export function requireParent(tree: FolderTree, actor: Actor, parentId: string | null): void {
  if (parentId !== null) {
    requireFolder(tree, actor, parentId, 'write');
  } else if (!mayUseTopLevel(actor.role)) {
    throw new Problem('top_level_forbidden');
  }
}

/** What moves, is deleted or comes back with a folder: not what was deleted on its own before. */
export const ownBranch = (tree: FolderTree, root: StoredFolder): StoredFolder[] =>
  branchOf(tree, root, folder => folder.trashId === root.trashId);

export function mayChangeBranch(tree: FolderTree, actor: Actor, root: StoredFolder): boolean {
  const rightIn = tree.rightsOf(actor.role);
  return ownBranch(tree, root).every(folder => rightIn(folder.id) === 'write');
}

/** A name that no live sibling has. */
export const freeFolderName = (
  db: Db,
  { id, parentId, name }: Pick<StoredFolder, 'id' | 'parentId' | 'name'>,
): Promise<string> =>
  freeName(name, numberedFolderName, async candidate => {
    const namesake = await db
      .selectFrom('folders')
      .select('id')
      .where('parentId', parentId === null ? 'is' : '=', parentId)
      .where('nameKey', '=', nameKey(candidate))
      .where('trashId', 'is', null)
      .where('id', '!=', id)
      .executeTakeFirst();
    return namesake !== undefined;
  });
