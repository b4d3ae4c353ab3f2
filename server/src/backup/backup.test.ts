import { readFile, writeFile } from 'node:fs/promises';
import { Writable } from 'node:stream';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { migrations } from '../db/migrations';
import { allTables } from '../db/whole-tables';
import { readAll } from '../testing/documents/reading';
import { fillSampleStore, readSampleStore, SAMPLE_STORE } from '../testing/sample-store';
import {
  administratorOf,
  allRows,
  backedUp,
  emptyPlaces,
  openPlaces,
  quietly,
  restored,
} from '../testing/stores';
import {
  addRecordSet,
  listKeys,
  madeFolder,
  namesAt,
  ok,
  startServer,
  uploaded,
} from '../testing/vitest';
import { backUp } from './backup';
import { checkArchive, restoreInto } from './restore';
import { verifyStore } from './verify';

async function start() {
  const server = await startServer();
  return { ...server, source: await openPlaces(server.places) };
}

async function purge(admin, file) {
  await ok(admin.delete(`/files/${file.id}`));
  await ok(admin.delete(`/trash/${file.id}`));
}

describe('a backup', () => {
  it('restores every row, and with them search, filters and the trash', async () => {
    const server = await start();
    await fillSampleStore(server.admin);
    await readAll(server);

    const copy = await restored((await backedUp(server.source)).file);

    expect(await allRows(copy)).toEqual(await allRows(server.source));
    expect(await listKeys(copy.storage)).toEqual(await listKeys(server.source.storage, 'files/'));
    const admin = await administratorOf(copy.places);
    expect(await readSampleStore(admin)).toEqual(SAMPLE_STORE);
    expect(await namesAt(admin, '/trash')).toEqual(['Draft.txt']);
  });

  it('restores tables of many pages, and folders whose parents come later', async () => {
    const { admin, source } = await start();
    const set = await addRecordSet(admin);
    for (let batch = 0; batch < 51; batch++) {
      await Promise.all(
        Array.from({ length: 20 }, (_, n) => set.add({ number: `R-${batch}-${n}` })),
      );
    }
    let parentId;
    for (let depth = 0; depth < 10; depth++) {
      parentId = await madeFolder(admin, `Level ${depth}`, { parentId });
    }

    const copy = await restored((await backedUp(source)).file);

    for (const table of ['items', 'itemKeys', 'folders']) {
      const query = sql`select * from ${sql.id(table)} order by 1, 2, 3`;
      expect((await query.execute(copy.engine.read)).rows).toEqual(
        (await query.execute(source.engine.read)).rows,
      );
    }
    const orphan = copy.engine.read.updateTable('folders').set({ parentId: 'nowhere' });
    await expect(orphan.execute()).rejects.toThrow(/foreign key/i);
  });

  it('stays consistent when files are added and purged under it', async () => {
    const { admin, source } = await start();
    const early = await uploaded(admin, 'inbox', 'early.txt');
    let late;
    // The first is purged once it is in the archive, the second after the snapshot has named it.
    const { read } = source.storage;
    vi.spyOn(source.storage, 'read').mockImplementation(async key => {
      if (key === late?.storageKey) {
        await purge(admin, late);
        await uploaded(admin, 'inbox', 'last.txt');
      }
      const bytes = await read(key);
      if (key === early.storageKey) {
        await purge(admin, early);
        late = await uploaded(admin, 'inbox', 'late.txt');
      }
      return bytes;
    });

    const { file, summary } = await backedUp(source);
    const copy = await restored(file);

    expect(summary.faults).toEqual([]);
    expect((await allRows(copy)).files).toMatchObject([{ name: 'last.txt' }]);
    expect(await listKeys(copy.storage)).toHaveLength(1);
    expect(await verifyStore(copy.engine, copy.storage, quietly)).toEqual({
      fileCount: 1,
      faults: [],
    });
  });

  it('fails with the cause when its disk is full or the storage is away', async () => {
    const { admin, source } = await start();
    await uploaded(admin, 'inbox', 'large.bin', Buffer.alloc(1_000_000, 1));
    const sink = (fault?: Error) => new Writable({ write: (_, __, done) => done(fault) });

    await expect(backUp(source, sink(new Error('ENOSPC')), quietly)).rejects.toThrow('ENOSPC');
    vi.spyOn(source.storage, 'read').mockRejectedValue(new Error('away'));
    await expect(backUp(source, sink(), quietly)).rejects.toThrow('away');
  });
});

it('names missing, cut and altered files by their path, and still backs up the rest', async () => {
  const { admin, source } = await start();
  const folder = await madeFolder(admin, '2026', { parentId: await madeFolder(admin, 'Tax') });
  const [altered, cut, missing] = await Promise.all(
    ['a.txt', 'b.txt', 'c.txt', 'sound.txt'].map(name => uploaded(admin, folder, name)),
  );
  await ok(admin.delete(`/files/${missing.id}`));
  await source.storage.put(altered.storageKey, Buffer.from('A.txt'));
  await source.storage.put(cut.storageKey, Buffer.from('b.'));
  await source.storage.delete(missing.storageKey);
  const faults = [
    `Tax/2026/a.txt: ${altered.storageKey} does not match its SHA-256`,
    `Tax/2026/b.txt: ${cut.storageKey} has 2 bytes in place of 5`,
    `Tax/2026/c.txt (in the trash): ${missing.storageKey} is missing`,
  ];

  const { file, summary } = await backedUp(source);

  expect(summary.faults).toEqual(faults);
  for (const { engine, storage } of [source, await restored(file)]) {
    expect(await verifyStore(engine, storage, quietly)).toEqual({ fileCount: 4, faults });
  }
});

describe('a restore', () => {
  it('refuses an archive that is cut or has a changed byte, wherever that is', async () => {
    const { admin, source } = await start();
    await uploaded(admin, 'inbox', 'bill.txt', 'Pay 100');
    const { file } = await backedUp(source);
    const whole = await readFile(file);
    // Every block of a tar file starts with a name or with content, but for the two that end it.
    for (let at = 0; at < whole.length - 1024; at += 512) {
      for (const damaged of [
        whole.subarray(0, at),
        whole.subarray(0, at + 9),
        whole.with(at, whole[at] ^ 1),
      ]) {
        await writeFile(file, damaged);
        await expect(checkArchive(file, quietly)).rejects.toThrow(/damaged|not a backup/);
      }
    }
  });

  it('refuses a database or a storage that is in use, and changes neither', async () => {
    const { admin, source } = await start();
    const { storageKey } = await uploaded(admin, 'inbox', 'bill.txt');
    const { file, summary } = await backedUp(source);
    const empty = await openPlaces(await emptyPlaces());
    const into = target => restoreInto({ ...empty, ...target }, file, summary, quietly);

    await expect(into({ engine: source.engine })).rejects.toThrow('database is not empty');
    await expect(into({ storage: source.storage })).rejects.toThrow('storage is not empty');
    expect(await listKeys(source.storage)).toEqual([storageKey]);
  });

  it('leaves the target empty when it fails, so that it can be tried again', async () => {
    const { admin, source } = await start();
    await uploaded(admin, 'inbox', 'bill.txt');
    const { file, summary } = await backedUp(source);
    const target = await openPlaces(await emptyPlaces());
    const whole = await readFile(file);
    await writeFile(file, whole.subarray(0, -2048));

    await expect(restoreInto(target, file, summary, quietly)).rejects.toThrow('damaged');

    expect(await listKeys(target.storage)).toEqual([]);
    expect(await allTables(target.engine.read, target.engine.dialect)).toEqual([]);
    await writeFile(file, whole);
    await restoreInto(target, file, summary, quietly);
    expect(await allRows(target)).toEqual(await allRows(source));
  });

  it("runs a later release's migrations over the restored rows", async () => {
    const { file } = await backedUp((await start()).source);
    migrations['9999-later'] = async db =>
      void (await db.updateTable('store').set({ name: 'Later' }).execute());
    onTestFinished(() => void delete migrations['9999-later']);

    const copy = await restored(file);

    expect((await allRows(copy)).store).toMatchObject([
      { name: 'Later', timeZone: 'Europe/Berlin' },
    ]);
  });

  it('refuses the archive of a newer release', async () => {
    const { context, source } = await start();
    await context.database.write(trx =>
      trx.insertInto('migrations').values({ name: '9999-later' }).execute(),
    );

    await expect(checkArchive((await backedUp(source)).file, quietly)).rejects.toThrow(
      'newer release',
    );
  });
});
