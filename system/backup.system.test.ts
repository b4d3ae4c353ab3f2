import { randomBytes, randomUUID } from 'node:crypto';
import { readdir, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connect, ok } from '../e2e/support/api';
import { runProgram } from '../e2e/support/program';
import { startServer } from '../e2e/support/server';
import { fillSampleStore, readSampleStore, SAMPLE_STORE } from '../server/src/testing/sample-store';
import { testFolder, testPostgres } from '../server/src/testing/stores';

const BACK_ENDS = {
  'SQLite and disk': async () => [],
  async 'PostgreSQL and S3'() {
    const bucket = new URL(process.env.ECM_TEST_S3!);
    bucket.pathname = randomUUID();
    return ['--database', await testPostgres(), '--storage', bucket.href];
  },
};

async function newStore(backEnd = 'SQLite and disk') {
  const data = await testFolder();
  const args = await BACK_ENDS[backEnd]();
  return {
    data,
    run: (...command: string[]) => runProgram([...command, '--data', data, ...args]),
    async serve() {
      const server = await startServer({ data, args });
      onTestFinished(server.close);
      return server;
    },
  };
}

const archivePath = async () => join(await testFolder(), 'ecm.tar');

/** Uploads without pause, and purges every other file. */
function keepWriting(admin) {
  const kept = new Map<string, Buffer>();
  let isStopped = false;
  async function write() {
    for (let turn = 0; !isStopped; turn++) {
      const bytes = Buffer.concat([Buffer.alloc(8), randomBytes(50_000)]);
      const { id } = await ok(admin.upload('inbox', `${randomUUID()}.bin`, bytes));
      if (turn % 2 === 0) {
        kept.set(id, bytes);
      } else {
        await ok(admin.delete(`/files/${id}`));
        await ok(admin.delete(`/trash/${id}`));
      }
    }
  }
  const writers = Promise.all([write(), write(), write()]);
  return { kept, stop: () => ((isStopped = true), writers) };
}

it.each([
  ['SQLite and disk', 'SQLite and disk'],
  ['SQLite and disk', 'PostgreSQL and S3'],
  ['PostgreSQL and S3', 'PostgreSQL and S3'],
  ['PostgreSQL and S3', 'SQLite and disk'],
])('a backup of %s, taken during writes, restores into %s', async (from, to) => {
  const [source, target, archive] = [await newStore(from), await newStore(to), await archivePath()];
  const old = await source.serve();
  const patience = { timeout: 120_000, interval: 200 };
  await fillSampleStore(old.admin);
  await vi.waitFor(
    async () => expect(await readSampleStore(old.admin)).toEqual(SAMPLE_STORE),
    patience,
  );
  const { kept, stop } = keepWriting(old.admin);
  await vi.waitUntil(() => kept.size >= 20, patience);

  const acknowledged = new Map(kept);
  const backup = await source.run('backup', archive);
  expect(kept.size).toBeGreaterThan(acknowledged.size);
  await stop();

  expect(backup).toMatchObject({
    code: 0,
    stderr: expect.stringMatching(/Copying files: (\d+) of \1/),
  });
  expect(await target.run('restore', archive)).toMatchObject({ code: 0 });
  expect(await target.run('verify')).toMatchObject({ code: 0 });
  // A device keeps the CA that it trusts, and its session.
  const device = connect({ url: (await target.serve()).url, ca: old.ca }, old.admin);
  expect((await ok(device.get('/store'))).id).toBe((await ok(old.admin.get('/store'))).id);
  expect(await readSampleStore(device)).toEqual(SAMPLE_STORE);
  for (const [id, bytes] of acknowledged) {
    expect((await device.get(`/files/${id}/content`)).bytes.equals(bytes)).toBe(true);
  }
  const folder = await ok(device.get('/folders/inbox'));
  expect(folder.fileCount).toBe((await ok(device.get('/folders/inbox/files'))).total);
  await ok(device.upload('inbox', 'new.txt', 'After the restore'));
});

it('keeps an archive private, and never writes over one or leaves half of one', async () => {
  const [store, archive] = [await newStore(), await archivePath()];
  await store.serve();
  await store.run('backup', archive);
  const first = await readFile(archive);

  expect((await stat(archive)).mode & 0o777).toBe(0o600);
  expect(await store.run('backup', archive)).toMatchObject({
    code: 1,
    stderr: `${archive} exists already. Choose another name.\n`,
  });
  expect((await readFile(archive)).equals(first)).toBe(true);
  expect(await store.run('backup', join(archive, '../absent/ecm.tar'))).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^ecm backup failed: ENOENT.*\n$/),
  });
  expect(await readdir(join(archive, '..'))).toEqual(['ecm.tar']);
});

it('refuses a target in use, and a missing, foreign or damaged archive', async () => {
  const [store, empty, archive] = [await newStore(), await newStore(), await archivePath()];
  const refusal = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });
  await store.serve();

  expect(await empty.run('restore', archive)).toMatchObject(refusal('no such file'));
  expect(await empty.run('restore', join(store.data, 'ecm.db'))).toMatchObject(
    refusal('not a backup'),
  );
  await store.run('backup', archive);
  expect(await store.run('restore', archive)).toMatchObject(refusal('is not empty'));
  await truncate(archive, (await stat(archive)).size - 3000);
  expect(await empty.run('restore', archive)).toMatchObject(refusal('damaged or incomplete'));
  expect(await readdir(empty.data)).toEqual([]);
});

it('ends verify and backup with 1, naming the file, when one has rotted', async () => {
  const store = await newStore();
  const file = await ok((await store.serve()).admin.upload('inbox', 'Lease.txt', 'Rent: 900'));
  await writeFile(join(store.data, 'objects', file.storageKey), 'Rent: 990');

  for (const command of [['verify'], ['backup', await archivePath()]]) {
    expect(await store.run(...command)).toMatchObject({
      code: 1,
      stdout: expect.stringContaining(`Inbox/Lease.txt: ${file.storageKey} does not match`),
    });
  }
});
