import { profilesService } from '@services/profiles.service';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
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

const USERS = /GET .*\/users$/;

async function officeWith(name: string, baseUrl = 'https://office.example') {
  const server = await startFake({ baseUrl });
  await server.addUser('member', name);
  return server;
}

async function openUsers() {
  await press('Open menu');
  await press('Users');
}

async function switchTo(label: string) {
  await press('Open menu');
  await press('Settings');
  await press(/^Server/);
  await press(new RegExp(`^${label}`));
}

test('a list stays readable offline over a restart, and is renewed once the server is back', async () => {
  const { server } = await renderApp({ server: await officeWith('Bookkeeper'), path: 'users' });
  await screen.findByText('Bookkeeper');
  network.fail('offline');
  await restartApp('users');
  await screen.findByText('Bookkeeper');
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  await server.addUser('member', 'Caretaker');
  network.restore();
  await screen.findByText('Caretaker');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a silent address does not keep the cache waiting for the time-out', async () => {
  const { server } = await renderApp({ server: await officeWith('Bookkeeper'), path: 'users' });
  await screen.findByText('Bookkeeper');
  await server.addUser('member', 'Caretaker');
  const release = network.hold(/health/);
  await restartApp('users');
  await screen.findByText('Bookkeeper');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  const [{ lastVerdict }] = (await profilesService.load()).profiles;
  expect(lastVerdict.reason).not.toBe('timed_out');

  release();
  await screen.findByText('Caretaker');
  expect(screen.queryByText('Offline')).toBeNull();
});

test('a change made as the connection breaks needs a connection, and is not queued', async () => {
  await renderApp({ path: 'password' });
  await fill('Current password', PASSWORD);
  await fill('New password', 'four more plain words');
  network.fail('offline');
  await press('Save');
  await screen.findByText('Offline');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();

  network.requests = [];
  network.restore();
  await waitFor(() => expect(screen.queryByText('Offline')).toBeNull());
  expect(network.requests.filter(({ line }) => line.startsWith('POST'))).toEqual([]);
});

test('a time-out offers a retry, and is not taken for being offline', async () => {
  network.fail('timeout', USERS);
  await renderApp({ server: await officeWith('Bookkeeper'), path: 'users' });
  await screen.findByText(/took too long/);
  expect(screen.queryByText('Offline')).toBeNull();
  network.restore();
  await press('Retry');
  expect(await screen.findByText('Bookkeeper')).toBeOnTheScreen();
});

test('what was refused with 403 is gone from the offline cache too', async () => {
  await renderApp({ server: await officeWith('Bookkeeper'), path: 'users' });
  await screen.findByText('Bookkeeper');
  network.fail(403, USERS);
  await restartApp('users');
  await screen.findByText('You do not have access to this.');
  network.restore();
  network.fail('offline');
  await restartApp('users');
  await screen.findByText('Needs connection');
  expect(screen.queryByText('Bookkeeper')).toBeNull();
});

test.each([
  [{ min: 2, max: 3 }, /Update the app/],
  [{ min: 0, max: 0 }, /Update the server/],
])('a server that has moved to API %j says what to update', async (api, advice) => {
  const server = await startFake();
  await saveProfile(server, server.admin);
  network.serve(server.baseUrl, async request =>
    Response.json({ ...(await (await server.handle(request)).json()), api }),
  );
  await launchApp('users');
  expect(await screen.findByText(advice)).toBeOnTheScreen();
});

test('nothing of the earlier account shows after changing server and user and going offline', async () => {
  const home = await officeWith('Gardener', 'https://home.example');
  const second = await home.addUser('administrator');
  await saveProfile(home, undefined, 'Home');
  await renderApp({ server: await officeWith('Bookkeeper'), path: 'users' });
  await screen.findByText('Bookkeeper');
  await press('Open menu');
  await press('Sign out');
  await screen.findByText('Sign out of Office?');
  await press('Sign out');
  await press(/^Change server/);
  await press(/^Home/);
  await signInWith(second.email);
  await screen.findByRole('button', { name: 'Open menu' });

  network.fail('offline');
  await openUsers();
  await screen.findByText('Needs connection');
  expect(screen.queryByText('Bookkeeper', { includeHiddenElements: true })).toBeNull();
});

test('switching keeps both signed in, and a reply that arrives late is discarded', async () => {
  const home = await officeWith('Gardener', 'https://home.example');
  await saveProfile(home, home.admin, 'Home');
  const release = network.hold(/office.*\/users$/);
  const { server } = await renderApp({ server: await officeWith('Bookkeeper'), path: 'users' });
  await waitFor(() => expect(network.requests.some(({ line }) => USERS.test(line))).toBe(true));
  await switchTo('Home');
  await openUsers();
  await screen.findByText('Gardener');
  await act(async () => release());
  expect(screen.queryByText('Bookkeeper')).toBeNull();

  network.fail('offline');
  await restartApp('users');
  await screen.findByText('Gardener');
  network.restore();
  await switchTo('Office');
  await openUsers();
  await screen.findByText('Bookkeeper');
  const strays = network.requests.filter(
    ({ line, token }) => line.includes('home.example') && token?.includes(server.admin.token),
  );
  expect(strays).toEqual([]);
  await ok(home.admin.get('/me'));
});
