import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, readFile, rename, rmdir, stat, unlink } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ownedName } from './owner';
import { TEMPORARY_PREFIX, type Storage, type StoredObject } from './storage';

/** Large enough that system calls cost little, and small enough for many transfers at once. */
const BUFFER_BYTES = 512 * 1024;

const KEY_PATTERN = /^(\w[\w.-]*(\/|$))*$/;

const isMissing = (error: unknown): boolean => (error as NodeJS.ErrnoException).code === 'ENOENT';

const unlessMissing = <T>(pending: Promise<T>): Promise<T | undefined> =>
  pending.catch(error => (isMissing(error) ? undefined : Promise.reject(error)));

async function syncFolder(path: string): Promise<void> {
  // Windows cannot flush a folder; NTFS journals the rename itself.
  if (process.platform !== 'win32') {
    const folder = await open(path, 'r');
    await folder.sync().finally(() => folder.close());
  }
}

async function makeFolder(path: string): Promise<void> {
  const first = await mkdir(path, { recursive: true, mode: 0o700 });
  for (let made = path; first && made.length >= first.length; made = dirname(made)) {
    await syncFolder(dirname(made));
  }
}

/** Runs `create`, and once more after making the folder if that was missing. */
const creating = <T>(path: string, create: () => Promise<T>): Promise<T> =>
  create().catch(error =>
    isMissing(error) ? makeFolder(dirname(path)).then(create) : Promise.reject(error),
  );

const createFile = (path: string): ReturnType<typeof open> =>
  creating(path, () => open(path, 'w', 0o600));

async function writeDurably(path: string, source: Readable | Buffer): Promise<void> {
  if (!Buffer.isBuffer(source)) {
    // The source may fail while the file is being opened; the pipeline then reports it.
    source.on('error', () => undefined);
  }
  const file = await createFile(path);
  const sink = file.createWriteStream({ highWaterMark: BUFFER_BYTES, flush: true });
  await pipeline(Buffer.isBuffer(source) ? [source] : source, sink);
}

export async function openDiskStorage(location: string): Promise<Storage> {
  const root = resolve(location);
  await makeFolder(root);

  function pathOf(key: string): string {
    if (!KEY_PATTERN.test(key)) {
      throw new Error(`Not a storage key: ${key}`);
    }
    return join(root, key);
  }

  async function* list(prefix: string): AsyncIterable<StoredObject> {
    const folder = pathOf(prefix);
    for await (const entry of (await unlessMissing(opendir(folder))) ?? []) {
      const key = prefix + entry.name;
      // What other programs leave here, such as .DS_Store or lost+found, is no object.
      if (!KEY_PATTERN.test(key)) {
        continue;
      }
      const facts = await unlessMissing(stat(join(folder, entry.name)));
      if (facts?.isDirectory()) {
        yield* list(`${key}/`);
      } else if (facts) {
        yield { key, size: facts.size, modifiedAt: facts.mtime };
      }
    }
  }

  return {
    async put(key, source) {
      const path = pathOf(key);
      const temporary = pathOf(TEMPORARY_PREFIX + ownedName(randomUUID()));
      try {
        await writeDurably(temporary, source);
        await creating(path, () => rename(temporary, path));
      } catch (error) {
        await unlessMissing(unlink(temporary));
        throw error;
      }
      await syncFolder(dirname(path));
    },
    async touch(key) {
      await (await createFile(pathOf(key))).close();
    },
    async get(key, range) {
      const file = await unlessMissing(open(pathOf(key), 'r'));
      return file?.createReadStream({ ...range, highWaterMark: BUFFER_BYTES });
    },
    read: async key => unlessMissing(readFile(pathOf(key))),
    async delete(key) {
      const path = pathOf(key);
      await unlessMissing(unlink(path));
      // A folder below the first level goes with its last object.
      if (key.split('/').length > 2) {
        await rmdir(dirname(path)).catch(() => undefined);
      }
    },
    list,
  };
}
