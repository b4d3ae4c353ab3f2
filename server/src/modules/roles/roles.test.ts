import { expect, it } from 'vitest';
import { ok, startServer } from '../../testing/vitest';

it('keeps one line for each set, where writing implies reading', async () => {
  const { admin } = await startServer();
  const permissions = [
    { recordSetId: '*', canRead: false, canWrite: false },
    { recordSetId: '*', canRead: false, canWrite: true },
  ];
  const role = await ok(admin.post('/roles', { name: 'Clerk', permissions }));
  expect(role.permissions).toEqual([{ recordSetId: '*', canRead: true, canWrite: true }]);
});

it("refuses another role's name in any case, but not a role's own", async () => {
  const { admin } = await startServer();
  expect((await admin.post('/roles', { name: ' EDITOR ' })).body.code).toBe('role_name_taken');
  expect((await ok(admin.patch('/roles/editor', { name: 'EDITOR' }))).managesFiles).toBe(true);
});

it('applies a change to sessions that are open', async () => {
  const { admin, addUser } = await startServer();
  const member = await addUser('member');
  expect((await member.post('/folders', { name: 'Mine' })).status).toBe(403);
  await ok(admin.patch('/roles/member', { managesFiles: true }));
  expect((await member.post('/folders', { name: 'Mine' })).status).toBe(201);
});

it('deletes a role only when nobody has it', async () => {
  const { admin, addUser } = await startServer();
  await addUser('member');
  expect((await admin.delete('/roles/member')).body.code).toBe('role_in_use');
  expect((await admin.delete('/roles/editor')).status).toBe(204);
});

it("hides other roles' permissions from a member", async () => {
  const { addUser } = await startServer();
  const { items } = await ok((await addUser('member')).get('/roles'));
  expect(items.filter(role => role.permissions.length > 0).map(role => role.id)).toEqual([
    'member',
  ]);
});
