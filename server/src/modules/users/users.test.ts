import { DAY_MS } from '@ecm/core/common';
import { describe, expect, it } from 'vitest';
import { createClient, ok, PASSWORD, startServer } from '../../testing/vitest';

const invite = (admin, name, roleId = 'member') =>
  admin.post('/users', { email: `${name}@office.example`, displayName: name, roleId });
const accept = (guest, code, password = PASSWORD) =>
  guest.post('/invitations/accept', { code, password });

describe('invitations', () => {
  it('lets the invited person choose a password once, with the code typed loosely', async () => {
    const { admin, guest, app } = await startServer();
    const { inviteCode, status } = await ok(invite(admin, 'clerk'));
    expect(status).toBe('invited');

    const typed = ` ${inviteCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')} `;
    const clerk = createClient(app, await ok(accept(guest, typed)));
    expect(await ok(clerk.get('/me'))).toMatchObject({ status: 'active', role: { id: 'member' } });
    expect((await accept(guest, inviteCode)).body.code).toBe('invalid_code');
  });

  it('refuses a code after seven days, after a reissue and after a withdrawal', async () => {
    const { admin, guest, clock } = await startServer();
    const { id, inviteCode: expired } = await ok(invite(admin, 'clerk'));
    clock.advance(7 * DAY_MS);
    expect((await accept(guest, expired)).status).toBe(422);

    const replaced = await ok(admin.post(`/users/${id}/invitation`));
    const withdrawn = await ok(admin.post(`/users/${id}/invitation`));
    expect((await accept(guest, replaced.inviteCode)).status).toBe(422);
    await ok(admin.delete(`/users/${id}/invitation`));
    expect((await accept(guest, withdrawn.inviteCode)).status).toBe(422);
    expect((await ok(admin.get('/store'))).userCount).toBe(1);
  });

  it('resets a password with the same kind of code, which ends the old sessions', async () => {
    const { admin, guest, addUser } = await startServer();
    const member = await addUser('member');
    const { inviteCode } = await ok(admin.post(`/users/${member.userId}/invitation`));
    expect((await member.get('/me')).status).toBe(200);

    await ok(accept(guest, inviteCode, 'a different password'));
    expect((await member.get('/me')).status).toBe(401);
    const signIn = password => guest.post('/sessions', { email: member.email, password });
    expect((await signIn(PASSWORD)).status).toBe(401);
    expect((await signIn('a different password')).status).toBe(201);
  });

  it('counts addresses that differ in case or spaces as one', async () => {
    const { admin } = await startServer();
    await ok(invite(admin, 'clerk'));
    const again = await invite(admin, ' CLERK');
    expect([again.status, again.body.fields.email.code]).toEqual([409, 'email_taken']);
  });
});

describe('the user limit', () => {
  it('admits exactly five when many are invited at once', async () => {
    const { admin } = await startServer();
    const answers = await Promise.all([...'abcdefghij'].map(name => invite(admin, name)));
    expect(answers.filter(answer => answer.status === 201)).toHaveLength(4);
    expect(answers.find(answer => answer.status === 409).body.detail).toBe(
      'User limit reached (5). Request an extended licence.',
    );
    expect((await ok(admin.get('/users'))).total).toBe(5);
  });

  it('holds on reactivation, and a lowered limit still allows other changes', async () => {
    const { admin, addUser, setLicence } = await startServer();
    const [former, kept] = [await addUser('member'), await addUser('member')];
    await ok(admin.patch(`/users/${former.userId}`, { status: 'deactivated' }));
    await setLicence({ userLimit: 1 });
    const back = await admin.patch(`/users/${former.userId}`, { status: 'active' });
    expect(back.body.code).toBe('user_limit');
    expect((await admin.patch(`/users/${kept.userId}`, { roleId: 'editor' })).status).toBe(200);
  });
});

describe('the last administrator', () => {
  it('stays through deactivation, a role change and a role edit', async () => {
    const { admin } = await startServer();
    await ok(invite(admin, 'never-accepted', 'administrator'));
    const answers = [
      await admin.patch(`/users/${admin.userId}`, { status: 'deactivated' }),
      await admin.patch(`/users/${admin.userId}`, { roleId: 'editor' }),
      await admin.patch('/roles/administrator', { isAdmin: false }),
    ];
    expect(answers.map(answer => answer.body.code)).toEqual(Array(3).fill('last_administrator'));
    expect((await ok(admin.get('/me'))).role.isAdmin).toBe(true);
  });

  it('stays when two administrators demote each other at once', async () => {
    const { admin, addUser } = await startServer();
    const other = await addUser('administrator');
    const answers = await Promise.all([
      admin.patch(`/users/${other.userId}`, { roleId: 'member' }),
      other.patch(`/users/${admin.userId}`, { roleId: 'member' }),
    ]);
    expect(answers.map(answer => answer.status).sort()).toEqual([200, 403]);
  });
});

describe('deactivation', () => {
  it('ends sessions at once and for good, and refuses sign-in until reactivation', async () => {
    const { admin, guest, addUser } = await startServer();
    const member = await addUser('member');
    const signIn = () => guest.post('/sessions', { email: member.email, password: PASSWORD });
    await ok(admin.patch(`/users/${member.userId}`, { status: 'deactivated' }));
    expect((await member.get('/me')).status).toBe(401);
    expect((await signIn()).body.code).toBe('account_deactivated');

    await ok(admin.patch(`/users/${member.userId}`, { status: 'active' }));
    expect((await member.get('/me')).status).toBe(401);
    expect((await signIn()).status).toBe(201);
  });

  it('returns someone who never chose a password to invited, without the old code', async () => {
    const { admin, guest } = await startServer();
    const { id, inviteCode } = await ok(invite(admin, 'clerk'));
    await ok(admin.patch(`/users/${id}`, { status: 'deactivated' }));
    expect((await ok(admin.patch(`/users/${id}`, { status: 'active' }))).status).toBe('invited');
    expect((await accept(guest, inviteCode)).status).toBe(422);
  });
});
