import { madeFolder, namesAt, openTo, uploaded } from '@ecm/server/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { network, renderApp, restartApp, startFake } from '@testing';
import { press } from '@testing/controls';

/** Three scans wait, and Accounts is fuller than Staff. */
async function openInbox() {
  const server = await startFake();
  const { admin } = server;
  const accounts = await madeFolder(admin, 'Accounts', openTo(['editor']));
  const staff = await madeFolder(admin, 'Staff', openTo(['member']));
  await uploaded(admin, accounts, 'Rent.txt');
  for (const word of ['first', 'second', 'third']) {
    await uploaded(admin, 'inbox', `${word}.txt`, `The ${word} sheet`);
    server.clock.advance(1000);
  }
  const { user } = await renderApp({ server, as: admin, path: 'inbox' });
  await screen.findByText('The first sheet');
  const namesIn = id => namesAt(admin, `/folders/${id}/files`);
  return { user, accounts, staff, namesIn };
}

const typeName = async (user, name) => user.paste(await screen.findByLabelText(/^Name/), name);

async function fileIn(user, folder) {
  await press(user, folder);
  await waitFor(() => expect(screen.getByRole('button', { name: 'File and next' })).toBeEnabled());
  await press(user, 'File and next');
}

const offered = async () =>
  (await screen.findAllByRole('button', { name: /^(Accounts|Staff)$/ })).map(
    chip => chip.props['aria-label'] ?? chip.props.accessibilityLabel,
  );

test('a name, a folder and one button file a document, and the last folder comes first, also after a restart', async () => {
  const { user, staff, namesIn } = await openInbox();
  expect(await offered()).toEqual(['Accounts', 'Staff']);
  await typeName(user, '  Contract   März ');
  await fileIn(user, 'Staff');
  await screen.findByText('The second sheet');
  await screen.findByText('Document 1 of 2');
  expect(await namesIn(staff)).toEqual(['Contract März.txt']);
  await restartApp('inbox');
  await waitFor(async () => expect(await offered()).toEqual(['Staff', 'Accounts']));
});

test('who gains and loses access is shown before filing', async () => {
  const { user } = await openInbox();
  await press(user, 'Staff');
  expect(await screen.findByText(/Gains access: Member\s+Loses access: Editor/)).toBeOnTheScreen();
});

test('Undo puts a document back under its old name', async () => {
  const { user, namesIn } = await openInbox();
  await typeName(user, 'Offer.TXT');
  await fileIn(user, 'Accounts');
  await screen.findByText('Moved “Offer.TXT” to Accounts');
  await press(user, 'Undo');
  await screen.findByText(/^Document \d of 3$/);
  expect(await namesIn('inbox')).toEqual(['first.txt', 'second.txt', 'third.txt']);
});

test('a taken name and a failed request are shown, and the input stays', async () => {
  const { user, accounts, namesIn } = await openInbox();
  await typeName(user, 'rent');
  await fileIn(user, 'Accounts');
  await screen.findByLabelText(/^Name.*already/);
  await typeName(user, 'Rent 2');
  network.fail(500, /PATCH/);
  await press(user, 'File and next');
  await screen.findByText(/server/i);
  network.restore();
  await press(user, 'File and next');
  await screen.findByText('The second sheet');
  expect(await namesIn(accounts)).toEqual(['Rent.txt', 'Rent 2.txt']);
});

test('Skip asks before it drops a typed name, and comes round to the first again', async () => {
  const { user } = await openInbox();
  await typeName(user, 'Offer');
  await press(user, 'Skip');
  await press(user, 'Discard');
  await screen.findByText('The second sheet');
  await press(user, 'Skip');
  await screen.findByText('Document 3 of 3');
  await fileIn(user, 'Accounts');
  expect(await screen.findByText('The first sheet')).toBeOnTheScreen();
});

test('a member sees only their own document, and is told who files it', async () => {
  const server = await startFake();
  const member = await server.addUser('member');
  await uploaded(server.admin, 'inbox', 'theirs.txt');
  await uploaded(member, 'inbox', 'mine.txt', 'My sheet');
  await renderApp({ server, as: member, path: 'inbox' });
  for (const text of ['My sheet', 'Document 1 of 1', /can write to no folder/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
