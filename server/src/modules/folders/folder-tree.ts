import { randomUUID } from 'node:crypto';
import {
  buildTree,
  childrenOf,
  MAX_FOLDER_DEPTH,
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

const COLUMNS = ['id', 'parentId', 'name', 'readRoleIds', 'writeRoleIds', 'trashId'] as const;

const selectFolder = prepared((db, { id }: { id: string }) =>
  db.selectFrom('folders').select(COLUMNS).where('id', '=', id),
);

const selectVersion = prepared(db => db.selectFrom('treeVersion').selectAll());

/** The version comes in the same statement, so it is the one that these rows belong to. */
const selectFolders = prepared(db =>
  db
    .selectFrom(['folders', 'treeVersion'])
    .select([...COLUMNS, 'shape'])
    .orderBy('sortKey')
    .orderBy('id'),
);

const parseList = (json: string | null): string[] | null =>
  json === null ? null : (JSON.parse(json) as string[]);

const toStored = (row: Pick<FolderRow, (typeof COLUMNS)[number]>): StoredFolder => ({
  id: row.id,
  parentId: row.parentId,
  name: row.name,
  trashId: row.trashId,
  readRoleIds: parseList(row.readRoleIds),
  writeRoleIds: parseList(row.writeRoleIds),
});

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
  const tree = withRights(buildTree(rows.map(toStored)));
  trees.set(found(rows[0]).shape, tree);
  return tree;
}

/**
 * A tree of one folder and those above it, which is enough to decide its rights. An import that
 * creates folder after folder would otherwise read the whole tree again for each.
 */
export async function readLineage(db: Db, id: string | null): Promise<FolderTree> {
  const folders: StoredFolder[] = [];
  for (let next = id; next !== null && folders.length < MAX_FOLDER_DEPTH;) {
    const folder = toStored(found((await selectFolder(db, { id: next }))[0]));
    folders.push(folder);
    next = folder.parentId;
  }
  return withRights(buildTree(folders));
}

/** Has to follow every write to `folders`, before the tree is read again. */
export async function markChanged(trx: Db, what: keyof TreeVersionRow): Promise<void> {
  await trx.updateTable('treeVersion').set(what, randomUUID()).execute();
}

export const isLive = (row: { trashId: string | null }): boolean => row.trashId === null;
