import { documentFormat } from '@ecm/core/documents';
import type { Db } from '../../db/database';
import type { FileRow } from '../../db/tables/files';

/** Makes a new file findable by name at once, and has its content read in the background. */
export async function queueFile(
  trx: Db,
  file: Pick<FileRow, 'id' | 'foldedName' | 'mimeType' | 'uploadedAt'>,
): Promise<void> {
  const { id: fileId, foldedName: name, uploadedAt: dueAt } = file;
  const readable = documentFormat(file.mimeType) !== 'other';
  await trx.insertInto('fileTexts').values({ fileId, name, folded: '', shown: '' }).execute();
  await trx
    .insertInto('documents')
    .values({ fileId, textState: readable ? 'waiting' : 'unsupported', pageCount: null })
    .execute();
  if (readable) {
    await trx
      .insertInto('documentJobs')
      .values({ fileId, stage: 'open', pages: '[]', outcome: 'read', tries: 0, dueAt })
      .execute();
  }
}
