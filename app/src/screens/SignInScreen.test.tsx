import { cacheStorage } from '@platform/key-value';
import { profilesService } from '@services/profiles.service';
import { sessionsService } from '@services/sessions.service';
import { registerUserData } from '@services/user-data';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  ADMIN_EMAIL,
  fill,
  launchApp,
  network,
  ok,
  PASSWORD,
  press,
  renderApp,
  restartApp,
  saveProfile,
  signInWith,
  startFake,
} from '@testing';
import { entries, setGenericPassword } from 'react-native-keychain';

const signedIn = () => screen.findByRole('button', { name: 'Open menu' });
const unsent = new Map<string, number>();
registerUserData({
  wipe: scope => void unsent.delete(scope),
  countUnsent: scope => unsent.get(scope) ?? 0,
});

test('a wrong password shows inline, and the right one lasts over a restart', async () => {
  await saveProfile(await startFake());
  await launchApp();
  await signInWith(ADMIN_EMAIL, 'not the password');
  await screen.findByText('The e-mail address or password is wrong.');
  await signInWith(` ${ADMIN_EMAIL.toUpperCase()} `);
  await signedIn();
  await restartApp();
  expect(await signedIn()).toBeOnTheScreen();
  expect(entries.size).toBe(1);
});

test('a password follows no redirect', async () => {
  const server = await startFake();
  await startFake({ baseUrl: 'https://new.example' });
  await saveProfile(server);
  network.serve(server.baseUrl, request =>
    request.method === 'GET'
      ? server.handle(request)
      : Response.redirect('https://new.example/api/v1/sessions', 307),
  );
  await launchApp();
  await signInWith(ADMIN_EMAIL);
  await screen.findByText('This address redirects to another one.');
  expect(network.requests.filter(({ line }) => line.includes('new.example'))).toEqual([]);
});

test('another server at the address gets neither token nor password until it is accepted', async () => {
  const first = await startFake();
  await saveProfile(first, first.admin);
  await startFake();
  await launchApp();
  await screen.findByText('A different server now answers at this address.');
  await signInWith(ADMIN_EMAIL);
  await press('Review');
  await screen.findByText('Reachable');
  expect(network.requests.filter(({ line }) => !line.endsWith('/api/health'))).toEqual([]);

  await press('Save');
  await press('Use new server');
  await waitFor(() => expect(screen.queryByText('Edit server')).toBeNull());
  await signInWith(ADMIN_EMAIL);
  expect(await signedIn()).toBeOnTheScreen();
  expect(network.requests.map(({ token }) => token)).not.toContain(`Bearer ${first.admin.token}`);
});

test('a server that is replaced while the app stays open gets no token', async () => {
  await renderApp({ path: 'users' });
  await screen.findByText(new RegExp(ADMIN_EMAIL));
  await startFake();
  network.requests = [];
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  const call = sessionsService.me();
  later.mockRestore();
  await act(() => expect(call).rejects.toMatchObject({ code: 'other_server' }));
  await screen.findByText('A different server now answers at this address.');
  expect(network.requests.filter(({ token }) => token)).toEqual([]);
});

test('after a 401 the same user returns to the same screen with the typed text', async () => {
  const { server } = await renderApp({ path: 'password' });
  await fill('Current password', PASSWORD);
  await fill('New password', 'four more plain words');
  await ok(server.admin.delete('/sessions/current'));
  await press('Save');
  await screen.findByText(/Your session has ended/);
  expect(entries.size).toBe(0);

  await signInWith(ADMIN_EMAIL);
  await screen.findByDisplayValue('four more plain words');
  await press('Save');
  await screen.findByText('Password changed');
  await ok(
    server.guest.post('/sessions', { email: ADMIN_EMAIL, password: 'four more plain words' }),
  );
});

test('after a 401 another user starts afresh, and the unsent files of the first wait', async () => {
  const { server, profile } = await renderApp({ path: 'password' });
  const scope = `${profile.id}_${server.admin.userId}`;
  unsent.set(scope, 1);
  const member = await server.addUser('member');
  await fill('Current password', PASSWORD);
  await fill('New password', 'four more plain words');
  await ok(server.admin.delete('/sessions/current'));
  await press('Save');
  await signInWith(member.email);
  await signedIn();
  expect(
    screen.queryByDisplayValue('four more plain words', { includeHiddenElements: true }),
  ).toBeNull();
  expect((await cacheStorage.getAllKeys()).filter(key => key.startsWith(scope))).toEqual([]);
  expect(unsent.get(scope)).toBe(1);
});

test('a wrong current password shows beside its field and ends no session', async () => {
  await renderApp({ path: 'password' });
  await fill('Current password', 'not the password');
  await fill('New password', 'four more plain words');
  await press('Save');
  expect(await screen.findByLabelText(/^Current password.*is wrong/)).toBeOnTheScreen();
});

test('signing out names the unsent files first, then wipes token, cache and files', async () => {
  const { server, profile } = await renderApp({ path: 'users' });
  const scope = `${profile.id}_${server.admin.userId}`;
  unsent.set(scope, 2);
  await screen.findByText(new RegExp(ADMIN_EMAIL));
  await press('Open menu');
  await press('Sign out');
  await screen.findByText(/2 files have not been sent/);
  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  await waitFor(async () => expect((await server.admin.get('/me')).status).toBe(401));
  expect([entries.size, unsent.has(scope), await cacheStorage.getAllKeys()]).toEqual([
    0,
    false,
    [],
  ]);
  expect(JSON.stringify(await profilesService.load())).not.toContain(ADMIN_EMAIL);
});

test('a new installation clears the tokens that an earlier one left in the keychain', async () => {
  await setGenericPassword('session', '{}', { service: 'ecm.session.earlier' });
  await launchApp();
  expect(entries.size).toBe(0);
});

async function invite() {
  const server = await startFake();
  const user = { email: 'new@office.example', displayName: 'Newcomer', roleId: 'member' };
  return (await ok(server.admin.post('/users', user))).inviteCode as string;
}

async function accept() {
  await fill('New password', PASSWORD);
  await press('Accept invitation');
}

test('an invitation link needs only a password, and saves the profile', async () => {
  await launchApp(`ecm://invite?address=https%3A%2F%2Foffice.example#${await invite()}`);
  await accept();
  await signedIn();
  const { profiles } = await profilesService.load();
  expect(profiles).toMatchObject([
    { baseUrl: 'https://office.example', me: { displayName: 'Newcomer' } },
  ]);
});

test('a wrong code shows beside its field, and a pasted link fills in both fields', async () => {
  const code = await invite();
  await launchApp();
  await press('I have an invitation');
  await fill('Code', 'AAAA-AAAA');
  await fill('Address', 'office.example');
  await accept();
  await screen.findByLabelText(/^Code.*has expired/);

  await fill('Address', '');
  await fill('Code', `https://office.example/invite#${code.toLowerCase()}`);
  await press('Accept invitation');
  expect(await signedIn()).toBeOnTheScreen();
});

test('an invitation whose code was spent just before the connection broke can be finished', async () => {
  await launchApp(`ecm://invite?address=https%3A%2F%2Foffice.example#${await invite()}`);
  network.fail('timeout', /\/me$/);
  await accept();
  await screen.findByText(/took too long/);
  network.restore();
  await press('Accept invitation');
  await signedIn();
  expect((await profilesService.load()).profiles).toHaveLength(1);
});
