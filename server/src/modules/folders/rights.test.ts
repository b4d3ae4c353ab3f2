import { describe, expect, it } from 'vitest';
import { madeFolder, namesAt, ok, openTo, startServer, uploaded } from '../../testing/vitest';

async function office() {
  const server = await startServer();
  return {
    ...server,
    editor: await server.addUser('editor', 'Clerk'),
    member: await server.addUser('member', 'Driver'),
  };
}

const previewMove = async (client, move) => {
  const { gains, losses } = await ok(client.post('/selection/move-preview', move));
  return { gains: gains.map(reader => reader.name), losses: losses.map(reader => reader.name) };
};

describe('folder rights', () => {
  it('lets children inherit by default, and takes rights in the create call', async () => {
    const { admin, member } = await office();
    const hr = await madeFolder(admin, 'HR');
    const payslips = await madeFolder(admin, 'Payslips', { parentId: hr });
    const staff = await madeFolder(admin, 'Staff', openTo(['member']));
    await madeFolder(admin, 'Notices', { parentId: staff });
    await madeFolder(admin, 'Private', { parentId: staff, readRoleIds: [] });

    expect(await namesAt(member, '/folders')).toEqual(['Inbox', 'Notices', 'Staff']);
    expect((await member.get(`/folders/${payslips}/files`)).status).toBe(403);
  });

  it('gives a listed role nothing until it can read every ancestor', async () => {
    const { admin, member } = await office();
    const hr = await madeFolder(admin, 'HR');
    const forms = await madeFolder(admin, 'Forms', { parentId: hr, writeRoleIds: ['member'] });
    expect((await member.get(`/folders/${forms}`)).status).toBe(403);

    await ok(admin.patch(`/folders/${hr}`, { readRoleIds: ['member'] }));
    expect(await ok(member.get(`/folders/${hr}`))).toMatchObject({ canWrite: false });
    expect(await ok(member.get(`/folders/${forms}`))).toMatchObject({ canWrite: true });
  });

  it("opens a new top-level folder to its creator's role, and leaves rights to administrators", async () => {
    const { admin, editor, member } = await office();
    expect((await member.post('/folders', { name: 'Mine' })).body.code).toBe('top_level_forbidden');
    const folder = await ok(editor.post('/folders', { name: 'Suppliers' }));
    expect(folder).toMatchObject(openTo(['editor']));
    expect(await namesAt(member, '/folders')).toEqual(['Inbox']);

    const path = `/folders/${folder.id}`;
    expect((await editor.patch(path, openTo(['member']))).body.code).toBe('rights_admin_only');
    expect((await editor.post('/folders', { name: 'X', ...openTo([]) })).status).toBe(403);
    expect((await admin.patch(path, openTo(['nobody']))).body.code).toBe('unknown_role');
  });

  it("follows a change of a user's role at once", async () => {
    const { admin, editor } = await office();
    await madeFolder(editor, 'Suppliers');
    expect(await namesAt(editor, '/folders')).toEqual(['Inbox', 'Suppliers']);
    await ok(admin.patch(`/users/${editor.userId}`, { roleId: 'member' }));
    expect(await namesAt(editor, '/folders')).toEqual(['Inbox']);
  });

  it('shows members only their own files in the Inbox, in lists, counts and search', async () => {
    const { editor, member, addUser } = await office();
    const colleague = await addUser('member');
    const own = await uploaded(member, 'inbox', 'sick note.txt');
    const other = await uploaded(editor, 'inbox', 'warning note.txt');

    expect(await namesAt(member, '/folders/inbox/files')).toEqual([own.name]);
    expect(await namesAt(member, '/files/by-name?search=note')).toEqual([own.name]);
    const counts = [member, colleague, editor].map(
      async client => (await ok(client.get('/folders'))).items[0].fileCount,
    );
    expect(await Promise.all(counts)).toEqual([1, 0, 2]);
    expect((await member.get(`/files/${other.id}`)).status).toBe(403);
    await ok(member.patch(`/files/${own.id}`, { name: 'note.txt' }));
    await ok(member.delete(`/files/${own.id}`));
    expect(await namesAt(colleague, '/trash')).toEqual([]);
    await ok(member.post(`/trash/${own.id}/restore`));
  });

  it('refuses to delete or move a folder that holds a protected one, with nothing changed', async () => {
    const { admin, editor } = await office();
    const [a, b] = [await madeFolder(editor, 'A'), await madeFolder(editor, 'B')];
    await madeFolder(admin, 'Signed', { parentId: a, writeRoleIds: [] });
    await uploaded(editor, a, 'draft.txt');
    const before = await ok(admin.get('/folders'));

    expect((await editor.delete(`/folders/${a}`)).body.code).toBe('branch_protected');
    expect((await editor.patch(`/folders/${a}`, { parentId: b })).body.code).toBe(
      'branch_protected',
    );
    expect(await ok(admin.get('/folders'))).toEqual(before);
    expect(await namesAt(editor, `/folders/${a}/files`)).toEqual(['draft.txt']);
  });
});

describe('before a move', () => {
  it('says who gains and who loses, also deep inside a branch', async () => {
    const { admin } = await office();
    const desk = await madeFolder(admin, 'Office', openTo(['editor']));
    const yard = await madeFolder(admin, 'Yard', openTo(['member']));
    const plans = await madeFolder(admin, 'Plans', { parentId: desk });
    const { id } = await uploaded(admin, desk, 'rota.txt');
    const swap = { gains: ['Member'], losses: ['Editor'] };
    const none = { gains: [], losses: [] };

    expect(await previewMove(admin, { folderIds: [plans], targetId: yard })).toEqual(swap);
    expect(await previewMove(admin, { fileIds: [id], targetId: yard })).toEqual(swap);
    expect(await previewMove(admin, { fileIds: [id], targetId: plans })).toEqual(none);
    expect(await previewMove(admin, { folderIds: [plans], targetId: null })).toEqual(none);
    expect(await ok(admin.patch(`/folders/${plans}`, { parentId: null }))).toMatchObject(
      openTo(['editor']),
    );
  });

  it('names the person whose own file leaves the Inbox', async () => {
    const { editor, member } = await office();
    const targetId = await madeFolder(editor, 'Personnel');
    const own = await uploaded(member, 'inbox', 'sick note.txt');
    const other = await uploaded(editor, 'inbox', 'letter.txt');
    expect(await previewMove(editor, { fileIds: [own.id, other.id], targetId })).toEqual({
      gains: [],
      losses: ['Driver'],
    });
  });
});
