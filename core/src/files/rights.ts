import type { Role } from '../accounts/roles';
import { INBOX_ID } from './schemas';
import { pathTo, type Tree, type TreeNode } from './tree';

/** A list that is `null` inherits. At the top level there is nothing to inherit. */
export interface RoleLists {
  readRoleIds: string[] | null;
  writeRoleIds: string[] | null;
}

export type FolderRight = 'none' | 'read' | 'write';

export type RightsHolder = Pick<Role, 'id' | 'isAdmin'>;

/** A role's right in a folder, given its right in the parent. A top-level folder has no parent. */
export function rightBelow(
  parent: FolderRight | undefined,
  { readRoleIds, writeRoleIds }: RoleLists,
  role: RightsHolder,
): FolderRight {
  if (role.isAdmin) {
    return 'write';
  }
  if (parent === 'none') {
    return 'none';
  }
  if (writeRoleIds?.includes(role.id)) {
    return 'write';
  }
  // An inherited right to write never opens a folder whose own readers leave the role out.
  if (!(readRoleIds ? readRoleIds.includes(role.id) : parent)) {
    return 'none';
  }
  return writeRoleIds === null && parent === 'write' ? 'write' : 'read';
}

/** A role's right at the end of a path that starts at the top level. */
export const rightAlong = (path: readonly RoleLists[], role: RightsHolder): FolderRight =>
  path.reduce<FolderRight | undefined>(
    (parent, folder) => rightBelow(parent, folder, role),
    undefined,
  ) ?? 'none';

export const rightIn = (
  tree: Tree<TreeNode & RoleLists>,
  folderId: string,
  role: RightsHolder,
): FolderRight => rightAlong(pathTo(tree, folderId), role);

export const allows = (right: FolderRight, need: 'read' | 'write'): boolean =>
  right === 'write' || right === need;

/** In the Inbox everyone sees and changes what they uploaded themselves. */
export const fileRight = (
  folderRight: FolderRight,
  file: { folderId: string; uploadedBy: string },
  userId: string,
): FolderRight =>
  file.folderId === INBOX_ID && file.uploadedBy === userId ? 'write' : folderRight;

export const acceptsFiles = (folder: { id: string; canWrite: boolean }): boolean =>
  folder.canWrite || folder.id === INBOX_ID;

export const mayUseTopLevel = (role: Pick<Role, 'isAdmin' | 'managesFiles'>): boolean =>
  role.isAdmin || role.managesFiles;

/** A new top-level folder is open to its creator's role and to administrators. */
export function startingLists(role: RightsHolder): { [K in keyof RoleLists]: string[] } {
  const roleIds = role.isAdmin ? [] : [role.id];
  return { readRoleIds: roleIds, writeRoleIds: roleIds };
}

/** Lists of its own that give the last folder of a path the access that it has there. */
export function listsInEffect(
  path: readonly RoleLists[],
  roles: readonly RightsHolder[],
): { [K in keyof RoleLists]: string[] } {
  const holders = (need: 'read' | 'write'): string[] =>
    roles.filter(role => !role.isAdmin && allows(rightAlong(path, role), need)).map(({ id }) => id);
  return { readRoleIds: holders('read'), writeRoleIds: holders('write') };
}
