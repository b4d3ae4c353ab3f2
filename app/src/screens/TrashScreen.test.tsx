import { madeFolder, namesAt } from '@ecm/server/testing';
import { ok, renderApp } from '@testing';
import { screen } from '@testing-library/react-native';
import { pressButton, startOffice } from '@testing/files';

test('restoring beside a namesake says the new name', async () => {
  const { server, admin, accounts, year } = await startOffice();
  await ok(admin.delete(`/folders/${year}`));
  await madeFolder(admin, '2026', { parentId: accounts });
  const { user } = await renderApp({ server, as: 'editor', path: 'trash' });
  await screen.findByText(/^Accounts · 1 folder, 2 files/);
  expect(screen.queryByRole('button', { name: /for good|Empty/ })).toBeNull();
  await pressButton(user, 'Restore 2026');
  expect(await screen.findByText('Restored “2026 (2)”')).toBeOnTheScreen();
  expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
});

test('an administrator deletes for good only after a question', async () => {
  const { server, admin, year } = await startOffice();
  await ok(admin.delete(`/folders/${year}`));
  const { user } = await renderApp({ server, path: 'trash' });
  await pressButton(user, 'Delete 2026 for good');
  await screen.findByText(/This cannot be undone/);
  expect(await namesAt(admin, '/trash')).toEqual(['2026']);
  await pressButton(user, 'Delete for good');
  expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
});
