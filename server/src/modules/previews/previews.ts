import { buffer } from 'node:stream/consumers';
import {
  documentFormat,
  hasPages,
  TEXT_PREVIEW_BYTES,
  type DocumentFacts,
  type Excerpt,
} from '@ecm/core/documents';
import { found, Problem } from '@ecm/core/problems';
import { excerptOf } from '../../documents/plain-text';
import type { Caller } from '../../http/route';
import { folderPaths, requireFile } from '../files/file-access';
import { faultState } from './fault-state';
import { pagedFormat, pictureOf } from './pictures';

export async function readPicture(
  { context, db, actor }: Caller,
  id: string,
  which: 'thumbnail' | number,
): Promise<Buffer> {
  const file = await requireFile(db, actor, id, 'read');
  return pictureOf(context, context.documents.previews, file, which);
}

/** A file that still waits in the queue is opened at once, so that its pages can be shown. */
export async function readDocument(
  { context, db, actor }: Caller,
  id: string,
): Promise<DocumentFacts> {
  const file = await requireFile(db, actor, id, 'read');
  const path = found((await folderPaths(db, [file.folderId])).get(file.folderId));
  const known = found(
    await db
      .selectFrom('documents')
      .select(['textState', 'pageCount'])
      .where('fileId', '=', id)
      .executeTakeFirst(),
  );
  if (known.textState !== 'waiting' || known.pageCount !== null || !hasPages(file.mimeType)) {
    return { ...known, path };
  }
  const opened = await context.documents.previews
    .run('pageCount', file.storageKey, pagedFormat(file))
    .then(
      pageCount => ({ pageCount }),
      error => ({ textState: faultState(error) }),
    );
  return { ...known, ...opened, path };
}

export async function readExcerpt({ context, db, actor }: Caller, id: string): Promise<Excerpt> {
  const { mimeType, storageKey, sizeBytes } = await requireFile(db, actor, id, 'read');
  if (documentFormat(mimeType) !== 'text') {
    throw new Problem('no_preview');
  }
  const range = { start: 0, end: Math.min(sizeBytes - 1, TEXT_PREVIEW_BYTES) };
  const bytes = await buffer(found(await context.storage.get(storageKey, range)));
  return { text: excerptOf(bytes), truncated: sizeBytes > TEXT_PREVIEW_BYTES };
}
