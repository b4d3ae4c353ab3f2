import { profilesService } from '@services/profiles.service';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  ADMIN_EMAIL,
  failure,
  fill,
  launchApp,
  network,
  ok,
  press,
  renderApp,
  restartApp,
  saveProfile,
  signInWith,
  startFake,
} from '@testing';
import { Linking } from 'react-native';
import { entries } from 'react-native-keychain';

const saved = async () => (await profilesService.load()).profiles;
const signedIn = () => screen.findByRole('button', { name: 'Open menu' });

async function testAddress(address: string) {
  await fill('Address', address);
  await press('Test');
}

describe('an address is kept on every request', () => {
  test.each([
    ['a sub-path', 'https://office.example/records/', 'https://office.example/records'],
    ['no port, which means 443', 'Office.Example', 'https://office.example'],
    ['a port and a closing slash', 'https://office.example:8443/', 'https://office.example:8443'],
    ['an IPv6 literal', 'https://[fd00::10]:8443', 'https://[fd00::10]:8443'],
    ['an umlaut', 'https://müller.example', 'https://xn--mller-kva.example'],
  ])('with %s', async (_, typed, baseUrl) => {
    await startFake({ baseUrl });
    await launchApp('connect');
    await fill('Address', typed);
    await press('Save');
    await signInWith(ADMIN_EMAIL);
    await signedIn();

    const outside = network.requests.filter(({ line }) => !line.includes(` ${baseUrl}/api/`));
    expect(outside).toEqual([]);
    await restartApp(`connect?profileId=${(await saved())[0].id}`);
    expect(screen.getByDisplayValue(baseUrl)).toBeOnTheScreen();
  });
});

test.each([
  ['https://office.example:8443', 'https://office.example:8443/'],
  ['https://xn--mller-kva.example', 'müller.example'],
])('adding %s again as %s warns of the duplicate', async (baseUrl, typed) => {
  await saveProfile(await startFake({ baseUrl }));
  await launchApp('connect');
  await fill('Address', typed);
  expect(await screen.findByText(/already saved as “Office”/)).toBeOnTheScreen();
});

test('a passed test shows the name, the version and the round-trip time', async () => {
  const server = await startFake();
  await ok(server.admin.patch('/store', { name: 'Head office' }));
  await launchApp('connect');
  await testAddress('office.example');
  expect(
    await screen.findByText(/^Head office, version [\d.]+ · answered in \d+ ms$/),
  ).toBeOnTheScreen();

  await fill('Address', 'other.example');
  expect(screen.queryByText('Reachable')).toBeNull();
});

test('a web page is not a compatible server, and is not saved', async () => {
  network.serve('https://office.example', () => new Response('<html>Welcome</html>'));
  await launchApp('connect');
  await fill('Address', 'office.example');
  await press('Save');
  expect(await screen.findByText('Not a compatible server')).toBeOnTheScreen();
  expect(screen.getByText(/A web or login page answered/)).toBeOnTheScreen();
  expect(await screen.findByText('Not saved: the test must succeed first.')).toBeOnTheScreen();
  expect(await saved()).toEqual([]);
});

test("an untrusted certificate leads to the steps and to the server's CA", async () => {
  network.serve('https://office.example', () => {
    throw failure('Trust anchor for certification path not found.');
  });
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await launchApp('connect');
  await testAddress('office.example');
  await screen.findByText(/The certificate is not trusted/);
  await press('Trust the certificate');
  expect(await screen.findByText(/Certificate Trust Settings/)).toBeOnTheScreen();
  await press('Download certificate');
  expect(Linking.openURL).toHaveBeenCalledWith('https://office.example/ca.crt');
});

test('a redirect offers the final address, which is then saved', async () => {
  await startFake({ baseUrl: 'https://new.example' });
  network.serve('https://old.example', () =>
    Response.redirect('https://new.example/api/health', 307),
  );
  await launchApp('connect');
  await testAddress('old.example');
  await screen.findByText('The server is at https://new.example');
  await press('Use the new address');
  await screen.findByText('Reachable');
  await press('Save');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(await saved()).toMatchObject([{ baseUrl: 'https://new.example', isActive: true }]);
});

test('a test can be cancelled, and its late reply never replaces a newer result', async () => {
  await startFake();
  await launchApp('connect');
  const release = network.hold(/health/);
  await testAddress('office.example');
  await press('Stop test');
  network.fail('offline');
  await press('Test');
  await screen.findByText('Unreachable');
  release();
  await fill('Label', 'Office');
  expect(screen.getByText(/The name was not found/)).toBeOnTheScreen();
});

test('a connect link fills in the form, and neither calls nor saves by itself', async () => {
  await launchApp('ecm://connect?address=https%3A%2F%2Foffice.example&label=Branch');
  expect(screen.getByDisplayValue('https://office.example')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Branch')).toBeOnTheScreen();
  expect(screen.getByText(/Save it only if you know this address/)).toBeOnTheScreen();
  expect([network.requests, await saved()]).toEqual([[], []]);
});

test('a link that arrives while the form is open fills it in anew', async () => {
  jest.mocked(Linking.addEventListener).mockClear();
  await launchApp('ecm://connect?address=office.example');
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  await act(async () => onLink({ url: 'ecm://connect?address=home.example' }));
  expect(await screen.findByDisplayValue('home.example')).toBeOnTheScreen();
});

test('a card keeps its last result over a restart', async () => {
  await saveProfile(await startFake());
  await launchApp('servers');
  network.serve('https://office.example', () => new Response('', { status: 502 }));
  await press('Test');
  await screen.findByText(/the server behind it is down/);
  await restartApp('servers');
  expect(screen.getByText('Unreachable')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

async function edit(label: string, text: string) {
  await press('More for Office');
  await press('Edit');
  await fill(label, text);
  await press('Save');
}

test('a changed label needs no test and no new sign-in', async () => {
  await renderApp({ path: 'servers' });
  network.fail('offline');
  await edit('Label', 'Branch');
  await screen.findByRole('button', { name: 'More for Branch' });
  expect(screen.getByText('Signed in as Admin')).toBeOnTheScreen();
});

test('a changed address needs a new sign-in, and never gets the old token', async () => {
  const { server } = await renderApp({ path: 'servers' });
  network.serve('https://vpn.example', request =>
    server.handle(new Request(request.url.replace('vpn', 'office'), request)),
  );
  await edit('Address', 'vpn.example');
  await screen.findByRole('button', { name: 'Sign in' });
  expect(entries.size).toBe(0);
  expect(network.requests.filter(({ line, token }) => token && line.includes('vpn'))).toEqual([]);
});

test('deleting the active profile asks for another, and wipes its token', async () => {
  const home = await startFake({ baseUrl: 'https://home.example' });
  await saveProfile(home, home.admin, 'Home');
  await renderApp({ path: 'servers' });
  await press('More for Office');
  await press('Delete');
  await screen.findByText('Delete Office?');
  await press('Delete');
  await screen.findByText('Pick another server');
  expect(await saved()).toHaveLength(2);
  await press(/^Home/);
  await signedIn();
  expect(await saved()).toMatchObject([{ label: 'Home', isActive: true }]);
  await waitFor(() => expect([...entries.keys()]).toEqual(['ecm.session.profile-1']));
});

test('a profile that the device cannot store is reported, and the form keeps its text', async () => {
  await startFake();
  await launchApp('connect');
  jest.spyOn(profilesService, 'save').mockRejectedValueOnce(new Error('database or disk is full'));
  await fill('Address', 'office.example');
  await press('Save');
  expect(await screen.findByText(/could not store the change/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('office.example')).toBeOnTheScreen();
});
