import { expect, it, onTestFinished, vi } from 'vitest';
import { ok } from '../e2e/support/api';
import { ADMIN } from '../e2e/support/server';
import { namesFound } from '../server/src/testing/documents/reading';
import { layCable } from './support/cable';
import { sharedPlaces, startOn, tally } from './support/cluster';

const PATIENCE = { timeout: 120_000, interval: 200 };

async function startBehindCables() {
  const places = await sharedPlaces();
  const storage = new URL(places.storage);
  const cables = {
    database: await layCable(places.database),
    storage: await layCable(storage.searchParams.get('endpoint')),
  };
  onTestFinished(() => Object.values(cables).forEach(cable => cable.stopped()));
  storage.searchParams.set('endpoint', cables.storage.url);
  const server = await startOn({ database: cables.database.url, storage: storage.href });
  const file = await ok(server.admin.upload('inbox', 'before.txt', 'gutter'));
  return { ...server, cables, file };
}

async function expectRecovery({ admin, file }) {
  await vi.waitFor(() => ok(admin.get(`/files/${file.id}/content`)), PATIENCE);
  await ok(admin.upload('inbox', 'after.txt', 'chimney'));
  await vi.waitFor(
    async () => expect(await namesFound(admin, 'chimney')).toHaveLength(1),
    PATIENCE,
  );
  const { items } = await ok(admin.get('/folders/inbox/files'));
  expect(items.map(item => item.name).sort()).toEqual(['after.txt', 'before.txt']);
}

it.each(['stopped', 'silent'])(
  'answers 503 while the database is %s, and recovers',
  async fault => {
    const server = await startBehindCables();
    const { admin, guest, cables } = server;
    cables.database[fault]();
    const answers = await Promise.all([
      guest.post('/sessions', ADMIN),
      guest.post('/sessions', ADMIN),
      admin.upload('inbox', 'during.txt', 'lost'),
      ...Array.from({ length: 15 }, () => admin.get('/folders')),
      ...Array.from({ length: 15 }, (_, index) => admin.post('/folders', { name: `F${index}` })),
    ]);
    expect(tally(answers)).toEqual({ unavailable: 33 });
    expect(answers[0].status).toBe(503);

    await cables.database.mend();
    await expectRecovery(server);
  },
);

it.each(['stopped', 'silent'])('answers 503 while the storage is %s, and recovers', async fault => {
  const server = await startBehindCables();
  const { admin, cables, file } = server;
  cables.storage[fault]();
  const answers = await Promise.all([
    admin.upload('inbox', 'during.txt', 'lost'),
    admin.get(`/files/${file.id}/content`),
    admin.get(`/files/${file.id}/excerpt`),
    admin.get('/folders/inbox/archive'),
  ]);
  expect(answers.map(answer => answer.status)).toEqual([503, 503, 503, 503]);
  await ok(admin.post('/folders', { name: 'Needs no storage' }));

  await cables.storage.mend();
  await expectRecovery(server);
});
