import { ok, renderApp, startFake } from '@testing';
import { press } from '@testing/controls';
import { screen } from '@testing-library/react-native';

test('User limit', async () => {
  const server = await startFake();
  for (let added = 0; added < 4; added++) {
    await server.addUser('member');
  }
  const { user } = await renderApp({ server, path: 'users' });
  expect(await screen.findByText('5 of 5 users')).toBeOnTheScreen();

  await press(user, 'Invite a user');
  await user.paste(await screen.findByLabelText('E-mail'), 'sixth@office.example');
  await user.paste(screen.getByLabelText('Name'), 'Sixth');
  await press(user, 'Invite');

  expect(
    await screen.findByText('User limit reached (5). Request an extended licence.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sixth@office.example');
  expect((await ok(server.admin.get('/users'))).total).toBe(5);
});
