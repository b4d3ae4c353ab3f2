import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { markChanged } from './folder-tree';

const addToCount = prepared((db, { id, by }: { id: string; by: number }) =>
  db
    .updateTable('folders')
    .set(eb => ({ fileCount: eb('fileCount', '+', by) }))
    .where('id', '=', id),
);

const selectCount = prepared((db, { id }: { id: string }) =>
  db.selectFrom('folders').select('fileCount').where('id', '=', id),
);

export const readFileCount = async (db: Db, id: string): Promise<number> =>
  (await selectCount(db, { id }))[0]?.fileCount ?? 0;

/** Counts files into (1) or out of (-1) their folders. */
export async function countFiles(
  trx: Db,
  files: ReadonlyArray<{ folderId: string }>,
  step: 1 | -1,
): Promise<void> {
  const changes = new Map<string, number>();
  for (const { folderId } of files) {
    changes.set(folderId, (changes.get(folderId) ?? 0) + step);
  }
  for (const [id, by] of changes) {
    await addToCount(trx, { id, by });
  }
  await markChanged(trx, 'counts');
}
