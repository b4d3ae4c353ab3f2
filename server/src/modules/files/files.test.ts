import { MAX_SELECTION } from '@ecm/core/files';
import { describe, expect, it } from 'vitest';
import { madeFolder, namesAt, ok, startServer, uploaded } from '../../testing/vitest';
import { seedFiles } from '../../testing/seed-files';

describe('listing files', () => {
  it('gives the first 50 of 5,000 files with the total', async () => {
    const server = await startServer();
    await seedFiles(server.context.database, server.admin.userId, 'inbox', 5000);
    const page = await ok(server.admin.get('/folders/inbox/files'));
    expect(page).toMatchObject({ total: 5000, page: 1, pageSize: 50 });
    expect(page.items.map(file => file.name)).toEqual(
      Array.from({ length: 50 }, (_, index) => `Invoice ${index + 1}.txt`),
    );
  });

  it.each(['name', '-uploadedAt', 'sizeBytes', '-size', 'mimeType'])(
    'shows each file once across the pages when sorted by %s',
    async sort => {
      const { admin, context } = await startServer();
      await seedFiles(context.database, admin.userId, 'inbox', 120);
      const pages = [1, 2, 3].map(page =>
        namesAt(admin, `/folders/inbox/files?sort=${sort}&page=${page}`),
      );
      const names = (await Promise.all(pages)).flat();
      expect([names.length, new Set(names).size]).toEqual([120, 120]);
    },
  );

  it('sorts by date and size, and refuses an unknown order', async () => {
    const { admin, clock } = await startServer();
    for (const [name, content] of [
      ['b.txt', '123'],
      ['c.txt', '1'],
      ['a.txt', '12'],
    ]) {
      await uploaded(admin, 'inbox', name, content);
      clock.advance(1000);
    }
    const sorted = sort => namesAt(admin, `/folders/inbox/files?sort=${sort}`);
    expect(await sorted('-uploadedAt')).toEqual(['a.txt', 'c.txt', 'b.txt']);
    expect(await sorted('sizeBytes')).toEqual(['c.txt', 'a.txt', 'b.txt']);
    expect((await admin.get('/folders/inbox/files?sort=storageKey')).status).toBe(422);
  });

  it('searches names blind to case and accents, with every character as text', async () => {
    const { admin } = await startServer();
    const tax = await madeFolder(admin, 'Tax');
    await uploaded(admin, 'inbox', 'Größe März.txt');
    await uploaded(admin, tax, '19% März_a!.txt');
    const here = search =>
      namesAt(admin, `/folders/inbox/files?search=${encodeURIComponent(search)}`);
    const all = search => namesAt(admin, `/files/by-name?search=${encodeURIComponent(search)}`);

    expect(await here(' MARZ  grosse')).toEqual(['Größe März.txt']);
    expect(await all('märz')).toHaveLength(2);
    for (const character of ['%', '_', '!']) {
      expect(await all(character)).toEqual(['19% März_a!.txt']);
    }
  });
});

describe('changing files', () => {
  it('renames to any script, changes letter case alone, and refuses a clash', async () => {
    const { admin } = await startServer();
    await uploaded(admin, 'inbox', 'März.txt');
    const { id } = await uploaded(admin, 'inbox', 'a.txt');
    const rename = name => admin.patch(`/files/${id}`, { name });
    for (const name of ['Lunch 🍕.txt', 'LUNCH 🍕.txt', '請求書 27".txt']) {
      expect(await ok(rename(name))).toMatchObject({ name });
    }
    expect((await rename('MA\u0308RZ.txt')).body.fields.name.code).toBe('name_taken');
    expect((await ok(rename(`${'x'.repeat(300)}.txt`))).name).toBe(`${'x'.repeat(251)}.txt`);
  });

  it('moves a selection wholly or not at all, and can keep both namesakes', async () => {
    const { admin } = await startServer();
    const targetId = await madeFolder(admin, 'Tax');
    const folderIds = [await madeFolder(admin, '2025')];
    await uploaded(admin, targetId, 'b.txt');
    const fileIds = [
      (await uploaded(admin, 'inbox', 'a.txt')).id,
      (await uploaded(admin, 'inbox', 'B.txt')).id,
    ];
    const move = { folderIds, fileIds, targetId };
    const before = await ok(admin.get('/folders'));

    expect((await admin.post('/selection/move', move)).body).toMatchObject({
      code: 'name_taken',
      params: { name: 'B.txt' },
    });
    expect(await ok(admin.get('/folders'))).toEqual(before);
    await ok(admin.post('/selection/move', { ...move, keepBoth: true }));
    expect(await namesAt(admin, `/folders/${targetId}/files`)).toEqual([
      'a.txt',
      'b.txt',
      'B (2).txt',
    ]);
    expect((await ok(admin.get('/folders'))).items.map(folder => folder.fileCount)).toEqual([
      0, 0, 3,
    ]);
  });

  it('takes the largest selection, and refuses a larger or an empty one', async () => {
    const { admin, context } = await startServer();
    const fileIds = await seedFiles(context.database, admin.userId, 'inbox', MAX_SELECTION + 1);
    const refusal = async body =>
      (await admin.post('/selection/delete', body)).body.fields[''].code;
    expect(await refusal({ fileIds })).toBe('selection_too_large');
    expect(await refusal({})).toBe('selection_empty');

    const { ids } = await ok(admin.post('/selection/delete', { fileIds: fileIds.slice(1) }));
    expect(await ok(admin.post('/trash/restore', { ids }))).toMatchObject({ total: MAX_SELECTION });
  });
});
