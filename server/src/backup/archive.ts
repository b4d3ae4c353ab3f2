import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Readable, Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import { OperatorError } from '../operator-error';

/*
 * A backup is a plain tar file: the format's name, `tls/*`, the originals as `files/*`, the rows as
 * `tables/<table>/<page>.json.gz`, `summary.json`, and last a SHA-256 over all of that.
 */
const FIRST = 'ecm-backup-1';
const LAST = 'sha256';
export const SUMMARY = 'summary.json';

export interface Entry {
  name: string;
  bytes: Buffer;
}

export interface Summary {
  version: string;
  createdAt: string;
  migrations: string[];
  fileCount: number;
  /** Originals that the archive holds, but that were purged before its rows were read. */
  purged: string[];
  /** One line for each file that was already missing or damaged in the store. */
  faults: string[];
}

const digestEntry = (hash: Hash, { name, bytes }: Entry): Hash =>
  hash.update(`${name}\0${bytes.length}\0`).update(bytes);

/** Writes the entries that `fill` adds, between the format's name and the checksum. */
export async function writeArchive<T>(
  sink: Writable,
  fill: (add: (entry: Entry) => Promise<void>) => Promise<T>,
): Promise<T> {
  const pack = tar.pack();
  const hash = createHash('sha256');
  const add = (entry: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      digestEntry(hash, entry);
      const header = { name: entry.name, mode: 0o600 };
      // A failure reaches the callback too; unheard, its event would end the process.
      pack
        .entry(header, entry.bytes, error => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  const written = pipeline(pack as unknown as Readable, sink);
  const filled = (async () => {
    await add({ name: FIRST, bytes: Buffer.from('Restore this archive with "ecm restore".\n') });
    const result = await fill(add);
    await add({ name: LAST, bytes: Buffer.from(hash.copy().digest('hex')) });
    pack.finalize();
    return result;
  })();
  filled.catch(error => pack.destroy(error));
  const [, result] = await Promise.all([
    written,
    filled.catch(error => written.then(() => Promise.reject(error))),
  ]);
  return result;
}

/** Yields the entries, and fails at the end unless all of them are as they were written. */
export async function* readArchive(file: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  const hash = createHash('sha256');
  let isOurs = false;
  let isWhole = false;
  pipeline(
    createReadStream(file, { highWaterMark: 2 ** 20 }),
    extract as unknown as Writable,
  ).catch(() => undefined);
  try {
    for await (const stream of extract) {
      const { name } = stream.header;
      isOurs ||= name === FIRST;
      if (!isOurs) {
        break;
      }
      const entry = { name, bytes: await buffer(stream) };
      isWhole = name === LAST && entry.bytes.toString() === hash.copy().digest('hex');
      digestEntry(hash, entry);
      yield entry;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) {
      throw error;
    }
    isWhole = false;
  }
  if (!isWhole) {
    throw new OperatorError(
      isOurs
        ? `${file} is damaged or incomplete. Nothing was restored.`
        : `${file} is not a backup that this release of ECM can read.`,
    );
  }
}
