import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { PRODUCT_VERSION } from '@ecm/core/common';
import type { Db, Engine } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { dataTables, inSnapshot, pagesOf } from '../db/whole-tables';
import { OperatorError } from '../operator-error';
import type { Storage } from '../storage/storage';
import { SUMMARY, writeArchive, type Entry, type Summary } from './archive';
import {
  describeFault,
  listOriginals,
  readOriginals,
  type Original,
  type Progress,
} from './originals';

const MAX_ROUNDS = 100;

export interface Source {
  engine: Engine;
  storage: Storage;
  /** The folder with the local CA, where there is one. */
  tls: string;
}

interface Job extends Source {
  add(entry: Entry): Promise<void>;
  progress: Progress;
  /** The storage keys that are dealt with, each with its fault if it has one. */
  copied: Map<string, string | undefined>;
}

async function copyIdentity({ tls, add }: Job): Promise<void> {
  for (const name of existsSync(tls) ? await readdir(tls) : []) {
    await add({ name: `tls/${name}`, bytes: await readFile(join(tls, name)) });
  }
}

/** Copies those that the archive lacks. Says false if one was purged before it could be read. */
async function copyOriginals(job: Job, originals: Original[]): Promise<boolean> {
  const { engine, storage, copied } = job;
  const wanted = originals.filter(({ storageKey }) => !copied.has(storageKey));
  let done = originals.length - wanted.length;
  for await (const reading of readOriginals(storage, wanted)) {
    const { original, bytes, fault } = reading;
    const line = fault && (await describeFault(engine.read, reading));
    if (bytes) {
      await job.add({ name: original.storageKey, bytes });
    }
    if (bytes || line) {
      copied.set(original.storageKey, line);
    }
    job.progress('Copying files', ++done, originals.length);
  }
  return wanted.every(({ storageKey }) => copied.has(storageKey));
}

async function copyTables({ engine: { dialect }, add, progress }: Job, db: Db): Promise<void> {
  const tables = await dataTables(db, dialect);
  for (const [index, table] of tables.entries()) {
    let page = 0;
    for await (const rows of pagesOf(db, dialect, table)) {
      await add({
        name: `tables/${table}/${++page}.json.gz`,
        bytes: gzipSync(JSON.stringify(rows)),
      });
    }
    progress('Copying tables', index + 1, tables.length);
  }
}

/** Completes the archive from one snapshot, unless a file of that snapshot is already gone. */
async function finishFrom(job: Job, db: Db): Promise<Summary | undefined> {
  const createdAt = new Date().toISOString();
  const originals = await listOriginals(db);
  if (!(await copyOriginals(job, originals))) {
    return undefined;
  }
  await copyTables(job, db);
  const keys = new Set(originals.map(original => original.storageKey));
  const summary = {
    version: PRODUCT_VERSION,
    createdAt,
    migrations: await appliedMigrations(db),
    fileCount: keys.size,
    purged: [...job.copied.keys()].filter(key => !keys.has(key)),
    faults: [...keys].flatMap(key => job.copied.get(key) ?? []).sort(),
  };
  await job.add({ name: SUMMARY, bytes: Buffer.from(JSON.stringify(summary, null, 2)) });
  return summary;
}

/**
 * Archives the store as it stood at one moment, while it is in use. Originals never change, so most
 * are copied first, and the snapshot stays open only for the newest ones and the rows.
 */
export const backUp = (source: Source, sink: Writable, progress: Progress): Promise<Summary> =>
  writeArchive(sink, async add => {
    const job: Job = { ...source, add, progress, copied: new Map() };
    await copyIdentity(job);
    await copyOriginals(job, await listOriginals(source.engine.read));
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const summary = await inSnapshot(source.engine, db => finishFrom(job, db));
      if (summary) {
        return summary;
      }
    }
    throw new OperatorError(
      'New files are purged faster than they can be copied. Try again later.',
    );
  });
