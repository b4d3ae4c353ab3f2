import { DAY_MS, instantAfter } from '@ecm/core/common';
import { expect, it, vi } from 'vitest';
import { ownedName } from '../../storage/owner';
import { listKeys, ok, startServer, upload, uploaded } from '../../testing/vitest';
import { discardObjects, noteDiscarded } from './discard-objects';
import { sweepLeftovers } from './sweep';

const ofEarlierRun = id => ownedName(id).replace(/\w+$/, 'earlier');
const ofOtherHost = id => `${id}.elsewhere.1.run`;
const startNow = () => startServer({ now: new Date().toISOString() });
const tomorrow = context => ({ ...context, now: () => new Date(instantAfter(new Date(), DAY_MS)) });

async function leaveBehind(storage, id, name) {
  await storage.touch(`tmp/${name(id)}`);
  await storage.touch(`incoming/${name(id)}`);
  await storage.put(`files/${id}`, Buffer.from('never acknowledged'));
}

it("removes a killed process's leftovers at once, and another host's after hours", async () => {
  const { context } = await startNow();
  await leaveBehind(context.storage, 'killed', ofEarlierRun);
  await leaveBehind(context.storage, 'remote', ofOtherHost);

  await sweepLeftovers(context);
  const kept = [
    'files/remote',
    `incoming/${ofOtherHost('remote')}`,
    `tmp/${ofOtherHost('remote')}`,
  ];
  expect(await listKeys(context.storage)).toEqual(kept);

  await sweepLeftovers(tomorrow(context));
  expect(await listKeys(context.storage)).toEqual([]);
});

it('keeps a file whose process was killed between its row and its answer', async () => {
  const { admin, context } = await startNow();
  const { storageKey } = await uploaded(admin, 'inbox', 'bill.txt');
  await context.storage.touch(`incoming/${ofEarlierRun(storageKey.split('/')[1])}`);

  await sweepLeftovers(context);
  expect(await listKeys(context.storage)).toEqual([storageKey]);
});

it('deletes no acknowledged file when it is given a database that does not know it', async () => {
  const { admin, context } = await startNow();
  const { storageKey } = await uploaded(admin, 'inbox', 'bill.txt');
  const fresh = tomorrow({ ...(await startNow()).context, storage: context.storage });

  await sweepLeftovers(fresh);
  await discardObjects(fresh);
  expect(await listKeys(context.storage)).toEqual([storageKey]);
});

it.each([
  ['leaves a running upload alone', context => context, 201, 1],
  ['fails a running upload that it takes for a leftover', tomorrow, 400, 0],
])('%s', async (_, seenBy, status, count) => {
  const { admin, context } = await startNow();
  const { put } = context.storage;
  vi.spyOn(context.storage, 'put').mockImplementation(async (key, bytes) => {
    await put(key, bytes);
    await sweepLeftovers(seenBy(context));
  });

  expect((await upload(admin, 'inbox')).status).toBe(status);
  expect((await ok(admin.get('/folders/inbox/files'))).total).toBe(count);
  expect(await listKeys(context.storage)).toHaveLength(count);
});

it('keeps the bytes when a commit succeeds but is reported as failed', async () => {
  const { admin, context } = await startNow();
  const { write } = context.database;
  vi.spyOn(context.database, 'write').mockImplementationOnce(async work => {
    await write(work);
    throw new Error('Connection terminated unexpectedly');
  });
  const file = { content: 'only copy', key: 'once' };
  expect((await upload(admin, 'inbox', file)).status).toBe(503);

  const { id, storageKey } = await ok(upload(admin, 'inbox', file));
  await sweepLeftovers(tomorrow(context));
  expect(await ok(admin.get(`/files/${id}/content`))).toBe('only copy');
  expect(await listKeys(context.storage)).toEqual([storageKey]);
});

it('deletes the bytes of a purged file later when storage is away now', async () => {
  const { context } = await startNow();
  const { storage, database } = context;
  const keys = ['derived/a/thumbnail.jpg', 'derived/b/thumbnail.jpg', 'files/a', 'files/b'];
  await Promise.all(keys.map(key => storage.put(key, Buffer.from('x'))));
  await database.write(trx => noteDiscarded(trx, [{ id: 'a', storageKey: 'files/a' }]));

  vi.spyOn(storage, 'delete').mockRejectedValueOnce(new Error('away'));
  await discardObjects(context);
  expect(await listKeys(storage)).toEqual(keys);

  await discardObjects(context);
  expect(await listKeys(storage)).toEqual(['derived/b/thumbnail.jpg', 'files/b']);
});
