import type { Client } from '@ecm/server/testing';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
// eslint-disable-next-line no-restricted-imports -- the root component has no alias
import { App } from '../App';
import { saveProfile } from './device';
import { startFake, type Fake } from './fake';

/** Starts the app on what the device has stored. `path` is a route's path, or a whole ecm:// link. */
export async function launchApp(path?: string) {
  const link = path && (path.includes('://') ? path : `ecm://${path.replace(/^\//, '')}`);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ?? null);
  await render(<App />);
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  return userEvent.setup();
}

/** Ends the app and starts it again. Only storage and the keychain survive. */
export async function restartApp(path?: string) {
  await act(() => new Promise(resolve => setImmediate(resolve)));
  await screen.unmount();
  return launchApp(path);
}

interface Start {
  /** A fake that the test has filled; a new one by default. */
  server?: Fake;
  /** A role id, for which a user is made, or one of the server's clients. */
  as?: string | Client;
  path?: string;
}

/** The whole app, signed in. */
export async function renderApp({ server: given, as = 'administrator', path }: Start = {}) {
  const server = given ?? (await startFake());
  const roleUser = (role: string) =>
    role === 'administrator' ? server.admin : server.addUser(role);
  const me = typeof as === 'string' ? await roleUser(as) : as;
  const profile = await saveProfile(server, me);
  return { server, me, profile, user: await launchApp(path) };
}
