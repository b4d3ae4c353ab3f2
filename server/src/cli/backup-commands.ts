import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync, rmSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { backUp } from '../backup/backup';
import { checkArchive, restoreInto } from '../backup/restore';
import { verifyStore } from '../backup/verify';
import { OperatorError } from '../operator-error';
import { openStorage } from '../storage/open';
import type { Storage } from '../storage/storage';
import { withEngine, withExistingStore } from './existing-store';
import { showProgress } from './progress';
import { prepareFolder, storePlaces, type StoreOptions, type StorePlaces } from './store-options';

const files = (count: number): string => `${count} ${count === 1 ? 'file' : 'files'}`;

function reportFaults(heading: string, faults: string[]): void {
  if (faults.length > 0) {
    console.log([heading, ...faults].join('\n  '));
    process.exitCode = 1;
  }
}

/** Opening would create a missing folder, and every file would then count as lost. */
async function existingStorage({ storage }: StorePlaces): Promise<Storage> {
  if (!storage.startsWith('s3://') && !existsSync(storage)) {
    throw new OperatorError(
      `There is no folder ${storage}. Give the --storage that the server uses.`,
    );
  }
  return openStorage(storage);
}

export async function backup(file: string, options: StoreOptions): Promise<void> {
  if (existsSync(file)) {
    throw new OperatorError(`${file} exists already. Choose another name.`);
  }
  const places = storePlaces(options);
  // The archive gets its name only once it is whole.
  const draft = `${file}.${randomUUID()}.part`;
  process.on('exit', () => rmSync(draft, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => process.exit(1));
  }
  const { fileCount, faults } = await withExistingStore(places, async engine => {
    const source = { engine, storage: await existingStorage(places), tls: places.tls };
    const sink = createWriteStream(draft, { mode: 0o600, flush: true, highWaterMark: 2 ** 20 });
    return backUp(source, sink, showProgress());
  });
  await rename(draft, file);
  console.log(`Backed up the store and ${files(fileCount)} to ${file}`);
  reportFaults('These files are damaged in the store, and so in the backup:', faults);
}

/** What a mount point or a home folder holds from the start does not count. */
const contentsOf = async (folder: string): Promise<string[]> =>
  (existsSync(folder) ? await readdir(folder) : []).filter(
    name => !/^(\.|lost\+found$)/.test(name),
  );

export async function restore(file: string, options: StoreOptions): Promise<void> {
  const places = storePlaces(options);
  const { folder, tls } = places;
  if ((await contentsOf(folder)).length > 0) {
    throw new OperatorError(`${folder} is not empty. Restore into a new folder with --data.`);
  }
  const progress = showProgress();
  const summary = await checkArchive(file, progress);
  await prepareFolder(folder);
  try {
    await withEngine(places, async engine => {
      const storage = await openStorage(places.storage);
      await restoreInto({ engine, storage, tls }, file, summary, progress);
    });
  } catch (error) {
    const ours = [tls, places.database, places.storage].filter(path => path.startsWith(folder));
    await Promise.all(ours.map(path => rm(path, { recursive: true, force: true })));
    throw error;
  }
  console.log(`Restored the store of ${summary.createdAt} and ${files(summary.fileCount)}.`);
  reportFaults('These files were damaged before the backup was made:', summary.faults);
}

export async function verify(options: StoreOptions): Promise<void> {
  const places = storePlaces(options);
  const { fileCount, faults } = await withExistingStore(places, async engine =>
    verifyStore(engine, await existingStorage(places), showProgress()),
  );
  console.log(`Checked ${files(fileCount)}${faults.length > 0 ? '.' : ': nothing is wrong.'}`);
  reportFaults('Found:', faults);
}
