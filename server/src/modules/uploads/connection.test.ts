import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { MAX_UPLOAD_BYTES } from '@ecm/core/common';
import { expect, it, vi } from 'vitest';
import { listKeys, ok, startServer, uploadRequest } from '../../testing/vitest';

/** Opens a connection and sends an upload's head, so that a test decides how the body goes. */
async function begin({ app, admin }, file, { folderId = 'inbox', connection = 'keep-alive' } = {}) {
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  const { body, headers } = uploadRequest(file);
  const head = {
    ...headers,
    host: 'localhost',
    connection,
    authorization: `Bearer ${admin.token}`,
    'content-length': body.length,
  };
  const lines = Object.entries(head).map(([name, value]) => `${name}: ${value}\r\n`);
  socket.write(`POST /api/v1/folders/${folderId}/files HTTP/1.1\r\n${lines.join('')}\r\n`);
  return { socket, body };
}

it.each([
  ['keep-alive', 'inbox', MAX_UPLOAD_BYTES + 500_000, 413],
  ['keep-alive', 'inbox', MAX_UPLOAD_BYTES + 9_000_000, 413],
  ['close', 'inbox', MAX_UPLOAD_BYTES + 9_000_000, 413],
  ['close', 'gone', 30_000_000, 404],
])(
  'gets a refusal to a client that reads only after sending (%s, %s, %i bytes)',
  async (connection, folderId, size, status) => {
    const server = await startServer();
    const file = { content: Buffer.alloc(size) };
    const { socket, body } = await begin(server, file, { connection, folderId });
    await new Promise((resolve, reject) =>
      socket.write(body, error => (error ? reject(error) : resolve())),
    );

    const [reply] = await once(socket, 'data');
    socket.destroy();
    expect(String(reply)).toContain(`HTTP/1.1 ${status}`);
    expect(await listKeys(server.context.storage)).toEqual([]);
  },
);

it('refuses a body that is declared too large before it arrives', async () => {
  const { socket } = await begin(await startServer(), { content: Buffer.alloc(60_000_000) });
  const [reply] = await once(socket, 'data');
  socket.destroy();
  expect(String(reply)).toContain('HTTP/1.1 413');
});

it('leaves no row and no bytes of an upload whose client goes away', async () => {
  const server = await startServer();
  const { storage } = server.context;
  const { socket, body } = await begin(server, { content: Buffer.alloc(4_000_000) });
  socket.write(body.subarray(0, 2_000_000));
  await vi.waitFor(async () => expect(await listKeys(storage, 'tmp/')).toHaveLength(1), 20_000);

  socket.destroy();
  await vi.waitFor(async () => expect(await listKeys(storage)).toEqual([]), 20_000);
  expect((await ok(server.admin.get('/folders/inbox/files'))).total).toBe(0);
});

it('takes a body that arrives byte by byte', async () => {
  const file = { name: 'Größe 🍕.txt', content: '\r\n--not the end\r\n' };
  const server = await startServer();
  const { socket, body } = await begin(server, file, { connection: 'close' });
  socket.setNoDelay();
  for (const byte of body) {
    socket.write(Buffer.of(byte));
    await new Promise(resolve => setImmediate(resolve));
  }
  const stored = JSON.parse((await text(socket)).split('\r\n\r\n')[1]);
  expect(stored.name).toBe(file.name);
  expect(await ok(server.admin.get(`/files/${stored.id}/content`))).toBe(file.content);
});
