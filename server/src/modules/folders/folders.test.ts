import { MAX_FOLDER_DEPTH, MAX_FOLDERS } from '@ecm/core/files';
import { describe, expect, it } from 'vitest';
import { openDatabase } from '../../db/open';
import { madeFolder, namesAt, ok, openTo, startServer, uploaded } from '../../testing/vitest';
import { markChanged } from './folder-tree';
import { insertFolder, nameColumns } from './folders.repository';

const codeOf = async answer => (await answer).body.code;

describe('folders', () => {
  it('starts with an empty Inbox, which cannot be renamed, moved or deleted', async () => {
    const { admin } = await startServer();
    expect(await ok(admin.get('/folders'))).toMatchObject({
      items: [{ id: 'inbox', name: 'Inbox', fileCount: 0 }],
      total: 1,
    });
    const parentId = await madeFolder(admin, 'Archive');
    expect(await codeOf(admin.patch('/folders/inbox', { name: 'Post' }))).toBe('inbox_fixed');
    expect(await codeOf(admin.patch('/folders/inbox', { parentId }))).toBe('inbox_fixed');
    expect(await codeOf(admin.delete('/folders/inbox'))).toBe('inbox_fixed');
  });

  it('renames invoices to Invoices, and refuses a second sibling INVOICES', async () => {
    const { admin } = await startServer();
    const id = await madeFolder(admin, 'invoices');
    expect(await ok(admin.patch(`/folders/${id}`, { name: 'Invoices' }))).toMatchObject({
      name: 'Invoices',
    });
    expect(await admin.post('/folders', { name: 'INVOICES' })).toMatchObject({
      status: 409,
      body: { fields: { name: { code: 'name_taken' } } },
    });
    await madeFolder(admin, 'INVOICES', { parentId: id });
  });

  it('lists the Inbox first and the rest in natural order', async () => {
    const { admin } = await startServer();
    for (const name of ['Year 10', 'Zoll', 'year 9', 'Ärzte']) {
      await madeFolder(admin, name);
    }
    expect(await namesAt(admin, '/folders')).toEqual([
      'Inbox',
      'Ärzte',
      'year 9',
      'Year 10',
      'Zoll',
    ]);
  });

  it('renames and moves in one step, where only the new name has to be free', async () => {
    const { admin } = await startServer();
    const parentId = await madeFolder(admin, 'Archive');
    await madeFolder(admin, 'Tax', { parentId });
    const id = await madeFolder(admin, 'Tax');
    expect(await codeOf(admin.patch(`/folders/${id}`, { parentId }))).toBe('name_taken');
    const change = { parentId, name: 'Archive' };
    expect(await ok(admin.patch(`/folders/${id}`, change))).toMatchObject(change);
  });

  it('stores no cycle, even from two moves at once', async () => {
    const { admin } = await startServer();
    const [a, b] = [await madeFolder(admin, 'A'), await madeFolder(admin, 'B')];
    expect(await codeOf(admin.patch(`/folders/${a}`, { parentId: a }))).toBe('folder_cycle');
    const answers = await Promise.all([
      admin.patch(`/folders/${a}`, { parentId: b }),
      admin.patch(`/folders/${b}`, { parentId: a }),
    ]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 409]);
    expect(await namesAt(admin, '/folders')).toEqual(['Inbox', 'A', 'B']);
  });

  it('refuses nesting past the limit, by creating and by moving', async () => {
    const { admin } = await startServer();
    const chain = [];
    while (chain.length < MAX_FOLDER_DEPTH) {
      chain.push(await madeFolder(admin, 'Deep', { parentId: chain.at(-1) }));
    }
    expect(await codeOf(admin.post('/folders', { name: 'X', parentId: chain.at(-1) }))).toBe(
      'folder_too_deep',
    );
    const pair = await madeFolder(admin, 'Pair');
    await madeFolder(admin, 'Child', { parentId: pair });
    expect(await codeOf(admin.patch(`/folders/${pair}`, { parentId: chain.at(-2) }))).toBe(
      'folder_too_deep',
    );
    await ok(admin.patch(`/folders/${pair}`, { parentId: chain.at(-3) }));
  });

  it('refuses the folder after the last one allowed', async () => {
    const { admin, context } = await startServer();
    const rows = Array.from({ length: MAX_FOLDERS - 2 }, (_, index) => ({
      id: `f${index}`,
      ...nameColumns(`Client ${index}`),
      fileCount: 0,
    }));
    await context.database.write(async trx => {
      while (rows.length > 0) {
        await trx.insertInto('folders').values(rows.splice(0, 2000)).execute();
      }
      await markChanged(trx, 'shape');
    });
    await madeFolder(admin, 'Last');
    expect(await codeOf(admin.post('/folders', { name: 'One more' }))).toBe('folder_limit');
  });

  it('shows at once what another process has changed, and nothing that was rolled back', async () => {
    const { admin, places, clock } = await startServer();
    expect(await namesAt(admin, '/folders')).toEqual(['Inbox']);
    const other = await openDatabase(places.database, clock.now());
    const folder = { id: 'f', parentId: null, name: 'Elsewhere', trashId: null, ...openTo([]) };
    await other.write(trx => insertFolder(trx, folder));
    await other.close();
    expect(await namesAt(admin, '/folders')).toEqual(['Inbox', 'Elsewhere']);

    const refused = await admin.patch('/folders/f', { name: 'Renamed', parentId: 'f' });
    expect(refused.status).toBe(409);
    await uploaded(admin, 'f', 'a.txt');
    expect((await ok(admin.get('/folders'))).items[1]).toMatchObject({
      name: 'Elsewhere',
      fileCount: 1,
    });
  });
});
