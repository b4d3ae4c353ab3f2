import { pathOf } from '@platform/local-file';
import { screen, waitFor } from '@testing-library/react-native';
import { network, ok, renderApp, restartApp, startFake } from '@testing';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

test('a clock tap offline is blocked and not queued', async () => {
  const { user, me } = await renderApp({ as: 'member', path: 'time' });
  await screen.findByText('No entries today');
  expect(screen.queryByText('Monthly report')).toBeNull();
  network.fail('offline');
  await user.press(screen.getByRole('button', { name: 'Clock in' }));
  await screen.findAllByText(/Needs connection/);
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();

  network.restore();
  await restartApp('time');
  await screen.findByText('Not clocked in');
  expect((await ok(me.get('/time-entries'))).total).toBe(0);
});

test('the report states its rule and zone, and flags a forgotten clock-out', async () => {
  const server = await startFake();
  await ok(server.admin.post('/time/clock-in'));
  server.clock.set('2026-03-03T08:00:00Z');
  await renderApp({ server, path: 'time/report?date=2026-03-01' });
  await screen.findByText(/counts on the day it began, in the time zone Europe\/Berlin/);
  expect(screen.getByRole('button', { name: /Over 16 h/ })).toBeOnTheScreen();
});

test('the CSV is shared as a file with one byte order mark, under a safe name', async () => {
  const server = await startFake();
  await ok(server.admin.patch('/me', { displayName: 'Jürgen/Groß' }));
  const { user } = await renderApp({ server, path: 'time/report?date=2026-03-01' });
  await user.press(await screen.findByRole('button', { name: 'Export CSV' }));
  await waitFor(() => expect(Share.open).toHaveBeenCalled());

  const path = pathOf(Share.open.mock.lastCall[0].url);
  expect(path).toMatch(/shared-text\/[^/]*Groß 2026-03.csv$/);
  expect(await BlobUtil.fs.readFile(path, 'utf8')).toMatch(/^\ufeffName,.*Jürgen\/Groß/s);
});
