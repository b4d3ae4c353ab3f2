import { randomUUID } from 'node:crypto';
import {
  buildTree,
  childrenOf,
  rightBelow,
  type FolderRight,
  type RightsHolder,
  type RoleLists,
  type Tree,
} from '@ecm/core/files';
import { found } from '@ecm/core/problems';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { FolderRow, TreeVersionRow } from '../../db/tables/files';

export type StoredFolder = Pick<FolderRow, 'id' | 'parentId' | 'name' | 'trashId'> & RoleLists;

/** Every folder, those in the trash too, with siblings in natural order. Shared, so read-only. */
export interface FolderTree extends Tree<StoredFolder> {
  rightsOf(role: RightsHolder): (folderId: string) => FolderRight;
}

const trees = new LRUCache<string, FolderTree>({ max: 4 });

const selectVersion = prepared(db => db.selectFrom('treeVersion').selectAll());

/** The version comes in the same statement, so it is the one that these rows belong to. */
const selectFolders = prepared(db =>
  db
    .selectFrom(['folders', 'treeVersion'])
    .select(['id', 'parentId', 'name', 'readRoleIds', 'writeRoleIds', 'trashId', 'shape'])
    .orderBy('sortKey')
    .orderBy('id'),
);

const parseList = (json: string | null): string[] | null =>
  json === null ? null : (JSON.parse(json) as string[]);

function deriveRights(tree: Tree<StoredFolder>, role: RightsHolder): Map<string, FolderRight> {
  const rights = new Map<string, FolderRight>();
  const descend = (parentId: string | null, parent?: FolderRight): void => {
    for (const folder of childrenOf(tree, parentId)) {
      const right = rightBelow(parent, folder, role);
      rights.set(folder.id, right);
      descend(folder.id, right);
    }
  };
  descend(null);
  return rights;
}

function withRights(tree: Tree<StoredFolder>): FolderTree {
  const byRole = new Map<string, Map<string, FolderRight>>();
  return {
    ...tree,
    rightsOf(role) {
      const key = role.isAdmin ? '' : role.id;
      const rights = byRole.get(key) ?? deriveRights(tree, role);
      byRole.set(key, rights);
      return folderId => rights.get(folderId) ?? 'none';
    },
  };
}

export const readTreeVersion = async (db: Db): Promise<TreeVersionRow> =>
  found((await selectVersion(db, {}))[0]);

/** The tree as `db` sees it now. While no folder has changed, this reads one row. */
export async function readTree(db: Db): Promise<FolderTree> {
  const known = trees.get((await readTreeVersion(db)).shape);
  if (known) {
    return known;
  }
  const rows = await selectFolders(db, {});
  const folders = rows.map(({ id, parentId, name, trashId, readRoleIds, writeRoleIds }) => ({
    id,
    parentId,
    name,
    trashId,
    readRoleIds: parseList(readRoleIds),
    writeRoleIds: parseList(writeRoleIds),
  }));
  const tree = withRights(buildTree(folders));
  trees.set(found(rows[0]).shape, tree);
  return tree;
}

/** Has to follow every write to `folders`, before the tree is read again. */
export async function markChanged(trx: Db, what: keyof TreeVersionRow): Promise<void> {
  await trx.updateTable('treeVersion').set(what, randomUUID()).execute();
}

export const isLive = (row: { trashId: string | null }): boolean => row.trashId === null;
