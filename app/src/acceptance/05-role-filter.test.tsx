import { addRecordSet } from '@ecm/server/testing';
import { screen } from '@testing-library/react-native';
import { renderApp, restartApp, startFake } from '@testing';

test('Role filter: a closed record set is not in the menu, and its URL gives 403', async () => {
  const server = await startFake();
  await addRecordSet(server.admin);
  const access = [{ roleId: 'member', canRead: false, canWrite: false }];
  const contracts = await addRecordSet(server.admin, { name: 'Contracts', access });
  const { user, me } = await renderApp({ server, as: 'member' });

  await user.press(await screen.findByRole('button', { name: 'Open menu' }));
  expect(await screen.findByRole('button', { name: /Invoices/ })).toBeOnTheScreen();
  expect(screen.queryByText('Contracts')).toBeNull();

  expect((await me.get(`${contracts.path}/items`)).status).toBe(403);
  await restartApp(contracts.path);
  expect(await screen.findByText('You do not have access to this.')).toBeOnTheScreen();
});
