import { randomUUID } from 'node:crypto';
import { cleanFileName, type FileItem } from '@ecm/core/files';
import { amongJson } from '../../db/among';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { FileRow } from '../../db/tables/files';
import { countFiles } from '../folders/file-counts';
import { readTree } from '../folders/folder-tree';
import { recordIdsByFile } from '../links/record-ids';
import type { Actor } from '../sessions/actor';
import { requireUploadTarget, rightToFile } from './file-access';
import { fileNameColumns, freeFileName } from './free-name';

export type NewFile = Pick<
  FileRow,
  'folderId' | 'name' | 'mimeType' | 'sizeBytes' | 'sha256' | 'storageKey'
> & { id?: string };

/** The columns that `toFileItems` needs. */
export type ListedFile = Omit<FileRow, 'nameKey' | 'sortKey' | 'foldedName' | 'trashId'>;

/** Gives stored bytes their row, under a clean and free name, if the actor may upload there. */
export async function addFile(trx: Db, actor: Actor, file: NewFile, now: Date): Promise<FileRow> {
  const { id = randomUUID(), folderId, mimeType, sizeBytes, sha256, storageKey } = file;
  await requireUploadTarget(trx, actor, folderId);
  const name = await freeFileName(trx, { id, folderId, name: cleanFileName(file.name).name });
  const row: FileRow = {
    id,
    folderId,
    ...fileNameColumns(name),
    mimeType,
    sizeBytes,
    sha256,
    storageKey,
    uploadedBy: actor.userId,
    uploadedAt: now.toISOString(),
    trashId: null,
  };
  await trx.insertInto('files').values(row).execute();
  await countFiles(trx, [row], 1);
  return row;
}

const selectNames = prepared((db, { ids }: { ids: string }) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where(amongJson(db, 'id', ids)),
);

async function uploaderNames(db: Db, rows: readonly ListedFile[]): Promise<Map<string, string>> {
  const ids = JSON.stringify([...new Set(rows.map(row => row.uploadedBy))]);
  return new Map((await selectNames(db, { ids })).map(user => [user.id, user.displayName]));
}

/** Rows that the actor may read, as the API sends them, in the same order. */
export async function toFileItems(
  db: Db,
  actor: Actor,
  rows: readonly ListedFile[],
): Promise<FileItem[]> {
  const tree = await readTree(db);
  const names = await uploaderNames(db, rows);
  const recordIds = await recordIdsByFile(
    db,
    actor,
    rows.map(row => row.id),
  );
  return rows.map(row => ({
    id: row.id,
    folderId: row.folderId,
    name: row.name,
    mimeType: row.mimeType,
    sizeBytes: row.sizeBytes,
    sha256: row.sha256,
    storageKey: row.storageKey,
    uploadedBy: row.uploadedBy,
    uploadedByName: names.get(row.uploadedBy) ?? '',
    uploadedAt: row.uploadedAt,
    recordIds: recordIds.get(row.id) ?? [],
    canWrite: rightToFile(tree, actor, row) === 'write',
  }));
}
