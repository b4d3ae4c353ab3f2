import { expect, it } from 'vitest';
import { connect, ok } from '../e2e/support/api';
import { ADMIN } from '../e2e/support/server';
import { addRecordSet } from '../server/src/testing/records';
import { startCluster, tally } from './support/cluster';

const ROUNDS = 15;

it('two processes migrate and set up one empty database together', async () => {
  const { one, two, servers } = await startCluster();
  expect(await ok(two.admin.get('/store'))).toEqual(await ok(one.admin.get('/store')));
  expect((await ok(two.admin.get('/users'))).total).toBe(1);
  expect(servers.map(server => server.printed().stderr)).toEqual(['', '']);
});

it('a session, a new role and a sign-out hold at the other process at once', async () => {
  const { one, two } = await startCluster();
  const user = await one.addUser('editor');
  const atTwo = connect(two, user);
  await ok(atTwo.post('/folders', { name: 'First' }));
  await ok(one.admin.patch(`/users/${user.userId}`, { roleId: 'member' }));
  expect((await atTwo.post('/folders', { name: 'Second' })).status).toBe(403);

  const folder = await ok(one.admin.post('/folders', { name: 'Payroll', readRoleIds: ['member'] }));
  await ok(atTwo.get(`/folders/${folder.id}/files`));
  await ok(one.admin.patch(`/folders/${folder.id}`, { readRoleIds: [], writeRoleIds: [] }));
  expect((await ok(atTwo.get('/folders'))).items.map(({ id }) => id)).not.toContain(folder.id);

  await ok(user.delete('/sessions/current'));
  expect((await atTwo.get('/me')).status).toBe(401);
});

it('two processes hold the item limit', async () => {
  const { one, two, race, command } = await startCluster();
  expect((await command('licence', '--items', '25')).code).toBe(0);
  const { path } = await addRecordSet(one.admin);
  const answers = await race(80, (admin, index) =>
    admin.post(`${path}/items`, { values: { number: `R-${index}` } }),
  );
  expect(tally(answers)).toEqual({ ok: 25, item_limit: 55 });
  expect((await ok(two.admin.get(`${path}/items`))).total).toBe(25);
  expect((await ok(two.admin.get('/store'))).itemCount).toBe(25);
});

it('two processes hold the user limit', async () => {
  const { two, race, command } = await startCluster();
  expect((await command('licence', '--users', '8')).code).toBe(0);
  const answers = await race(30, (admin, index) =>
    admin.post('/users', { email: `u${index}@office.example`, displayName: 'U', roleId: 'member' }),
  );
  expect(tally(answers)).toEqual({ ok: 7, user_limit: 23 });
  expect((await ok(two.admin.get('/users'))).total).toBe(8);
});

it('of two administrators who step down at once, one remains', async () => {
  const { one, two } = await startCluster();
  const admins = [one.admin, connect(two, await one.addUser('administrator'))];
  for (let round = 0; round < ROUNDS; round++) {
    const answers = await Promise.all(
      admins.map(admin => admin.patch(`/users/${admin.userId}`, { roleId: 'member' })),
    );
    expect(tally(answers)).toEqual({ ok: 1, last_administrator: 1 });
    const [kept, gone] = answers[0].status === 409 ? admins : admins.toReversed();
    await ok(kept.patch(`/users/${gone.userId}`, { roleId: 'administrator' }));
  }
});

it('a person clocks in once, whichever processes are asked', async () => {
  const { one, race } = await startCluster();
  for (const user of [one.admin, await one.addUser('member'), await one.addUser('member')]) {
    const ins = await race(20, client => client.post('/time/clock-in'), user);
    expect(tally(ins)).toEqual({ ok: 1, already_clocked_in: 19 });
    const outs = await race(20, client => client.post('/time/clock-out'), user);
    expect(tally(outs)).toEqual({ ok: 1, not_clocked_in: 19 });
  }
});

it('two folders that are moved into each other at once make no cycle', async () => {
  const { two, race } = await startCluster();
  for (let round = 0; round < ROUNDS; round++) {
    const pair = await race(2, (admin, side) =>
      ok(admin.post('/folders', { name: `${round}-${side}` })),
    );
    const answers = await race(2, (admin, side) =>
      admin.patch(`/folders/${pair[side].id}`, { parentId: pair[1 - side].id }),
    );
    expect(tally(answers)).toEqual({ ok: 1, folder_cycle: 1 });
  }
  const { items } = await ok(two.admin.get('/folders'));
  expect(items.filter(folder => folder.parentId)).toHaveLength(ROUNDS);
});

it('failed sign-ins count together', async () => {
  const { servers, race } = await startCluster();
  const guess = { ...ADMIN, password: 'not the password' };
  const answers = await race(16, client => client.post('/sessions', guess), {});
  expect(tally(answers)).toEqual({ wrong_credentials: 10, too_many_attempts: 6 });
  for (const { guest } of servers) {
    expect((await guest.post('/sessions', ADMIN)).status).toBe(429);
  }
});
