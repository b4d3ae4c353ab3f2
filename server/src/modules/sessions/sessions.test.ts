import { DAY_MS, MINUTE_MS } from '@ecm/core/common';
import { describe, expect, it } from 'vitest';
import { ADMIN_EMAIL, createClient, ok, PASSWORD, startServer } from '../../testing/vitest';

const signIn = (guest, password = PASSWORD, email = ADMIN_EMAIL, from?: string) =>
  guest.post('/sessions', { email, password }, from ? { 'x-forwarded-for': from } : {});
const guess = (times: number, attempt) => Promise.all(Array.from({ length: times }, attempt));

describe('sign-in', () => {
  it('takes the address in any case and gives a token for 30 days', async () => {
    const { app, guest, clock } = await startServer();
    const session = await ok(signIn(guest, PASSWORD, ' Admin@Office.example '));
    expect(session.expiresAt).toBe('2026-04-01T08:00:00.000Z');
    const client = createClient(app, session);
    clock.advance(30 * DAY_MS - 1);
    expect((await client.get('/me')).status).toBe(200);
    clock.advance(1);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('answers an unknown address and a wrong password alike', async () => {
    const { guest } = await startServer();
    const unknown = await signIn(guest, PASSWORD, 'nobody@office.example');
    const wrong = await signIn(guest, 'not the password');
    expect([unknown.status, unknown.body.code]).toEqual([401, 'wrong_credentials']);
    expect(wrong.body).toEqual(unknown.body);
  });

  it('stores the password as Argon2id and no token in the clear', async () => {
    const { admin, context } = await startServer();
    const rows = table => context.database.read.selectFrom(table).selectAll().execute();
    expect((await rows('users'))[0].passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(JSON.stringify(await rows('sessions'))).not.toContain(admin.token);
  });

  it('ends only the current session at sign-out', async () => {
    const { admin, signInAs } = await startServer();
    const other = await signInAs(admin.userId);
    expect((await admin.delete('/sessions/current')).status).toBe(204);
    expect([(await admin.get('/me')).status, (await other.get('/me')).status]).toEqual([401, 200]);
  });
});

describe('throttling', () => {
  it('allows ten failed tries in 15 minutes, also when they come at once', async () => {
    const { guest, clock } = await startServer();
    const answers = await guess(14, () => signIn(guest, 'wrong'));
    expect(answers.filter(answer => answer.status === 401)).toHaveLength(10);
    const locked = await signIn(guest);
    expect([locked.status, locked.headers['retry-after']]).toEqual([429, '900']);
    clock.advance(15 * MINUTE_MS);
    expect((await signIn(guest)).status).toBe(201);
  });

  it('does not count right passwords, not even many at once', async () => {
    const { guest } = await startServer();
    const answers = await guess(25, () => signIn(guest));
    expect(answers.map(answer => answer.status)).toEqual(Array(25).fill(201));
  });

  it("keeps a stranger's guesses from locking out the owner behind a proxy", async () => {
    const { guest } = await startServer({ options: { behindProxy: true } });
    await guess(10, (_, n) => signIn(guest, 'wrong', ADMIN_EMAIL, `192.0.2.${n}, 192.0.2.99`));
    expect((await signIn(guest, PASSWORD, ADMIN_EMAIL, '192.0.2.99')).status).toBe(429);
    expect((await signIn(guest, PASSWORD, ADMIN_EMAIL, '192.0.2.1')).status).toBe(201);
  });

  it('ignores a forwarded address when there is no proxy', async () => {
    const { guest } = await startServer();
    await guess(10, (_, n) => signIn(guest, 'wrong', ADMIN_EMAIL, `192.0.2.${n}`));
    expect((await signIn(guest, PASSWORD, ADMIN_EMAIL, '192.0.2.77')).status).toBe(429);
  });
});

describe('changing the password', () => {
  it('needs the current one and a new one of ten characters', async () => {
    const { admin } = await startServer();
    const change = (currentPassword, newPassword) =>
      admin.post('/me/password', { currentPassword, newPassword });
    const wrong = await change('wrong', 'long enough now');
    expect([wrong.status, wrong.body.fields.currentPassword.code]).toEqual([422, 'wrong_password']);
    expect((await change(PASSWORD, 'short')).body.fields.newPassword).toMatchObject({
      code: 'too_short',
      params: { min: 10 },
    });
  });

  it('ends the other sessions, and takes accents in either Unicode form', async () => {
    const { admin, guest, signInAs } = await startServer();
    const other = await signInAs(admin.userId);
    const newPassword = 'größere Käsebrötchen';
    await ok(admin.post('/me/password', { currentPassword: PASSWORD, newPassword }));
    expect([(await admin.get('/me')).status, (await other.get('/me')).status]).toEqual([200, 401]);
    expect((await signIn(guest, newPassword.normalize('NFD'))).status).toBe(201);
  });
});
