import type { Role } from '@ecm/core/accounts';
import {
  listsInEffect,
  MAX_FOLDER_DEPTH,
  pathTo,
  placementCheck,
  type Move,
} from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import type { FileRow } from '../../db/tables/files';
import { countFiles } from '../folders/file-counts';
import { freeFolderName, requireParent } from '../folders/folder-rules';
import type { FolderTree, StoredFolder } from '../folders/folder-tree';
import { listColumns, nameColumns, updateFolder } from '../folders/folders.repository';
import { listRoles } from '../roles/roles.repository';
import type { Actor } from '../sessions/actor';
import { requireFolder } from './file-access';
import { fileNameColumns, freeFileName, settleName } from './free-name';
import { requireSelection, type Selected } from './selection';

export interface MovePlan extends Selected {
  roles: Role[];
}

/** At the top level there is nothing to inherit, so a folder keeps the access that it had. */
function withLastingLists(tree: FolderTree, folder: StoredFolder, roles: Role[]): StoredFolder {
  const inEffect = listsInEffect(pathTo(tree, folder.id), roles);
  return {
    ...folder,
    readRoleIds: folder.readRoleIds ?? inEffect.readRoleIds,
    writeRoleIds: folder.writeRoleIds ?? inEffect.writeRoleIds,
  };
}

/** Checks a move. Its folders come back with the lists that they would have in the target. */
export async function planMove(db: Db, actor: Actor, move: Move): Promise<MovePlan> {
  const { targetId } = move;
  const { tree, ...selected } = await requireSelection(db, actor, move);
  const folders = selected.folders.filter(folder => folder.parentId !== targetId);
  const files = selected.files.filter(file => file.folderId !== targetId);

  if (folders.length > 0) {
    requireParent(tree, actor, targetId);
    const fault = placementCheck(
      tree,
      folders.map(folder => folder.id),
    )(targetId);
    if (fault) {
      throw new Problem(fault, fault === 'folder_too_deep' ? { max: MAX_FOLDER_DEPTH } : undefined);
    }
  }
  if (files.length > 0) {
    if (targetId === null) {
      throw new Problem('file_needs_folder');
    }
    requireFolder(tree, actor, targetId, 'upload');
  }
  const roles = await listRoles(db);
  const placed = folders.map(folder =>
    targetId === null ? withLastingLists(tree, folder, roles) : folder,
  );
  return { tree, folders: placed, files, roles };
}

/** Stores a live file under a name in a folder, and returns its row. The caller keeps the counts. */
export async function placeFile(trx: Db, file: FileRow, keepBoth?: boolean): Promise<FileRow> {
  const name = settleName(file.name, await freeFileName(trx, file), keepBoth);
  const change = { folderId: file.folderId, ...fileNameColumns(name), trashId: null };
  await trx.updateTable('files').set(change).where('id', '=', file.id).execute();
  return { ...file, ...change };
}

export async function moveSelection(trx: Db, actor: Actor, move: Move): Promise<void> {
  const { targetId: parentId, keepBoth } = move;
  const { folders, files } = await planMove(trx, actor, move);
  for (const folder of folders) {
    const free = await freeFolderName(trx, { ...folder, parentId });
    const name = settleName(folder.name, free, keepBoth);
    await updateFolder(trx, folder.id, { parentId, ...nameColumns(name), ...listColumns(folder) });
  }
  if (parentId !== null && files.length > 0) {
    const moved = files.map(file => ({ ...file, folderId: parentId }));
    for (const file of moved) {
      await placeFile(trx, file, keepBoth);
    }
    await countFiles(trx, files, -1);
    await countFiles(trx, moved, 1);
  }
}
