import { createHash, randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_UPLOAD_BYTES } from '@ecm/core/common';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ok, openRequest } from '../../../../e2e/support/api';
import { startServer } from '../../../../e2e/support/server';
import { openStorage } from '../../storage/open';
import { listKeys, uploadRequest } from '../../testing/upload';

const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

async function start() {
  const server = await startServer();
  onTestFinished(server.close);
  return server;
}

/** Resolves to the file, or to nothing when the connection breaks. */
function send(server, file) {
  const { body, headers } = uploadRequest(file);
  const authorization = `Bearer ${server.admin.token}`;
  return new Promise((resolve, reject) => {
    openRequest(server, 'POST', '/api/v1/folders/inbox/files', { ...headers, authorization })
      .on('error', () => resolve(undefined))
      .on('response', async reply => {
        const chunks = await reply.toArray().catch(() => undefined);
        const text = chunks && String(Buffer.concat(chunks));
        return reply.statusCode === 201
          ? resolve(text && JSON.parse(text))
          : reject(new Error(text));
      })
      .end(body);
  });
}

async function listInbox({ admin }) {
  const files = [];
  for (let page = 1; ; page++) {
    const { items } = await ok(admin.get(`/folders/inbox/files?page=${page}`));
    if (items.length === 0) {
      return files;
    }
    files.push(...items);
  }
}

it('loses no acknowledged file, doubles none and leaves no partial one over 50 kills', async () => {
  const server = await start();
  const noise = randomBytes(3_000_000);
  const sizes = [200, 40_000, 3_000_000, 700_000, 9000];
  const acknowledged = new Map();
  const unanswered = [];
  let made = 0;
  let broken = 0;

  function nextFile() {
    const key = `upload-${++made}`;
    const content = Buffer.concat([
      Buffer.from(key),
      noise.subarray(0, sizes[made % sizes.length]),
    ]);
    return { key, name: `${key}.bin`, content, size: content.length };
  }
  async function attempt(file) {
    const stored = await send(server, file);
    if (stored) {
      acknowledged.set(stored.id, sha256(file.content));
    } else {
      broken++;
      unanswered.push(file);
    }
    return stored;
  }
  async function uploadUntilKilled() {
    while (await attempt(unanswered.shift() ?? nextFile())) {
      // Each answer is followed by the next upload.
    }
  }

  for (let kill = 0; kill < 50; kill++) {
    const before = acknowledged.size;
    const clients = Promise.all(Array.from({ length: 6 }, uploadUntilKilled));
    await vi.waitUntil(() => acknowledged.size > before, { timeout: 60_000, interval: 2 });
    await sleep((kill * 37) % 60);
    await server.stop('SIGKILL');
    await clients;
    await server.start();
  }
  await Promise.all(unanswered.splice(0).map(attempt));

  const files = await listInbox(server);
  expect(broken).toBeGreaterThanOrEqual(300);
  expect(acknowledged.size).toBe(made);
  expect(files.map(file => file.id).sort()).toEqual([...acknowledged.keys()].sort());
  for (const { id } of files) {
    expect(sha256((await server.admin.get(`/files/${id}/content`)).bytes)).toBe(
      acknowledged.get(id),
    );
  }
  const storage = await openStorage(join(server.data, 'objects'));
  const keys = files.map(file => file.storageKey).sort();
  await vi.waitFor(async () => expect(await listKeys(storage)).toEqual(keys), 30_000);
});

it('needs no more memory for large files than for small ones', async () => {
  const server = await start();
  const peak = async () =>
    1024 * Number(/VmHWM:\s*(\d+)/.exec(await readFile(`/proc/${server.pid()}/status`, 'utf8'))[1]);
  async function transferSix(size) {
    const content = Buffer.alloc(size, randomBytes(4096));
    await Promise.all(
      Array.from({ length: 6 }, async () => {
        const { id } = await send(server, { content });
        expect((await server.admin.get(`/files/${id}/content`)).bytes).toHaveLength(size);
      }),
    );
  }

  // The same bytes in all, so that garbage piles up alike.
  for (let round = 0; round < 10; round++) {
    await transferSix(MAX_UPLOAD_BYTES / 10);
  }
  const afterSmall = await peak();
  await transferSix(MAX_UPLOAD_BYTES);
  expect((await peak()) - afterSmall).toBeLessThan(MAX_UPLOAD_BYTES);
});
