import { randomBytes } from 'node:crypto';
import { MAX_UPLOAD_BYTES } from '@ecm/core/common';
import { describe, expect, it, vi } from 'vitest';
import { listKeys, ok, startServer, upload, uploaded, uploadRequest } from '../../testing/vitest';

const folder = (admin, name, rights = {}) => ok(admin.post('/folders', { name, ...rights }));

async function expectNothingStored({ admin, context }) {
  expect((await ok(admin.get('/folders/inbox/files'))).total).toBe(0);
  expect(await listKeys(context.storage)).toEqual([]);
}

describe('names', () => {
  it.each(['Größe März.pdf', '請求書-7.pdf', 'Lunch 🍕.jpg', '27" screen.pdf', '100%25 done.txt'])(
    'lists and downloads %s under exactly that name',
    async name => {
      const { admin } = await startServer();
      const target = await folder(admin, 'Project "North"');
      const byField = await uploaded(admin, target.id, name);
      const form = new FormData();
      form.append('file', new Blob(['by part']), name);
      const request = new Response(form);
      const byPart = await ok(
        admin.post('/folders/inbox/files', Buffer.from(await request.arrayBuffer()), {
          'content-type': request.headers.get('content-type'),
        }),
      );

      expect(byPart.name).toBe(name);
      expect((await ok(admin.get(`/folders/${target.id}/files`))).items[0].name).toBe(name);
      const { headers } = await admin.get(`/files/${byField.id}/content`);
      const sent = /filename\*=UTF-8''(.+)$/.exec(headers['content-disposition'])[1];
      expect(decodeURIComponent(sent)).toBe(name);
      expect(headers['content-disposition']).toMatch(/^attachment; [\x20-\x7e]+$/);
    },
  );

  it('numbers uploads of one name that arrive at once, and overwrites none', async () => {
    const { admin } = await startServer();
    const contents = ['a', 'b', 'c'];
    const files = await Promise.all(
      contents.map(each => uploaded(admin, 'inbox', 'bill.txt', each)),
    );

    expect(files.map(file => file.name).sort()).toEqual([
      'bill (2).txt',
      'bill (3).txt',
      'bill.txt',
    ]);
    const read = await Promise.all(files.map(file => ok(admin.get(`/files/${file.id}/content`))));
    expect(read).toEqual(contents);
  });

  it('shortens an over-long name, keeps its extension, and says so', async () => {
    const { admin } = await startServer();
    const file = await uploaded(admin, 'inbox', `${'ä'.repeat(400)}.pdf`);
    expect(file.name).toMatch(/^ä{50,200}\.pdf$/);
    expect(file.notices).toEqual([{ code: 'name_shortened' }]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', { content: '' }, 422, 'file_empty'],
    ['fewer bytes than declared', { content: '', size: 40_000 }, 422, 'size_mismatch'],
    ['more bytes than declared', { content: 'abc', size: 2 }, 422, 'size_mismatch'],
    ['a size that is no number', { size: 'big' }, 422, 'invalid_input'],
    ['a declared size past the limit', { size: MAX_UPLOAD_BYTES + 1 }, 413, 'file_too_large'],
    ['an unknown kind', { kind: 'video' }, 422, 'invalid_input'],
    ['no file', { content: [] }, 422, 'required'],
    ['two documents', { content: ['a', 'b'] }, 422, 'one_file_only'],
    ['201 pages', { kind: 'scan', content: Array(201).fill('a') }, 422, 'too_many_pages'],
    ['an endless name', { name: 'a'.repeat(70_000) }, 422, 'too_long'],
    ['an endless key', { key: 'k'.repeat(201) }, 422, 'invalid_input'],
  ])('keeps nothing of %s', async (_, file, status, code) => {
    const server = await startServer();
    const answer = await upload(server.admin, 'inbox', file);
    expect([answer.status, answer.body.code]).toEqual([status, code]);
    await expectNothingStored(server);
  });

  it('takes 52,428,800 bytes and refuses one more', async () => {
    const server = await startServer();
    const bytes = Buffer.alloc(MAX_UPLOAD_BYTES + 1, randomBytes(1000));
    expect((await upload(server.admin, 'inbox', { content: bytes })).status).toBe(413);
    await expectNothingStored(server);

    const file = await uploaded(server.admin, 'inbox', 'full.bin', bytes.subarray(1));
    const read = await server.admin.get(`/files/${file.id}/content`);
    expect(read.bytes.equals(bytes.subarray(1))).toBe(true);
  });

  it('keeps nothing of a body that is cut off anywhere', async () => {
    const server = await startServer();
    const { body, headers } = uploadRequest({ name: 'a.txt', content: 'x'.repeat(40) });
    for (let end = 0; end < body.length - 4; end += 3) {
      const answer = await server.admin.post(
        '/folders/inbox/files',
        body.subarray(0, end),
        headers,
      );
      expect([400, 422]).toContain(answer.status);
    }
    await expectNothingStored(server);
  });

  it('refuses JSON, and multipart without a boundary', async () => {
    const { admin } = await startServer();
    const bare = { 'content-type': 'multipart/form-data' };
    expect((await admin.post('/folders/inbox/files', { name: 'a' })).status).toBe(415);
    expect((await admin.post('/folders/inbox/files', 'a', bare)).status).toBe(400);
  });

  it('names a full disk, and takes the same upload once there is room', async () => {
    const server = await startServer();
    const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(server.context.storage, 'put').mockRejectedValueOnce(full);
    const file = { content: randomBytes(300_000), key: 'once' };

    expect((await upload(server.admin, 'inbox', file)).body.code).toBe('storage_full');
    await expectNothingStored(server);
    expect((await upload(server.admin, 'inbox', file)).status).toBe(201);
  });
});

describe('idempotency keys', () => {
  const file = { name: 'bill.pdf', content: '%PDF-1.4', key: 'first' };

  it('gives a repeat the first result, and exactly one file', async () => {
    const { admin, context } = await startServer();
    const first = await ok(upload(admin, 'inbox', file));
    expect(await ok(upload(admin, 'inbox', file))).toEqual(first);
    expect(await listKeys(context.storage)).toEqual([first.storageKey]);
  });

  it('stores one file for copies of a request that arrive at once', async () => {
    const { admin, context } = await startServer();
    const answers = await Promise.all([1, 2, 3, 4].map(() => ok(upload(admin, 'inbox', file))));
    expect(new Set(answers.map(answer => answer.id)).size).toBe(1);
    expect(await listKeys(context.storage)).toEqual([answers[0].storageKey]);
  });

  it('tells a repeat nothing about where the file has been filed since', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    const first = await ok(upload(member, 'inbox', file));
    const hidden = await folder(admin, 'HR', { readRoleIds: [], writeRoleIds: [] });
    await ok(admin.patch(`/files/${first.id}`, { folderId: hidden.id, name: 'Warning.pdf' }));
    expect(await ok(upload(member, 'inbox', file))).toEqual(first);
  });

  it("refuses a used key for other content, and keeps each user's keys apart", async () => {
    const { admin, addUser } = await startServer();
    const first = await ok(upload(admin, 'inbox', file));
    const other = { ...file, content: 'other' };
    expect((await upload(admin, 'inbox', other)).body.code).toBe('upload_key_reused');
    expect((await ok(upload(await addUser('member'), 'inbox', other))).id).not.toBe(first.id);
  });
});

describe('rights', () => {
  it('checks the right before the upload and again when it is stored', async () => {
    const { admin, addUser, context } = await startServer();
    const member = await addUser('member');
    const { id } = await folder(admin, 'Team', {
      readRoleIds: ['member'],
      writeRoleIds: ['member'],
    });
    const { put } = context.storage;
    const storing = vi.spyOn(context.storage, 'put').mockImplementation(async (key, bytes) => {
      await put(key, bytes);
      await ok(admin.patch(`/folders/${id}`, { writeRoleIds: [] }));
    });

    expect((await upload(member, id)).status).toBe(403);
    expect((await upload(member, id)).status).toBe(403);
    expect(storing).toHaveBeenCalledTimes(1);
    expect(await listKeys(context.storage)).toEqual([]);
    expect((await upload(member, 'gone')).status).toBe(404);
  });

  it('notices stored content only where the uploader may read it', async () => {
    const { admin, addUser } = await startServer();
    const member = await addUser('member');
    const hidden = await folder(admin, 'HR', { readRoleIds: [], writeRoleIds: [] });
    const secret = await uploaded(admin, hidden.id, 'Salaries.txt', 'same');
    await uploaded(admin, 'inbox', 'Not yours.txt', 'same');

    const own = await uploaded(member, 'inbox', 'a.txt', 'same');
    expect(own.notices).toEqual([]);
    expect((await uploaded(member, 'inbox', 'b.txt', 'same')).notices).toEqual([
      { code: 'already_stored', fileId: own.id, name: 'a.txt', folderId: 'inbox' },
    ]);
    expect((await member.get(`/files/${secret.id}/content`)).status).toBe(403);
  });
});
