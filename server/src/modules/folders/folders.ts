import { randomUUID } from 'node:crypto';
import {
  INBOX_ID,
  MAX_FOLDER_DEPTH,
  MAX_FOLDERS,
  pathTo,
  startingLists,
  type Folder,
  type FolderChange,
  type NewFolder,
  type RoleLists,
} from '@ecm/core/files';
import { found, Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { requireFolder } from '../files/file-access';
import { settleName } from '../files/free-name';
import { moveSelection } from '../files/move';
import { requireRole } from '../roles/roles.repository';
import type { Actor } from '../sessions/actor';
import { freeFolderName, requireParent } from './folder-rules';
import { readLineage, readTree } from './folder-tree';
import {
  countFolders,
  insertFolder,
  listColumns,
  nameColumns,
  updateFolder,
} from './folders.repository';
import { describeFolder } from './list-folders';

async function checkLists(trx: Db, actor: Actor, lists: Partial<RoleLists>): Promise<void> {
  if (!actor.role.isAdmin) {
    throw new Problem('rights_admin_only');
  }
  for (const field of ['readRoleIds', 'writeRoleIds'] as const) {
    for (const roleId of lists[field] ?? []) {
      await requireRole(trx, roleId, field);
    }
  }
}

export async function createFolder(trx: Db, actor: Actor, input: NewFolder): Promise<Folder> {
  const { name, parentId = null } = input;
  const tree = await readLineage(trx, parentId);
  requireParent(tree, actor, parentId);
  if (input.readRoleIds || input.writeRoleIds) {
    await checkLists(trx, actor, input);
  }
  if ((await countFolders(trx)) >= MAX_FOLDERS) {
    throw new Problem('folder_limit', { max: MAX_FOLDERS });
  }
  if (pathTo(tree, parentId).length >= MAX_FOLDER_DEPTH) {
    throw new Problem('folder_too_deep', { max: MAX_FOLDER_DEPTH });
  }
  const starting = parentId === null ? startingLists(actor.role) : undefined;
  const id = randomUUID();
  await insertFolder(trx, {
    id,
    parentId,
    name: settleName(name, await freeFolderName(trx, { id, parentId, name })),
    readRoleIds: input.readRoleIds ?? starting?.readRoleIds ?? null,
    writeRoleIds: input.writeRoleIds ?? starting?.writeRoleIds ?? null,
    trashId: null,
  });
  return describeFolder(trx, actor, id);
}

export async function changeFolder(
  trx: Db,
  actor: Actor,
  id: string,
  { name: newName, parentId: newParentId, ...lists }: FolderChange,
): Promise<Folder> {
  const folder = requireFolder(await readTree(trx), actor, id, 'write');
  const name = newName ?? folder.name;
  const parentId = newParentId === undefined ? folder.parentId : newParentId;
  if (name !== folder.name) {
    if (id === INBOX_ID) {
      throw new Problem('inbox_fixed');
    }
    settleName(name, await freeFolderName(trx, { id, parentId, name }));
    await updateFolder(trx, id, nameColumns(name));
  }
  if (parentId !== folder.parentId) {
    await moveSelection(trx, actor, { folderIds: [id], fileIds: [], targetId: parentId });
  }
  if (Object.keys(lists).length > 0) {
    await checkLists(trx, actor, lists);
    const moved = found((await readTree(trx)).byId.get(id));
    await updateFolder(trx, id, listColumns({ ...moved, ...lists }));
  }
  return describeFolder(trx, actor, id);
}
