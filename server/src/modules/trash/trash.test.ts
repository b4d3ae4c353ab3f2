import { DAY_MS } from '@ecm/core/common';
import { describe, expect, it } from 'vitest';
import {
  listKeys,
  madeFolder,
  namesAt,
  ok,
  openTo,
  startServer,
  uploaded,
} from '../../testing/vitest';

async function branch() {
  const server = await startServer();
  const { admin } = server;
  const member = await server.addUser('member');
  const staff = await madeFolder(admin, 'Staff', openTo(['member'], []));
  const pay = await madeFolder(admin, 'Pay', { parentId: staff, readRoleIds: [] });
  const rota = await uploaded(admin, staff, 'rota.txt', '12345');
  const slip = await uploaded(admin, pay, 'slip.txt', '123');
  return { ...server, member, staff, pay, rota, slip };
}

describe('the trash', () => {
  it('counts a branch first, takes it in one step and restores it with its rights', async () => {
    const { admin, member, staff, pay, slip } = await branch();
    const before = await ok(admin.get('/folders'));
    const selection = { folderIds: [staff, pay], fileIds: [slip.id] };
    expect(await ok(admin.post('/selection/delete-preview', selection))).toEqual({
      folderCount: 2,
      fileCount: 2,
      sizeBytes: 8,
    });
    expect(await ok(admin.post('/selection/delete', selection))).toEqual({ ids: [staff] });
    expect(await namesAt(admin, '/folders')).toEqual(['Inbox']);
    expect(await namesAt(admin, '/files/by-name')).toEqual([]);
    expect((await admin.get(`/files/${slip.id}`)).status).toBe(404);

    await ok(admin.post(`/trash/${staff}/restore`));
    expect(await ok(admin.get('/folders'))).toEqual(before);
    expect(await namesAt(member, '/files/by-name')).toEqual(['rota.txt']);
    expect(await namesAt(admin, '/trash')).toEqual([]);
  });

  it('shows nobody what they could not read, and lets only writers restore', async () => {
    const { admin, member, staff, pay, slip } = await branch();
    await ok(admin.delete(`/files/${(await uploaded(admin, pay, 'old.txt')).id}`));
    await ok(admin.delete(`/folders/${staff}`));

    expect(await ok(member.get('/trash'))).toMatchObject({
      total: 1,
      items: [{ name: 'Staff', folderCount: 1, fileCount: 1, sizeBytes: 5, canRestore: false }],
    });
    expect((await member.post(`/trash/${staff}/restore`)).status).toBe(403);
    expect((await member.delete(`/trash/${staff}`)).status).toBe(403);
    expect((await admin.post(`/trash/${slip.id}/restore`)).status).toBe(404);
  });

  it('adds " (2)" when restoring beside a namesake', async () => {
    const { admin, staff, pay, rota } = await branch();
    const { ids } = await ok(
      admin.post('/selection/delete', { folderIds: [pay], fileIds: [rota.id] }),
    );
    await madeFolder(admin, 'PAY', { parentId: staff });
    await uploaded(admin, staff, 'Rota.txt');
    const { items } = await ok(admin.post('/trash/restore', { ids }));
    expect(items.map(item => item.name)).toEqual(['Pay (2)', 'rota (2).txt']);
  });

  it('restores a file only into its own folder, and names the folder that has to come first', async () => {
    const { admin, staff, slip } = await branch();
    await ok(admin.delete(`/files/${slip.id}`));
    await ok(admin.delete(`/folders/${staff}`));
    expect((await admin.post(`/trash/${slip.id}/restore`)).body).toMatchObject({
      code: 'restore_parent_first',
      params: { name: 'Staff' },
    });
    await ok(admin.post(`/trash/${staff}/restore`));
    expect(await namesAt(admin, '/trash')).toEqual(['slip.txt']);
  });

  it('restores the links of a file to entries', async () => {
    const { admin, staff, slip } = await branch();
    const fields = [{ key: 'title', label: 'Title', type: 'text' }];
    const set = await ok(admin.post('/record-sets', { name: 'People', category: 'HR', fields }));
    const item = await ok(
      admin.post(`/record-sets/${set.id}/items`, { values: { title: 'A' }, fileIds: [slip.id] }),
    );
    await ok(admin.delete(`/folders/${staff}`));
    await ok(admin.post(`/trash/${staff}/restore`));
    expect(await ok(admin.get(`/files/${slip.id}`))).toMatchObject({ recordIds: [item.id] });
  });

  it('purges rows and bytes on request, and never what is live', async () => {
    const { admin, context, staff, pay, rota } = await branch();
    await ok(admin.delete(`/folders/${pay}`));
    expect((await admin.delete(`/trash/${staff}`)).status).toBe(404);
    expect((await admin.delete(`/trash/${rota.id}`)).status).toBe(404);
    await ok(admin.post('/trash/empty'));
    expect(await listKeys(context.storage, 'files/')).toEqual([rota.storageKey]);
    expect((await admin.post(`/trash/${pay}/restore`)).status).toBe(404);
  });

  it('purges by itself after 30 days, and no sooner', async () => {
    const { admin, context, clock, runChores, signInAs, pay, rota, slip } = await branch();
    await ok(admin.delete(`/files/${rota.id}`));
    clock.advance(1);
    await ok(admin.delete(`/folders/${pay}`));
    clock.advance(30 * DAY_MS - 1);
    await runChores();
    expect(await namesAt(await signInAs(admin.userId), '/trash')).toEqual(['Pay']);
    expect(await listKeys(context.storage, 'files/')).toEqual([slip.storageKey]);
  });
});
