import type { FileChange, FileItem } from '@ecm/core/files';
import { found } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import type { FileRow } from '../../db/tables/files';
import { countFiles } from '../folders/file-counts';
import type { Actor } from '../sessions/actor';
import { toFileItems } from './add-file';
import { requireFile, requireUploadTarget } from './file-access';
import { placeFile } from './move';

const describe = async (db: Db, actor: Actor, file: FileRow): Promise<FileItem> =>
  found((await toFileItems(db, actor, [file]))[0]);

export const readFile = async (db: Db, actor: Actor, id: string): Promise<FileItem> =>
  describe(db, actor, await requireFile(db, actor, id, 'read'));

/** A new name and folder apply in one step, so only the name in the new folder has to be free. */
export async function changeFile(
  trx: Db,
  actor: Actor,
  id: string,
  change: FileChange,
): Promise<FileItem> {
  const file = await requireFile(trx, actor, id, 'write');
  const changed = { ...file, ...change };
  if (changed.folderId !== file.folderId) {
    await requireUploadTarget(trx, actor, changed.folderId);
    await countFiles(trx, [file], -1);
    await countFiles(trx, [changed], 1);
  }
  return describe(trx, actor, await placeFile(trx, changed));
}
