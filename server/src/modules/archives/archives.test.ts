import { ARCHIVE_LINK_MS } from '@ecm/core/documents';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { uploaded } from '../../testing/upload';
import { ok, startServer } from '../../testing/vitest';

function unpack({ bytes, headers }) {
  expect(Number(headers['content-length'])).toBe(bytes.length);
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([path, data]) => [path, Buffer.from(data).toString()]));
}

async function withFolders() {
  const server = await startServer();
  const folder = (name: string, more = {}) => ok(server.admin.post('/folders', { name, ...more }));
  const top = await folder('Büro "Süd"', { readRoleIds: ['member'] });
  const link = async (client, selection) =>
    `/archives/${(await ok(client.post('/archives', selection))).code}`;
  return { ...server, member: await server.addUser('member'), folder, top, link };
}

describe('ZIP download', () => {
  it('holds the structure and an index of sums, without what is unreadable or deleted', async () => {
    const { admin, member, folder, top } = await withFolders();
    const year = await folder('2026', { parentId: top.id });
    await folder('Empty', { parentId: year.id });
    const closed = await folder('Pay', { parentId: top.id, readRoleIds: [] });
    const bill = await uploaded(admin, year.id, '請求書 🍕.txt', 'bill');
    await uploaded(admin, closed.id, 'secret.txt');
    await ok(admin.delete(`/files/${(await uploaded(admin, top.id, 'old.txt')).id}`));

    const path = 'Büro "Süd"/2026/請求書 🍕.txt';
    expect(unpack(await member.get(`/folders/${top.id}/archive`))).toEqual({
      'index.csv':
        '\ufeffpath,sizeBytes,sha256,uploadedAt\r\n' +
        `"${path.replaceAll('"', '""')}",4,${bill.sha256},${bill.uploadedAt}\r\n`,
      'Büro "Süd"/': '',
      'Büro "Süd"/2026/': '',
      'Büro "Süd"/2026/Empty/': '',
      [path]: 'bill',
    });
    expect((await member.get(`/folders/${closed.id}/archive`)).status).toBe(403);
  });

  it('keeps namesakes apart, packs nothing twice, and puts no formula in the index', async () => {
    const { admin, guest, folder, top, link } = await withFolders();
    const other = await folder('Other');
    const inner = await folder('Inner', { parentId: other.id });
    const files = [
      await uploaded(admin, top.id, 'a.txt'),
      await uploaded(admin, 'inbox', 'A.txt'),
      await uploaded(admin, top.id, 'index.csv'),
      await uploaded(admin, top.id, 'C: notes'),
      await uploaded(admin, top.id, '=1+1'),
      await uploaded(admin, inner.id, 'b.txt'),
    ];

    const selection = { fileIds: files.map(file => file.id), folderIds: [inner.id, other.id] };
    const entries = unpack(await guest.get(await link(admin, selection)));
    expect(Object.keys(entries).sort()).toEqual([
      '=1+1',
      'A (2).txt',
      'C_ notes',
      'Other/',
      'Other/Inner/',
      'Other/Inner/b.txt',
      'a.txt',
      'index (2).csv',
      'index.csv',
    ]);
    expect(entries['index.csv']).toContain("\r\n'=1+1,");
  });

  it("holds only the caller's own files of the Inbox", async () => {
    const { admin, member } = await withFolders();
    const foreign = await uploaded(admin, 'inbox', 'theirs.txt');
    await uploaded(member, 'inbox', 'mine.txt');

    const paths = Object.keys(unpack(await member.get('/folders/inbox/archive')));
    expect(paths).toEqual(['index.csv', 'Inbox/', 'Inbox/mine.txt']);
    expect((await member.post('/archives', { fileIds: [foreign.id] })).status).toBe(403);
  });

  it('ends a link with the right, with the session, and after two minutes', async () => {
    const { admin, member, guest, top, link, clock } = await withFolders();
    const address = await link(member, { folderIds: [top.id] });
    const status = async () => (await guest.get(address)).status;
    expect(await status()).toBe(200);

    await ok(admin.patch(`/folders/${top.id}`, { readRoleIds: [] }));
    expect(await status()).toBe(403);
    await ok(member.delete('/sessions/current'));
    expect(await status()).toBe(401);
    clock.advance(ARCHIVE_LINK_MS);
    expect((await guest.get(address)).body.code).toBe('archive_expired');
  });

  it('breaks off when an original is missing, so that the ZIP cannot pass for whole', async () => {
    const { admin, top, context } = await withFolders();
    await context.storage.delete((await uploaded(admin, top.id, 'lost.txt')).storageKey);

    await expect(ok(admin.get(`/folders/${top.id}/archive`))).rejects.toThrow();
  });
});
