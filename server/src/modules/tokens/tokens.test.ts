import { expect, it } from 'vitest';
import { uploaded } from '../../testing/upload';
import { createClient, ok, startServer } from '../../testing/vitest';

it('takes no seat, is shown once, never expires, and stops when revoked', async () => {
  const { app, admin, clock, setLicence, signInAs, runChores } = await startServer();
  await setLicence({ userLimit: 1 });
  const { token, ...listed } = await ok(
    admin.post('/tokens', { name: 'Scanner', roleId: 'member' }),
  );
  expect((await ok(admin.get('/tokens'))).items).toEqual([listed]);
  expect((await ok(admin.get('/store'))).userCount).toBe(1);
  expect((await ok(admin.get('/users'))).total).toBe(1);

  clock.set('2036-01-01T00:00:00Z');
  await runChores();
  const scanner = createClient(app, { token });
  const file = await uploaded(scanner, 'inbox', 'scan.txt');

  const later = await signInAs(admin.userId);
  await ok(later.delete(`/tokens/${listed.id}`));
  expect((await scanner.get('/me')).status).toBe(401);
  expect((await ok(later.get(`/files/${file.id}`))).uploadedByName).toBe('Scanner');
  expect((await later.delete('/roles/member')).status).toBe(204);
});

it('does not stand in for the last administrator, and makes no further tokens', async () => {
  const { app, admin } = await startServer();
  const request = { name: 'Sync', roleId: 'administrator' };
  const sync = createClient(app, await ok(admin.post('/tokens', request)));
  const off = await sync.patch(`/users/${admin.userId}`, { status: 'deactivated' });
  expect(off.body.code).toBe('last_administrator');
  expect((await sync.post('/tokens', request)).body.code).toBe('person_only');
});
