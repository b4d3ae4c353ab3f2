import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { printedPage } from '../../testing/documents/papers';
import { namesFound, readAll, search } from '../../testing/documents/reading';
import { uploaded } from '../../testing/upload';
import { ok, startServer } from '../../testing/vitest';

async function withFiles(contents: Record<string, string | Buffer>) {
  const server = await startServer();
  const files = [];
  for (const [name, content] of Object.entries(contents)) {
    files.push(await uploaded(server.admin, 'inbox', name, content));
    server.clock.advance(1000);
  }
  await readAll(server);
  return { ...server, files, find: (words: string) => namesFound(server.admin, words) };
}

describe('searching files', () => {
  it('finds parts of words and numbers, blind to case and accents, from one character', async () => {
    const { find } = await withFiles({
      'a.md': 'Große Bäckerstraße 7, RE-2026-0815, l’été',
      'b.md': '請求書 nothing',
    });

    for (const words of [
      'GROSSE',
      'backerstr',
      'Ba\u0308cker',
      '26-08',
      "l'ete",
      '7',
      'ß',
      ' 0815  große ',
    ]) {
      expect(await find(words), words).toEqual(['a.md']);
    }
    expect(await find('請求')).toEqual(['b.md']);
    expect(await find('grosse nothing')).toEqual([]);
  });

  it('treats every character as text', async () => {
    const odd = ['100%', 'a_b', '27"', 'c:\\d', 'x*', 'not(y)', "o'k", 'name:z', '^up', '%', '"'];
    const { find } = await withFiles({
      'odd.md': odd.join(' '),
      'plain.md': '1000 acb 27 xx up z y',
    });

    for (const words of odd) {
      expect(await find(words), words).toEqual(['odd.md']);
    }
    expect(await find('acb OR 27')).toEqual([]);
  });

  it('ranks names first, takes words from name and text together, and shows the passage', async () => {
    const filler = 'Maße und Größen '.repeat(40);
    const { admin, find } = await withFiles({
      'Lease.md': 'signed in May',
      'letter.md': `${filler}the Lease ends soon ${filler}`,
    });

    const [byName, byText] = (await search(admin, 'lease')).items;
    expect(byName).toMatchObject({ name: 'Lease.md', path: ['Inbox'], passage: null });
    expect(byText.passage).toMatch(
      /^… (Maße |und |Größen )+the Lease ends soon (Maße |und |Größen )+…$/,
    );
    expect(await find('lease may')).toEqual(['Lease.md']);
  });

  it('finds a name before the text is read, and follows renaming, the trash and purging', async () => {
    const { admin, find } = await withFiles({});
    const { id } = await uploaded(admin, 'inbox', 'Draft.md');
    expect(await find('draft')).toEqual(['Draft.md']);

    await ok(admin.patch(`/files/${id}`, { name: 'Final.md' }));
    expect([await find('draft'), await find('final')]).toEqual([[], ['Final.md']]);
    await ok(admin.delete(`/files/${id}`));
    expect(await find('final')).toEqual([]);
    await ok(admin.post(`/trash/${id}/restore`));
    expect(await find('final')).toEqual(['Final.md']);
    await ok(admin.delete(`/files/${id}`));
    await ok(admin.delete(`/trash/${id}`));
    await uploaded(admin, 'inbox', 'Other.md');
    expect(await find('final')).toEqual([]);
  });

  it('gives no hit, count or passage without the right', async () => {
    const server = await withFiles({ 'colleague.md': 'salary 51000' });
    const { admin } = server;
    const member = await server.addUser('member');
    const folder = body => ok(admin.post('/folders', body));
    const staff = await folder({ name: 'Staff', readRoleIds: ['member'] });
    const closed = await folder({ name: 'Pay', parentId: staff.id, readRoleIds: [] });
    const below = await folder({ name: 'May', parentId: closed.id, readRoleIds: ['member'] });
    await uploaded(admin, below.id, 'secret.md', 'salary 52000');
    await uploaded(admin, staff.id, 'rules.md', 'salary is paid monthly');
    await uploaded(member, 'inbox', 'mine.md', 'my salary');
    await readAll(server);

    expect((await search(admin, 'salary')).total).toBe(4);
    for (const words of ['salary', 'sa', '']) {
      expect((await namesFound(member, words)).sort()).toEqual(['mine.md', 'rules.md']);
      expect(await search(member, words, 2)).toMatchObject({ items: [], total: 2 });
    }
    expect(await search(member, '52000')).toMatchObject({ items: [], total: 0 });
    await ok(admin.patch(`/folders/${staff.id}`, { readRoleIds: [] }));
    expect(await namesFound(member, 'salary')).toEqual(['mine.md']);
  });

  it('pages through equal hits with none twice', async () => {
    const { admin } = await startServer();
    await Promise.all(Array.from({ length: 60 }, (_, n) => uploaded(admin, 'inbox', `bill ${n}`)));

    const [first, second] = [await search(admin, 'bill'), await search(admin, 'bill', 2)];
    expect([first.total, first.items.length, second.total]).toEqual([60, 50, 60]);
    expect(new Set([...first.items, ...second.items].map(hit => hit.id)).size).toBe(60);
  });

  it('recognises printed words in four languages', async () => {
    const { admin, find } = await withFiles({
      'de.jpg': await printedPage('Die Gebühr für die Große Straße ist fällig.'),
      'fr.jpg': await printedPage('La chaudière de Besançon a été révisée.'),
      'es.jpg': await printedPage('La estantería pequeña llegó a Logroño.'),
      'en.jpg': await printedPage('Please find enclosed the warranty.'),
    });

    expect((await search(admin, 'gebuhr strasse')).items[0].passage).toContain('Große Straße');
    expect(await find('chaudiere besancon')).toEqual(['fr.jpg']);
    expect(await find('pequeña logroño')).toEqual(['es.jpg']);
    expect(await find('warranty')).toEqual(['en.jpg']);
  });

  it('recognises a page whichever way round it lies', async () => {
    const page = await printedPage(
      'Please find enclosed the warranty\nfor the heating that we fitted in March.\n'.repeat(3),
    );
    const turned = (angle: number) => sharp(page).rotate(angle).toBuffer();
    const { find } = await withFiles({
      'right.jpg': await turned(90),
      'down.jpg': await turned(180),
      'left.jpg': await turned(270),
    });

    expect(await find('warranty')).toEqual(['left.jpg', 'down.jpg', 'right.jpg']);
  });
});
