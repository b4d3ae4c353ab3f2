import { madeFolder, namesAt, uploaded } from '@ecm/server/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { network, ok, renderApp, restartApp, startFake } from '@testing';
import { gone, press } from '@testing/controls';
import { PDFDocument } from 'pdf-lib';
import { files } from 'react-native-blob-util';
import Share from 'react-native-share';
import { pathOf } from '@platform/local-file';

async function open(name, content) {
  const server = await startFake();
  const file = await uploaded(server.admin, 'inbox', name, content);
  const { user } = await renderApp({ server, as: server.admin, path: `file/${file.id}` });
  return { server, file, user };
}

const showDetails = async user => user.press(await screen.findByRole('tab', { name: 'Details' }));

beforeEach(() => Share.open.mockClear());

test('a text file shows its words, and its details say what it is and where it lies', async () => {
  const { user } = await open('Größe.txt', 'Zwölf Brote\r\nzwei Kuchen');
  expect(await screen.findByText('Zwölf Brote\nzwei Kuchen')).toBeOnTheScreen();
  await showDetails(user);
  for (const fact of ['TXT', '25 B', /^Its text has/, 'Not linked to an entry.']) {
    expect(await screen.findByText(fact)).toBeOnTheScreen();
  }
});

test('a file with no preview is shared from the cache under its own name', async () => {
  const bytes = Buffer.from([0, 1, 2, 255]);
  const { user } = await open('My plan 100%.bin', bytes);
  await screen.findByText('There is no preview for this kind of file.');
  await press(user, 'Share');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
  const [[{ url, failOnCancel }]] = Share.open.mock.calls;
  expect(url).toMatch(/^file:\/\/\/device\/cache\/.*\/My%20plan%20100%25\.bin$/);
  expect(failOnCancel).toBe(false);
  expect(files.get(pathOf(url))).toEqual(bytes);
});

test('a download that is cancelled shares nothing', async () => {
  const { user } = await open('Notes.txt', 'words');
  await screen.findByText('words');
  const release = network.hold(/\/content/);
  await press(user, 'Share');
  await press(user, 'Cancel');
  await gone('Cancel');
  release();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  expect(Share.open).not.toHaveBeenCalled();
});

test('a damaged PDF says so, and can still be shared', async () => {
  const { user } = await open('Broken.pdf', '%PDF-1.7\nnothing follows');
  await screen.findByText('This file is damaged and cannot be shown.', {}, { timeout: 30_000 });
  await press(user, 'Share');
  await waitFor(() => expect(Share.open).toHaveBeenCalled());
}, 60_000);

test('a page that failed to load comes with Retry', async () => {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  const server = await startFake();
  const { id } = await uploaded(server.admin, 'inbox', 'A.pdf', Buffer.from(await pdf.save()));
  network.fail(500, /\/pages\/1/);
  const { user } = await renderApp({ server, as: server.admin, path: `file/${id}` });
  const retry = await screen.findByRole('button', { name: 'Retry' }, { timeout: 30_000 });
  network.restore();
  await user.press(retry);
  expect(await screen.findByLabelText('Page 1', {}, { timeout: 30_000 })).toBeOnTheScreen();
}, 90_000);

test('an open file is renamed, and deleting it leaves the screen', async () => {
  const { server, user } = await open('Notes.txt', 'words');
  await press(user, 'Actions for Notes.txt');
  await press(user, 'Rename');
  await user.paste(await screen.findByLabelText('Name'), 'Minutes.txt');
  await press(user, 'Save');
  await press(user, 'Actions for Minutes.txt');
  await press(user, 'Delete');
  await screen.findByText('Delete “Minutes.txt”?');
  await press(user, 'Delete');
  await gone('words');
  expect(await namesAt(server.admin, '/folders/inbox/files')).toEqual([]);
});

test('a reader is offered no change, and a file without the right shows nothing of itself', async () => {
  const server = await startFake();
  const { admin } = server;
  const folderId = await madeFolder(admin, 'Notices', {
    readRoleIds: ['member'],
    writeRoleIds: [],
  });
  const { id } = await uploaded(admin, folderId, 'Rota.txt', 'early shift');
  const { user } = await renderApp({ server, as: 'member', path: `file/${id}` });
  await press(user, 'Actions for Rota.txt');
  await screen.findByRole('button', { name: 'Show in its folder' });
  expect(screen.queryByRole('button', { name: /Rename|Move|Delete/ })).toBeNull();

  await ok(admin.patch(`/folders/${folderId}`, { readRoleIds: [] }));
  await restartApp(`file/${id}`);
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText(/Rota|early shift/)).toBeNull();
});
