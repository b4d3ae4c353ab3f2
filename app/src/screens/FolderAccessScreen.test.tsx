import { namesAt } from '@ecm/server/testing';
import { ok, renderApp } from '@testing';
import { screen, waitFor, within } from '@testing-library/react-native';
import { pressButton, startOffice } from '@testing/files';

const grant = async (user, role: string, right: string) =>
  user.press(within(await screen.findByLabelText(role)).getByRole('tab', { name: right }));

test('a new subfolder can be private from its first moment', async () => {
  const { server, admin, notices } = await startOffice();
  const { user } = await renderApp({ server, path: `files/${notices}` });
  await pressButton(user, 'New folder');
  await user.type(await screen.findByLabelText('Name'), 'Private');
  await user.press(screen.getByRole('switch', { name: 'Same as “Notices”' }));
  await grant(user, 'Member', 'No access');
  await pressButton(user, 'Create');

  await waitFor(async () => expect(await namesAt(admin, '/folders')).toContain('Private'));
  expect(await namesAt(await server.addUser('member'), '/folders')).toEqual(['Inbox', 'Notices']);
  expect(await namesAt(await server.addUser('editor'), '/folders')).toContain('Private');
});

test('an editor is shown who will have access, and a taken name beside its field', async () => {
  const { server } = await startOffice();
  const { user } = await renderApp({ server, as: 'editor', path: 'new-folder' });
  await user.type(await screen.findByLabelText('Name'), 'notices');
  expect(screen.getAllByText(/^(Write|Read|No access)$/).map(tag => tag.props.children)).toEqual([
    'Write',
    'Write',
    'No access',
  ]);
  expect(screen.queryByRole('tab')).toBeNull();
  await pressButton(user, 'Create');
  expect(await screen.findByLabelText(/^Name.*already used/)).toBeOnTheScreen();
});

test('a right that a folder above keeps from working is saved, with a warning', async () => {
  const { server, admin, year } = await startOffice();
  const { user } = await renderApp({ server, path: `folders/${year}/access` });
  await user.press(await screen.findByRole('switch'));
  await grant(user, 'Member', 'Read');
  expect(screen.getByText('Has no effect until this role can read “Accounts”.')).toBeOnTheScreen();
  await pressButton(user, 'Save');
  await screen.findByText('Access saved');
  expect(await ok(admin.get(`/folders/${year}`))).toMatchObject({
    readRoleIds: ['editor', 'member'],
    writeRoleIds: ['editor'],
  });
});
