import { madeFolder, uploaded } from '@ecm/server/testing';
import { network, renderApp, restartApp } from '@testing';
import { screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { folderTree, goneFromScreen, pressButton, startOffice } from '@testing/files';

const bills = () => screen.getAllByText(/^Bill \d+\.txt$/).map(text => text.props.children);

test('the tree opens with counts, and is as it was left after a restart', async () => {
  const { server } = await startOffice();
  const { user } = await renderApp({ server, path: 'files' });
  expect(await screen.findByText('Upload a photo, a scan or a document.')).toBeOnTheScreen();
  await pressButton(user, 'Subfolders of Accounts');
  await user.press((await folderTree()).getByRole('button', { name: '2026, 2 files' }));
  await screen.findByText('Bill 9.txt');

  await restartApp('files');
  expect(await screen.findByText('Bill 9.txt')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Subfolders of Accounts' })).toBeExpanded();
});

test('files are in natural order until another one is chosen', async () => {
  const { server, year } = await startOffice();
  const { user } = await renderApp({ server, path: `files/${year}` });
  await screen.findByText('Bill 9.txt');
  expect(bills()).toEqual(['Bill 9.txt', 'Bill 10.txt']);
  await pressButton(user, 'Sort');
  await pressButton(user, 'Largest first');
  await waitFor(() => expect(bills()).toEqual(['Bill 10.txt', 'Bill 9.txt']));
});

test('a name search looks in the folder first, and then everywhere with the path', async () => {
  const { server, year } = await startOffice();
  const { user } = await renderApp({ server, path: `files/${year}` });
  await user.type(await screen.findByLabelText('Search by name'), 'marz');
  await pressButton(user, 'Search everywhere');
  expect(await screen.findByRole('button', { name: /^Rota März\.txt, Notices/ })).toBeOnTheScreen();
});

test('a folder that fails to load shows Retry, never the empty-folder hint', async () => {
  const { server, year } = await startOffice();
  network.fail('timeout', /GET .*\/files/);
  const { user } = await renderApp({ server, path: `files/${year}` });
  await screen.findByText('Could not load this');
  expect(screen.queryByText('This folder is empty')).toBeNull();
  network.restore();
  await pressButton(user, 'Retry');
  expect(await screen.findByText('Bill 9.txt')).toBeOnTheScreen();
});

test('a folder stays readable offline, with its changes blocked', async () => {
  const { server, year } = await startOffice();
  const { user } = await renderApp({ server, path: `files/${year}` });
  await screen.findByText('Bill 9.txt');
  network.fail('offline');
  await restartApp(`files/${year}`);
  await pressButton(user, 'Actions for Bill 9.txt');
  expect(await screen.findByRole('button', { name: /^Rename/ })).toBeDisabled();
  expect(screen.getAllByText('Needs connection')).not.toHaveLength(0);
});

test('a member sees only what they may read, and is offered no change there', async () => {
  const { server, notices, year } = await startOffice();
  const { user } = await renderApp({ server, as: 'member', path: `files/${notices}` });
  await screen.findByText('Rota März.txt');
  expect(screen.queryByText('Accounts')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Upload|New folder)$/ })).toBeNull();
  await pressButton(user, 'Actions for Rota März.txt');
  await screen.findByRole('button', { name: 'Open' });
  expect(screen.queryByRole('button', { name: /^(Rename|Move|Delete)$/ })).toBeNull();

  await restartApp(`files/${year}`);
  expect(await screen.findByText('You do not have access to this.')).toBeOnTheScreen();
});

test('a clashing rename is refused inline, and an over-long name is shortened with a notice', async () => {
  const { server, year } = await startOffice();
  const { user } = await renderApp({ server, path: `files/${year}` });
  await pressButton(user, 'Actions for Bill 9.txt');
  await pressButton(user, 'Rename');
  await user.paste(await screen.findByLabelText('Name'), 'BILL 10.txt');
  await pressButton(user, 'Save');
  await user.paste(await screen.findByLabelText(/^Name.*already used/), `${'x'.repeat(300)}.txt`);
  await pressButton(user, 'Save');
  expect(
    await screen.findByText(/^The name was too long, and is now “x{251}\.txt”/),
  ).toBeOnTheScreen();
});

test('the move picker disables a folder itself, its subfolders and its parent', async () => {
  const { server, admin, accounts, year } = await startOffice();
  await madeFolder(admin, 'March', { parentId: year });
  const { user } = await renderApp({ server, path: `files/${accounts}` });
  await pressButton(user, 'Actions for 2026');
  await pressButton(user, 'Move');
  await screen.findByText('Move “2026”');
  await pressButton(user, 'Subfolders of 2026');
  const picker = await folderTree();
  for (const name of [/^Accounts,/, /^2026,/, /^March,/]) {
    expect(picker.getByRole('button', { name })).toBeDisabled();
  }
  expect(picker.getByRole('button', { name: /^Notices,/ })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Move here' })).toBeDisabled();
});

test('moving a selection says who gains access, and keeps both of two namesakes', async () => {
  const { server, admin, year, notices } = await startOffice();
  await uploaded(admin, notices, 'bill 9.txt');
  const { user } = await renderApp({ server, path: `files/${year}` });
  await user.longPress(await screen.findByText('Bill 9.txt'));
  await pressButton(user, 'Select all');
  await screen.findByText('2 selected');
  await pressButton(user, 'Move');
  await screen.findByText('Move 2 items');
  await pressButton(user, /^Notices,/);
  await pressButton(user, 'Move here');
  await screen.findByText('Gains access: Member');
  await pressButton(user, 'Move');
  await pressButton(user, 'Keep both');

  expect(await screen.findByText('Moved 2 items to Notices')).toBeOnTheScreen();
  await screen.findByText('This folder is empty');
  await pressButton(user, 'Notices, 4 files');
  expect(await screen.findByText('Bill 9 (2).txt')).toBeOnTheScreen();
});

test('deleting the open folder asks with counts, leaves it, and can be undone', async () => {
  const { server, accounts } = await startOffice();
  const { user } = await renderApp({ server, as: 'editor', path: `files/${accounts}` });
  await pressButton(user, 'Actions for Accounts');
  await pressButton(user, 'Delete');
  await screen.findByText(/To the trash: 2 folders, 2 files \(19.B\)/);
  await pressButton(user, 'Delete');
  await goneFromScreen('Accounts');
  expect(screen.getByText('All folders')).toBeOnTheScreen();

  await pressButton(user, 'Undo');
  expect(await (await folderTree()).findByText('Accounts')).toBeOnTheScreen();
});

test("the tree's count catches up with a colleague's upload when the folder is opened", async () => {
  const { server, admin, notices } = await startOffice();
  const { user } = await renderApp({ server, path: 'files' });
  await screen.findByText('This folder is empty');
  await uploaded(admin, notices, 'Holidays.txt');
  await pressButton(user, 'Notices, 1 file');
  expect(await screen.findByRole('button', { name: 'Notices, 2 files' })).toBeOnTheScreen();
});

test('a folder goes to the share sheet as a ZIP from the cache', async () => {
  const { server, accounts } = await startOffice();
  const { user } = await renderApp({ server, path: `files/${accounts}` });
  await pressButton(user, 'Actions for 2026');
  await pressButton(user, 'Download as ZIP');
  await waitFor(() =>
    expect(Share.open).toHaveBeenCalledWith({
      url: expect.stringMatching(/^file:.*2026.*\.zip$/),
      type: 'application/zip',
      failOnCancel: false,
    }),
  );
});
