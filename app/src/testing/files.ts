import { madeFolder, openTo, uploaded } from '@ecm/server/testing';
import { screen, waitFor, within } from '@testing-library/react-native';
import { startFake } from './fake';

/** Accounts (editors write) holds 2026 with two bills; Notices is for members to read. */
export async function startOffice() {
  const server = await startFake();
  const { admin } = server;
  const accounts = await madeFolder(admin, 'Accounts', openTo(['editor']));
  const year = await madeFolder(admin, '2026', { parentId: accounts });
  const notices = await madeFolder(admin, 'Notices', openTo(['member', 'editor'], ['editor']));
  await uploaded(admin, year, 'Bill 10.txt', 'the longer one');
  await uploaded(admin, year, 'Bill 9.txt', 'short');
  await uploaded(admin, notices, 'Rota März.txt');
  return { server, admin, accounts, year, notices };
}

/** The queries of the folder tree that was drawn last, which is a chooser's while one is open. */
export const folderTree = async () =>
  within((await screen.findAllByLabelText('Folder tree')).at(-1));

/** Presses the last button of that name, which is a dialog's while one is open. */
export const pressButton = async (user, name: string | RegExp) =>
  user.press((await screen.findAllByRole('button', { name })).at(-1));

export const goneFromScreen = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());
