import { PASSWORD } from '@ecm/server/testing';
import { network, ok, renderApp, startFake } from '@testing';
import { gone, pick, press } from '@testing/controls';
import { screen } from '@testing-library/react-native';
import Share from 'react-native-share';

const userNamed = async (server, name) =>
  (await ok(server.admin.get('/users'))).items.find(user => user.displayName === name);

async function sharedCode(user) {
  await press(user, 'Share');
  const { message } = jest.mocked(Share.open).mock.lastCall![0];
  await press(user, 'Done');
  return /https:\S+\/invite#(\S+)/.exec(message!)![1];
}

const accept = (server, code) =>
  server.guest.post('/invitations/accept', { code, password: PASSWORD });

test('an invitation is shared as a link, and can be reissued and withdrawn', async () => {
  const { user, server } = await renderApp({ path: 'users' });
  await press(user, 'Invite a user');
  await user.paste(await screen.findByLabelText('E-mail'), ' Clerk@Office.example ');
  await user.paste(screen.getByLabelText('Name'), 'Clerk');
  await pick(user, 'Role', 'Editor');
  await press(user, 'Invite');
  const first = await sharedCode(user);
  expect(await userNamed(server, 'Clerk')).toMatchObject({
    email: 'clerk@office.example',
    roleId: 'editor',
  });

  await press(user, /^Clerk/);
  await press(user, /^New invitation link/);
  expect(await sharedCode(user)).not.toBe(first);
  expect((await accept(server, first)).status).toBe(422);
  await gone('Link for Clerk');

  await press(user, /^Clerk/);
  await press(user, 'Withdraw invitation');
  await press(user, 'Withdraw');
  expect(await screen.findByText('1 of 5 users')).toBeOnTheScreen();
  expect(await userNamed(server, 'Clerk')).toBeUndefined();
});

test("the server's refusal of an address shows at that field, and leaving asks first", async () => {
  const { user } = await renderApp({ path: 'users/new' });
  await user.paste(await screen.findByLabelText('E-mail'), 'admin@office.example');
  await user.paste(screen.getByLabelText('Name'), 'Twin');
  await press(user, 'Invite');
  expect(
    await screen.findByLabelText('E-mail, A user with this e-mail address exists already.'),
  ).toBeOnTheScreen();

  await press(user, 'Cancel');
  await press(user, 'Keep editing');
  await gone('Discard your changes?');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Twin');

  await press(user, 'Close');
  await press(user, 'Discard');
  expect(await screen.findByText('At a glance')).toBeOnTheScreen();
});

test('a user gets another role, a password reset, and is deactivated and reactivated', async () => {
  const server = await startFake();
  await server.addUser('member', 'Clerk');
  const { user } = await renderApp({ server, path: 'users' });

  await press(user, /^Clerk/);
  await press(user, 'Change role');
  await press(user, 'Editor');
  await screen.findByText('Clerk now has the role Editor');

  await press(user, /^Clerk.*Editor/);
  await press(user, /^Reset password/);
  await ok(accept(server, await sharedCode(user)));
  await gone('Link for Clerk');

  await press(user, /^Clerk.*Active/);
  await press(user, 'Deactivate');
  await screen.findByText('Deactivate Clerk?');
  await press(user, 'Deactivate');
  await gone('Deactivate Clerk?');
  await press(user, /^Clerk.*Deactivated/);
  await press(user, 'Reactivate');
  await screen.findByText('Clerk is reactivated');
  expect(await userNamed(server, 'Clerk')).toMatchObject({ roleId: 'editor', status: 'active' });
});

test('a form keeps its text and blocks saving once the server is out of reach', async () => {
  const { user } = await renderApp({ path: 'users/new' });
  await user.paste(await screen.findByLabelText('E-mail'), 'clerk@office.example');
  await user.paste(screen.getByLabelText('Name'), 'Clerk');
  network.fail('offline');
  await press(user, 'Invite');

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clerk');
});

test('an API token works with its role, is shown once and can be revoked', async () => {
  const { user, server } = await renderApp({ path: 'tokens' });
  await press(user, 'New API token');
  await user.paste(await screen.findByLabelText('Name'), 'Scanner');
  await press(user, 'Create');
  await press(user, 'Share');
  const token = jest.mocked(Share.open).mock.lastCall![0].message!;
  const status = async () =>
    (await server.app.inject({ url: '/api/v1/me', headers: { authorization: `Bearer ${token}` } }))
      .statusCode;
  expect(await status()).toBe(200);

  await press(user, 'Done');
  await gone(token);
  await press(user, 'Revoke Scanner');
  await press(user, 'Revoke');
  expect(await screen.findByText('No API tokens')).toBeOnTheScreen();
  expect(await status()).toBe(401);
});
