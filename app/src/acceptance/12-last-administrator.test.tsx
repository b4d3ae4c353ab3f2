import { ok, renderApp } from '@testing';
import { press } from '@testing/controls';
import { screen } from '@testing-library/react-native';

test('Last administrator', async () => {
  const { user, server } = await renderApp({ path: 'users' });
  await press(user, /Admin \(you\)/);
  await press(user, 'Deactivate');
  await screen.findByText('Deactivate Admin?');
  await press(user, 'Deactivate');

  expect(
    await screen.findByText('At least one active administrator must remain.'),
  ).toBeOnTheScreen();
  expect(await ok(server.admin.get('/me'))).toMatchObject({ status: 'active' });
});
