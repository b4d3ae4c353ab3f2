import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Db } from '../db/database';
import type { Storage } from '../storage/storage';

/** Files are at most some tens of megabytes, so a few fit in memory, and hide S3's latency. */
export const FILES_AT_ONCE = 4;

export interface Original {
  id: string;
  storageKey: string;
  sha256: string;
  sizeBytes: number;
}

export interface Reading {
  original: Original;
  bytes?: Buffer;
  fault?: string;
}

/** Reports how far one stage of a long task has come. */
export type Progress = (stage: string, done: number, total: number) => void;

/** Those in the trash too. */
export const listOriginals = (db: Db): Promise<Original[]> =>
  db.selectFrom('files').select(['id', 'storageKey', 'sha256', 'sizeBytes']).execute();

async function readOriginal(storage: Storage, original: Original): Promise<Reading> {
  const bytes = await storage.read(original.storageKey);
  if (!bytes) {
    return { original, fault: 'is missing' };
  }
  if (bytes.length !== original.sizeBytes) {
    return {
      original,
      bytes,
      fault: `has ${bytes.length} bytes in place of ${original.sizeBytes}`,
    };
  }
  const isIntact = createHash('sha256').update(bytes).digest('hex') === original.sha256;
  return { original, bytes, fault: isIntact ? undefined : 'does not match its SHA-256' };
}

export const readOriginals = (storage: Storage, originals: Original[]): AsyncIterable<Reading> =>
  Readable.from(originals).map(original => readOriginal(storage, original), {
    concurrency: FILES_AT_ONCE,
  });

/** A line that names the file by its path, or nothing if it has been purged in the meantime. */
export async function describeFault(db: Db, reading: Reading): Promise<string | undefined> {
  const { id, storageKey } = reading.original;
  const file = await db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
  if (!file) {
    return undefined;
  }
  const path = [file.name];
  for (let folderId: string | null = file.folderId; folderId;) {
    const folder: { name: string; parentId: string | null } | undefined = await db
      .selectFrom('folders')
      .select(['name', 'parentId'])
      .where('id', '=', folderId)
      .executeTakeFirst();
    path.unshift(folder?.name ?? '');
    folderId = folder?.parentId ?? null;
  }
  return `${path.join('/')}${file.trashId ? ' (in the trash)' : ''}: ${storageKey} ${reading.fault}`;
}
