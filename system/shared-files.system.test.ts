import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { expect, it, vi } from 'vitest';
import { ok, openRequest } from '../e2e/support/api';
import { typedPdf } from '../server/src/testing/documents/papers';
import { documentOf, search } from '../server/src/testing/documents/reading';
import { uploadRequest } from '../server/src/testing/upload';
import { startCluster } from './support/cluster';

const PATIENCE = { timeout: 200_000, interval: 200 };

function begin(server, file) {
  const { body, headers } = uploadRequest(file);
  const request = openRequest(server, 'POST', '/api/v1/folders/inbox/files', {
    ...headers,
    authorization: `Bearer ${server.admin.token}`,
    'content-length': body.length,
  });
  return { request, body };
}

async function send(server, file) {
  const { request, body } = begin(server, file);
  const [reply] = await once(request.end(body), 'response');
  const answer = JSON.parse(Buffer.concat(await reply.toArray()));
  return { status: reply.statusCode, ...answer };
}

const noise = (key: string, size: number) => ({ key, name: key, content: randomBytes(size) });

it('each job is taken once', async () => {
  const { one, two, race, query } = await startCluster();
  await query(`
    create table leases as select "fileId" from "documentJobs" limit 0;
    create function note_lease() returns trigger language plpgsql as
      'begin insert into leases values (new."fileId"); return new; end';
    create trigger note_lease after update on "documentJobs" for each row
      when (new."leaseId" is not null and new."leaseId" is distinct from old."leaseId")
      execute function note_lease()`);

  const files = await race(40, async (admin, index) =>
    ok(admin.upload('inbox', `${index}.pdf`, await typedPdf([`Quotation for gutter ${index}`]))),
  );
  for (const file of files) {
    await vi.waitUntil(
      async () => (await documentOf(two.admin, file)).textState === 'read',
      PATIENCE,
    );
  }
  const leased = (await query('select * from leases')).map(row => row.fileId);
  expect(leased.sort()).toEqual(files.map(file => file.id).sort());
  expect((await search(one.admin, 'gutter')).total).toBe(40);
});

it('an upload that is sent to both processes under one key is stored once', async () => {
  const { one, servers, command } = await startCluster();
  for (let round = 0; round < 10; round++) {
    const file = noise(`twice-${round}`, 50_000);
    const [first, second] = await Promise.all(servers.map(server => send(server, file)));
    expect([first.status, second.status, second.id]).toEqual([201, 201, first.id]);
  }
  expect((await ok(one.admin.get('/folders/inbox/files'))).total).toBe(10);
  expect((await command('verify')).code).toBe(0);
});

it('a process that is killed mid-upload loses nothing, and the other takes the repeats', async () => {
  const { one, two, command } = await startCluster();
  const stored = new Map();
  let made = 0;
  async function store(server, file) {
    const { status, id } = await send(server, file);
    expect(status).toBe(201);
    stored.set(id, file.content);
  }
  /** Returns the file that got no answer. */
  async function uploadUntilKilled() {
    for (;;) {
      const file = noise(`file-${++made}`, made % 3 === 0 ? 2_000_000 : 20_000);
      const fault = await store(one, file).catch(error => error);
      if (fault) {
        expect(fault.code).toMatch(/^(ECONN|EPIPE)/);
        return file;
      }
    }
  }

  for (let kill = 1; kill <= 5; kill++) {
    const halfSent = noise(`file-${++made}`, 8_000_000);
    const { request, body } = begin(one, halfSent);
    const broken = once(request, 'error');
    await new Promise(written => request.write(body.subarray(0, body.length / 2), written));

    const enough = stored.size + kill;
    const clients = Promise.all(Array.from({ length: 4 }, uploadUntilKilled));
    await vi.waitUntil(() => stored.size >= enough, { ...PATIENCE, interval: 2 });
    await one.stop('SIGKILL');
    await broken;
    await Promise.all([halfSent, ...(await clients)].map(file => store(two, file)));
    await one.start();
  }

  expect([stored.size, (await ok(one.admin.get('/folders/inbox/files'))).total]).toEqual([
    made,
    made,
  ]);
  for (const [id, content] of stored) {
    expect((await one.admin.get(`/files/${id}/content`)).bytes.equals(content)).toBe(true);
  }
  expect((await command('verify')).code).toBe(0);
});
