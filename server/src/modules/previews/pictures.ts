import { documentFormat } from '@ecm/core/documents';
import { Problem } from '@ecm/core/problems';
import type { Context } from '../../context';
import type { FileRow } from '../../db/tables/files';
import type { Lane } from '../../documents/lane';
import type { PagedFormat } from '../../documents/protocol';

export function pagedFormat(file: Pick<FileRow, 'mimeType'>): PagedFormat {
  const format = documentFormat(file.mimeType);
  if (format !== 'image' && format !== 'pdf') {
    throw new Problem('no_preview');
  }
  return format;
}

/** A file's thumbnail or one of its pages as a JPEG, drawn and stored the first time. */
export async function pictureOf(
  { database, storage, log }: Context,
  lane: Lane,
  file: Pick<FileRow, 'id' | 'mimeType' | 'storageKey'>,
  which: 'thumbnail' | number,
): Promise<Buffer> {
  const format = pagedFormat(file);
  const key = `derived/${file.id}/${which}.jpg`;
  const stored = await storage.read(key);
  if (stored) {
    return stored;
  }
  const picture = await (which === 'thumbnail'
    ? lane.run('thumbnail', file.storageKey, format)
    : lane.run('page', file.storageKey, format, which));
  // With a full disk, files can still be looked at.
  await storage.put(key, picture).catch(err => log.error({ err, key }));
  // A purge that ran meanwhile has not seen this picture, and one that follows will.
  const row = database.read.selectFrom('files').select('id').where('id', '=', file.id);
  if (!(await row.executeTakeFirst())) {
    await storage.delete(key);
  }
  return picture;
}
