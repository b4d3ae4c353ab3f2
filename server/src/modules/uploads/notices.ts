import { cleanFileName } from '@ecm/core/files';
import type { UploadNotice } from '@ecm/core/uploads';
import type { Db } from '../../db/database';
import type { NewFile } from '../files/add-file';
import { readableFiles } from '../files/file-access';
import type { Actor } from '../sessions/actor';
import { isContentStored } from './uploads.repository';

/** A copy that the actor may not read gives no notice, so its existence stays unknown. */
async function findCopy(db: Db, actor: Actor, sha256: string): Promise<UploadNotice[]> {
  const copy =
    (await isContentStored(db, sha256)) &&
    (await db
      .selectFrom('files')
      .select(['id', 'name', 'folderId'])
      .where('sha256', '=', sha256)
      .where(await readableFiles(db, actor))
      .limit(1)
      .executeTakeFirst());
  return copy
    ? [{ code: 'already_stored', fileId: copy.id, name: copy.name, folderId: copy.folderId }]
    : [];
}

/** What the uploader is told about a file that is about to get its row. */
export async function noticesFor(db: Db, actor: Actor, file: NewFile): Promise<UploadNotice[]> {
  const copies = await findCopy(db, actor, file.sha256);
  return cleanFileName(file.name).shortened ? [{ code: 'name_shortened' }, ...copies] : copies;
}
