import { TEXT_PREVIEW_BYTES } from '@ecm/core/documents';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { typedPdf } from '../../testing/documents/papers';
import { plainPicture } from '../../testing/documents/pictures';
import { documentOf, namesFound, readAll } from '../../testing/documents/reading';
import { listKeys, uploaded } from '../../testing/upload';
import { ok, startServer } from '../../testing/vitest';

const heightOf = async answer => (await sharp((await answer).bytes).metadata()).height;

describe('previews', () => {
  it('shows a PDF before its turn in the queue, and draws each picture once', async () => {
    const { admin, context } = await startServer();
    const file = await uploaded(admin, 'inbox', 'a.pdf', await typedPdf(['one', 'two']));
    const run = vi.spyOn(context.documents.previews, 'run');

    expect(await documentOf(admin, file)).toEqual({
      textState: 'waiting',
      pageCount: 2,
      path: ['Inbox'],
    });
    for (let round = 0; round < 2; round++) {
      expect(await heightOf(admin.get(`/files/${file.id}/thumbnail`))).toBe(320);
      expect(await heightOf(admin.get(`/files/${file.id}/pages/2`))).toBe(2000);
    }
    expect(run.mock.calls.map(([task]) => task)).toEqual(['pageCount', 'thumbnail', 'page']);
    expect((await admin.get(`/files/${file.id}/pages/3`)).status).toBe(404);
    expect((await admin.get(`/files/${file.id}/pages/0`)).status).toBe(422);
  });

  it('checks the right for a stored picture too, and purges pictures with the file', async () => {
    const server = await startServer();
    const { admin, context } = server;
    const member = await server.addUser('member');
    const file = await uploaded(admin, 'inbox', 'a.pdf', await typedPdf(['one']));
    await readAll(server);
    await ok(admin.get(`/files/${file.id}/pages/1`));
    const statuses = client =>
      Promise.all(
        ['thumbnail', 'pages/1', 'document', 'excerpt'].map(
          async part => (await client.get(`/files/${file.id}/${part}`)).status,
        ),
      );

    expect(await listKeys(context.storage, 'derived/')).toHaveLength(2);
    expect(await statuses(member)).toEqual([403, 403, 403, 403]);
    await ok(admin.delete(`/files/${file.id}`));
    expect(await statuses(admin)).toEqual([404, 404, 404, 404]);
    await ok(admin.delete(`/trash/${file.id}`));
    await server.runChores();
    expect(await listKeys(context.storage)).toEqual([]);
  });

  it('keeps no picture of a file that is purged while it is drawn', async () => {
    const server = await startServer();
    const { admin, context } = server;
    const file = await uploaded(admin, 'inbox', 'a.pdf', await typedPdf(['one']));
    vi.spyOn(context.documents.previews, 'run').mockImplementation(async () => {
      await ok(admin.delete(`/files/${file.id}`));
      await ok(admin.delete(`/trash/${file.id}`));
      await server.runChores();
      return Buffer.from('picture');
    });

    await ok(admin.get(`/files/${file.id}/thumbnail`));
    expect(await listKeys(context.storage)).toEqual([]);
  });

  it('marks damaged files, keeps their bytes, and reads on', async () => {
    const server = await startServer();
    const { admin } = server;
    const png = await plainPicture(400, 400).png().toBuffer();
    const broken = [Buffer.from('%PDF-1.7\nnothing more'), png.subarray(0, 200)];
    const files = await Promise.all(
      broken.map((bytes, n) => uploaded(admin, 'inbox', `${n}`, bytes)),
    );
    await uploaded(admin, 'inbox', 'fine.pdf', await typedPdf(['legible']));
    await readAll(server);

    for (const [index, file] of files.entries()) {
      expect((await documentOf(admin, file)).textState).toBe('damaged');
      expect((await admin.get(`/files/${file.id}/thumbnail`)).status).toBe(422);
      expect((await admin.get(`/files/${file.id}/content`)).bytes).toEqual(broken[index]);
    }
    expect(await namesFound(admin, 'legible')).toEqual(['fine.pdf']);
  });

  it('tells a picture without words from a type that is not read', async () => {
    const server = await startServer();
    const { admin } = server;
    const picture = await uploaded(
      admin,
      'inbox',
      'a.png',
      await plainPicture(3, 2).png().toBuffer(),
    );
    const binary = await uploaded(admin, 'inbox', 'a.bin', Buffer.from([0, 1, 2, 3]));
    await readAll(server);

    expect(await documentOf(admin, picture)).toMatchObject({ textState: 'empty', pageCount: 1 });
    expect((await admin.get(`/files/${picture.id}/pages/2`)).status).toBe(404);
    expect(await documentOf(admin, binary)).toMatchObject({
      textState: 'unsupported',
      pageCount: null,
    });
    expect((await admin.get(`/files/${binary.id}/thumbnail`)).body.code).toBe('no_preview');
  });

  it.each([
    ['UTF-8', Buffer.from('\ufeffGröße 5 €')],
    ['UTF-16', Buffer.from('\ufeffGröße 5 €', 'utf16le')],
    ['Windows-1252', Buffer.from('Größe 5 \x80', 'latin1')],
  ])('shows and finds text in %s', async (_, bytes) => {
    const server = await startServer();
    const file = await uploaded(server.admin, 'inbox', 'a.csv', bytes);
    await readAll(server);

    const excerpt = await ok(server.admin.get(`/files/${file.id}/excerpt`));
    expect(excerpt).toEqual({ text: 'Größe 5 €', truncated: false });
    expect(await namesFound(server.admin, 'grosse €')).toEqual(['a.csv']);
  });

  it('cuts a long text between characters', async () => {
    const { admin } = await startServer();
    const file = await uploaded(admin, 'inbox', 'a.txt', `a${'ü'.repeat(TEXT_PREVIEW_BYTES)}`);

    const { text, truncated } = await ok(admin.get(`/files/${file.id}/excerpt`));
    expect(truncated).toBe(true);
    expect(text).toMatch(/^aü+$/);
  });
});
