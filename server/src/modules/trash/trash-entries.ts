import { Problem } from '@ecm/core/problems';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import type { Selected } from '../files/selection';
import { readTree } from '../folders/folder-tree';

/** The folders and files that these trash entries stand for: 404 unless each is an entry. */
export async function readEntries(db: Db, ids: readonly string[]): Promise<Selected> {
  const tree = await readTree(db);
  const distinct = [...new Set(ids)];
  const folders = distinct
    .flatMap(id => tree.byId.get(id) ?? [])
    .filter(folder => folder.trashId === folder.id);
  const files = await db
    .selectFrom('files')
    .selectAll()
    .where(among(db, 'id', distinct))
    .whereRef('trashId', '=', 'id')
    .orderBy('uploadedAt')
    .execute();
  if (folders.length + files.length < distinct.length) {
    throw new Problem('not_found');
  }
  return { tree, folders, files };
}

export async function deleteEntries(trx: Db, ids: readonly string[]): Promise<void> {
  await trx
    .deleteFrom('trash')
    .where(among(trx, 'id', ids))
    .execute();
}
