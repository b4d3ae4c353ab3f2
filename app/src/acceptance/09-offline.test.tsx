import { addRecordSet } from '@ecm/server/testing';
import { screen } from '@testing-library/react-native';
import { network, renderApp, restartApp, startFake } from '@testing';

test('Offline: a list shows from the cache with the banner, and Edit is disabled', async () => {
  const server = await startFake();
  const set = await addRecordSet(server.admin);
  await set.add({ number: 'R-1' });
  let { user } = await renderApp({ server, as: 'editor', path: set.path });
  await user.press(await screen.findByText('R-1'));
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeEnabled();

  network.fail('offline');
  user = await restartApp(set.path);

  const row = await screen.findByRole('row', { name: /R-1/ });
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add entry' })).toBeDisabled();
  await user.press(row);
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
