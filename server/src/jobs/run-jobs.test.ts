import { MAX_READING_TRIES } from '@ecm/core/documents';
import { Problem } from '@ecm/core/problems';
import { describe, expect, it, vi } from 'vitest';
import { printedPage } from '../testing/documents/papers';
import { documentOf, namesFound, readAll, search } from '../testing/documents/reading';
import { upload, uploaded } from '../testing/upload';
import { ok, startServer } from '../testing/vitest';
import { LEASE_MS, takeJob } from './jobs.repository';
import { openFile } from './read-file';
import { RETRY_MS, runNextJob, startJobs } from './run-jobs';

async function withNote() {
  const server = await startServer();
  const file = await uploaded(server.admin, 'inbox', 'note.txt', 'quince jelly');
  const state = async () => (await documentOf(server.admin, file)).textState;
  return { ...server, file, state };
}

describe('reading jobs', () => {
  it('gives a job to one taker only', async () => {
    const { context } = await withNote();

    const taken = await Promise.all([1, 2, 3].map(() => takeJob(context, 'open')));
    expect(taken.filter(Boolean)).toHaveLength(1);
  });

  it("takes over a dead process's job when its lease ends, and ignores its late result", async () => {
    const server = await withNote();
    const abandoned = await takeJob(server.context, 'open');
    await readAll(server);
    expect(await server.state()).toBe('waiting');

    server.clock.advance(LEASE_MS);
    await readAll(server);
    await openFile(server.context, abandoned!);
    expect(await server.state()).toBe('read');
    expect((await search(server.admin, 'quince')).items[0].passage).toBe('quince jelly');
  });

  it('gives up on a file after three tries', async () => {
    const server = await withNote();
    const run = vi
      .spyOn(server.context.documents.reading, 'run')
      .mockRejectedValue(new Error('crash'));

    for (let round = 0; round < 6; round++) {
      await readAll(server);
      server.clock.advance(RETRY_MS);
    }
    expect(run).toHaveBeenCalledTimes(MAX_READING_TRIES);
    expect(await server.state()).toBe('failed');
  });

  it('counts no try while the storage is away', async () => {
    const server = await withNote();
    const away = vi
      .spyOn(server.context.storage, 'read')
      .mockRejectedValue(new Problem('unavailable'));
    for (let round = 0; round < 6; round++) {
      await readAll(server);
      server.clock.advance(RETRY_MS);
    }

    away.mockRestore();
    await readAll(server);
    expect(await server.state()).toBe('read');
  });

  it('reads in the background, and hands back its job when the server stops', async () => {
    const server = await withNote();
    const jobs = server.context.database.read.selectFrom('documentJobs').selectAll();
    const stop = startJobs(server.context);
    await expect.poll(server.state, { timeout: 60_000 }).toBe('read');
    await uploaded(server.admin, 'inbox', 'scan.jpg', await printedPage('Slow to read'));
    await expect
      .poll(() => jobs.execute(), { timeout: 60_000, interval: 10 })
      .toMatchObject([{ stage: 'recognise', tries: 1 }]);

    await stop();
    expect(await jobs.execute()).toMatchObject([{ tries: 0, leaseId: null }]);
  });

  it('recognises a long scan in turns, each page once, while newer text is found first', async () => {
    const server = await startServer();
    const { admin, context } = server;
    const words = ['Amber', 'Birch', 'Cedar', 'Delta', 'Eagle', 'Fjord'];
    const content = await Promise.all(words.map(word => printedPage(`The ${word} delivery`)));
    const scan = await ok(upload(admin, 'inbox', { name: 'stack.pdf', kind: 'scan', content }));
    await runNextJob(context, 'open');
    await runNextJob(context, 'recognise');
    expect(await documentOf(admin, scan)).toMatchObject({ textState: 'waiting', pageCount: 6 });
    expect(await namesFound(admin, 'amber eagle')).toEqual(['stack.pdf']);

    await readAll(server);
    expect((await documentOf(admin, scan)).textState).toBe('read');
    expect((await search(admin, 'amber')).items[0].passage).toBe(
      words.map(word => `The ${word} delivery`).join(' '),
    );
  });
});
