import { nameKey, naturalKey, type RoleLists } from '@ecm/core/files';
import type { Db } from '../../db/database';
import type { FolderRow } from '../../db/tables/files';
import { markChanged, type StoredFolder } from './folder-tree';

const storeList = (roleIds: RoleLists['readRoleIds']): string | null =>
  roleIds && JSON.stringify([...new Set(roleIds)]);

export const listColumns = (lists: RoleLists): Pick<FolderRow, keyof RoleLists> => ({
  readRoleIds: storeList(lists.readRoleIds),
  writeRoleIds: storeList(lists.writeRoleIds),
});

export const nameColumns = (name: string): Pick<FolderRow, 'name' | 'nameKey' | 'sortKey'> => ({
  name,
  nameKey: nameKey(name),
  sortKey: naturalKey(name),
});

export async function countFolders(db: Db): Promise<number> {
  const all = db.selectFrom('folders').select(eb => eb.fn.countAll<number>().as('count'));
  return (await all.executeTakeFirstOrThrow()).count;
}

export async function insertFolder(trx: Db, folder: StoredFolder): Promise<void> {
  const row = { ...folder, ...nameColumns(folder.name), ...listColumns(folder), fileCount: 0 };
  await trx.insertInto('folders').values(row).execute();
  await markChanged(trx, 'shape');
}

export async function updateFolder(trx: Db, id: string, change: Partial<FolderRow>): Promise<void> {
  await trx.updateTable('folders').set(change).where('id', '=', id).execute();
  await markChanged(trx, 'shape');
}
