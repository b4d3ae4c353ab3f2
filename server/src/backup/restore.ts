import { mkdir, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Engine } from '../db/database';
import { migrate, refuseNewerRelease } from '../db/migrate';
import { allTables, replaceRows, type Row } from '../db/whole-tables';
import { createWriteQueue } from '../db/write-queue';
import { OperatorError } from '../operator-error';
import { readArchive, SUMMARY, type Entry, type Summary } from './archive';
import type { Source } from './backup';
import { FILES_AT_ONCE, type Progress } from './originals';

const MEGABYTE = 2 ** 20;

async function* readReporting(
  file: string,
  stage: string,
  progress: Progress,
): AsyncGenerator<Entry> {
  const total = Math.ceil((await stat(file)).size / MEGABYTE);
  let read = 0;
  for await (const entry of readArchive(file)) {
    yield entry;
    read += entry.bytes.length;
    progress(`${stage} (MB)`, Math.floor(read / MEGABYTE), total);
  }
  progress(`${stage} (MB)`, total, total);
}

/** Reads the whole archive, so that a damaged one is refused before anything is written. */
export async function checkArchive(file: string, progress: Progress): Promise<Summary> {
  let text = '';
  for await (const { name, bytes } of readReporting(file, 'Checking the archive', progress)) {
    text = name === SUMMARY ? bytes.toString() : text;
  }
  const summary = JSON.parse(text) as Summary;
  refuseNewerRelease(summary.migrations, 'backup');
  return summary;
}

async function requireEmpty({ engine, storage }: Source): Promise<void> {
  if ((await allTables(engine.read, engine.dialect)).length > 0) {
    throw new OperatorError('The database is not empty. Restore into a new one.');
  }
  for await (const { key } of storage.list('')) {
    throw new OperatorError(`The storage is not empty: it holds ${key}. Restore into a new one.`);
  }
}

async function* tablePages(
  first: Entry,
  rest: AsyncIterable<Entry>,
): AsyncGenerator<{ table: string; rows: Row[] }> {
  for (const entries of [[first], rest]) {
    for await (const { name, bytes } of entries) {
      const [kind, table = ''] = name.split('/');
      if (kind === 'tables') {
        yield { table, rows: JSON.parse(gunzipSync(bytes).toString()) };
      }
    }
  }
}

/** One transaction builds the tables of the archive's release, fills them and upgrades them. */
const restoreRows = (
  engine: Engine,
  summary: Summary,
  pages: ReturnType<typeof tablePages>,
): Promise<void> =>
  createWriteQueue(engine).write(async trx => {
    await migrate(trx, engine.dialect, new Date(), summary.migrations);
    await replaceRows(trx, engine.dialect, pages);
    await migrate(trx, engine.dialect, new Date());
  });

/** Fills an empty target from a checked archive. The rows come last, so none lacks its file. */
export async function restoreInto(
  target: Source,
  file: string,
  summary: Summary,
  progress: Progress,
): Promise<void> {
  const { engine, storage, tls } = target;
  await requireEmpty(target);
  const purged = new Set(summary.purged);
  const entries = readReporting(file, 'Restoring', progress);
  const stored: string[] = [];
  const waiting: Entry[] = [];
  async function storeWaiting(): Promise<void> {
    stored.push(...waiting.map(entry => entry.name));
    const puts = waiting.splice(0).map(({ name, bytes }) => storage.put(name, bytes));
    await Promise.allSettled(puts);
    await Promise.all(puts);
  }

  try {
    for await (const entry of entries) {
      const { name, bytes } = entry;
      if (name.startsWith('tls/')) {
        const mode = name.endsWith('.crt') ? 0o644 : 0o600;
        await mkdir(tls, { recursive: true });
        await writeFile(join(tls, basename(name)), bytes, { mode, flush: true });
      } else if (name.startsWith('tables/')) {
        await storeWaiting();
        await restoreRows(engine, summary, tablePages(entry, entries));
      } else if (name.startsWith('files/') && !purged.has(name)) {
        if (waiting.push(entry) === FILES_AT_ONCE) {
          await storeWaiting();
        }
      }
    }
  } catch (error) {
    // The target was empty, and is left so for another try. Storage that is away stays as it is.
    await (async () => {
      for (const key of stored) {
        await storage.delete(key);
      }
    })().catch(() => undefined);
    throw error;
  }
}
