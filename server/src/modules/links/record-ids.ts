import { canReadSet } from '@ecm/core/accounts';
import { amongJson } from '../../db/among';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Actor } from '../sessions/actor';

const selectLinks = prepared((db, { ids }: { ids: string }) =>
  db
    .selectFrom('itemFiles')
    .innerJoin('items', 'items.no', 'itemFiles.itemNo')
    .select(['fileId', 'items.id', 'recordSetId'])
    .distinct()
    .where(amongJson(db, 'fileId', ids))
    .where('hidden', '=', 0),
);

/** For each file that has any, the linked entries that the actor may read. */
export async function recordIdsByFile(
  db: Db,
  actor: Actor,
  fileIds: readonly string[],
): Promise<Map<string, string[]>> {
  const byFile = new Map<string, string[]>();
  const rows = await selectLinks(db, { ids: JSON.stringify(fileIds) });
  for (const { fileId, id, recordSetId } of rows) {
    if (canReadSet(actor.role, recordSetId)) {
      const ids = byFile.get(fileId) ?? [];
      ids.push(id);
      byFile.set(fileId, ids);
    }
  }
  return byFile;
}
