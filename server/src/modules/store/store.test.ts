import { expect, it } from 'vitest';
import { createClient, ok, PASSWORD, startServer } from '../../testing/vitest';
import { issueSetupCode } from './setup';

const first = {
  email: 'owner@office.example',
  displayName: 'Owner',
  password: PASSWORD,
  timeZone: ' america/new york ',
  currency: 'usd',
};

it('starts with one administrator, an empty Inbox and no record sets', async () => {
  const { app, guest, context } = await startServer({ setUp: false });
  const code = await issueSetupCode(context);
  const owner = createClient(app, await ok(guest.post('/setup', { ...first, code })));

  expect(await ok(owner.get('/store'))).toMatchObject({
    timeZone: 'America/New_York',
    currency: 'USD',
    userCount: 1,
    itemCount: 0,
    licenceLimits: { stores: 1, users: 5, items: 10_000 },
  });
  expect((await ok(owner.get('/me'))).role.isAdmin).toBe(true);
  expect((await ok(owner.get('/folders'))).items).toMatchObject([{ name: 'Inbox', fileCount: 0 }]);
  expect((await ok(owner.get('/record-sets'))).total).toBe(0);
});

it('refuses set-up with a wrong code, and a second data store', async () => {
  const { guest, context } = await startServer({ setUp: false });
  const code = await issueSetupCode(context);
  expect((await guest.post('/setup', { ...first, code: 'GUESS' })).body.code).toBe('invalid_code');

  const setUp = email => guest.post('/setup', { ...first, email, code });
  const answers = await Promise.all([setUp('a@office.example'), setUp('b@office.example')]);
  expect(answers.map(answer => answer.body.code).sort()).toEqual(['store_limit', undefined]);
});

it.each([
  [{ timeZone: 'Berlin' }, 'invalid_time_zone'],
  [{ timeZone: '+01:00' }, 'invalid_time_zone'],
  [{ currency: '€' }, 'invalid_currency'],
  [{ name: '  ' }, 'required'],
  [{ userLimit: 99 }, 'unknown_key'],
])('refuses the setting %j', async (change, code) => {
  const { admin } = await startServer();
  const { body } = await admin.patch('/store', change);
  expect(body.fields[Object.keys(change)[0]].code).toBe(code);
});

it('tells anyone its health, with the same id as the store', async () => {
  const { app, admin } = await startServer();
  const { id } = await ok(admin.patch('/store', { name: 'Office' }));
  expect((await app.inject('/api/health')).json()).toEqual({
    product: 'ecm',
    serverId: id,
    name: 'Office',
    version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
    api: { min: 1, max: 1 },
    maxUploadBytes: 52_428_800,
    time: '2026-03-02T08:00:00.000Z',
  });
});
