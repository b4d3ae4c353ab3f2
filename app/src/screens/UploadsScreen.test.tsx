import { MAX_UPLOAD_BYTES } from '@ecm/core/common';
import { keepLocalCopy } from '@react-native-documents/picker';
import { screen, waitFor } from '@testing-library/react-native';
import { network, ok, renderApp, restartApp, startFake } from '@testing';
import {
  deviceFiles,
  nextDocumentPick,
  nextLibraryPick,
  picture,
  press,
  storedIn,
} from '@testing/picks';
import BlobUtil, { files } from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import sharp from 'sharp';

const UPLOAD = /POST .*\/files$/;
const sentCount = () => network.requests.filter(({ line }) => UPLOAD.test(line)).length;
const openInbox = (start = {}) => renderApp({ path: 'files/inbox', ...start });

async function uploadDocuments(user, documents) {
  nextDocumentPick(documents);
  await press(user, 'Upload');
  await press(user, /Choose documents/);
}

/** Puts something in front of the server that handles the next upload. */
function interceptOnce(server, answer) {
  network.serve(server.baseUrl, request => {
    if (request.method !== 'POST') {
      return server.handle(request);
    }
    network.serve(server.baseUrl, server.handle);
    return answer(request);
  });
}

test('several documents arrive whole under their own names, and leave the device', async () => {
  const { server, user } = await openInbox();
  const documents = { 'my bill.pdf': 'x'.repeat(40_000), '請求書-7.pdf': 'b', '27" 🍕.txt': 'c' };
  await uploadDocuments(user, documents);
  await screen.findByText('3 files uploaded');

  const stored = (await storedIn(server)).map(({ name, bytes }) => [name, String(bytes)]);
  expect(Object.fromEntries(stored)).toEqual(documents);
  expect(deviceFiles().filter(path => !path.includes('/downloads/'))).toEqual([]);
});

test('a JPEG from the document picker is reduced before it is sent, unless the original is kept', async () => {
  const { server, user } = await openInbox();
  const photo = await picture(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  let sentBytes;
  interceptOnce(server, async request => {
    sentBytes = (await request.clone().arrayBuffer()).byteLength;
    return server.handle(request);
  });
  await uploadDocuments(user, { 'a.jpg': photo });
  await screen.findByText('1 file uploaded');

  nextDocumentPick({ 'b.jpg': photo });
  await press(user, 'Upload');
  await user.press(await screen.findByRole('switch', { name: 'Keep original' }));
  await press(user, /Choose documents/);
  await screen.findByText('2 files uploaded');

  const [reduced, original] = await storedIn(server);
  expect(sentBytes).toBeLessThan(photo.length / 2);
  expect(await sharp(reduced.bytes).metadata()).toMatchObject({ width: 1500, height: 2000 });
  expect(original.bytes.equals(photo)).toBe(true);
});

test('a transparent picture goes as it is and gets a white ground, and a damaged one can go unchanged', async () => {
  const { server, user } = await openInbox();
  const damaged = Buffer.from([0xff, 0xd8, 0xff, 0, 1, 2]);
  nextLibraryPick({
    'a.png': await picture(20, 20, '#00000000').png().toBuffer(),
    'b.jpg': damaged,
  });
  await press(user, 'Upload');
  await press(user, /Choose photos/);
  await press(user, /^1 file not sent/);
  await press(user, 'Send unchanged');
  await waitFor(() => expect(screen.getAllByText('Stored')).toHaveLength(2));

  const [white, kept] = await storedIn(server);
  expect((await sharp(white.bytes).stats()).channels[0].min).toBeGreaterThan(250);
  expect(kept.bytes.equals(damaged)).toBe(true);
});

test('refused photo access is explained, and the document picker is offered', async () => {
  const { user } = await openInbox();
  launchImageLibrary.mockResolvedValueOnce({ errorCode: 'permission' });
  await press(user, 'Upload');
  await press(user, /Choose photos/);
  await screen.findByText(/may not read your photos/);

  nextDocumentPick({ 'a.txt': 'a' });
  await press(user, /Choose documents/);
  expect(await screen.findByText('1 file uploaded')).toBeOnTheScreen();
});

test('an empty file, one past 50 MB and a full device each get their message before anything is sent', async () => {
  const { user } = await openInbox();
  keepLocalCopy.mockClear();
  const move = BlobUtil.fs.mv.getMockImplementation();
  BlobUtil.fs.mv.mockImplementationOnce(move).mockRejectedValueOnce(new Error('No space left'));
  await uploadDocuments(user, { a: '', b: Buffer.alloc(MAX_UPLOAD_BYTES + 1), c: 'c' });
  await press(user, /3 files not sent/);

  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
  expect(screen.getByText('The file is larger than 50 MB.')).toBeOnTheScreen();
  expect(screen.getByText(/Check its free space/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect([sentCount(), keepLocalCopy.mock.calls.length]).toEqual([0, 1]);
});

test.each([
  ["a proxy's limit", 413, /proxy in front of the server/],
  ['a login page', 200, /answer that the app cannot read/],
])('%s is named, and the file is kept for Retry', async (_, status, message) => {
  const { server, user } = await openInbox();
  interceptOnce(server, () => new Response('<html>No</html>', { status }));
  await uploadDocuments(user, { 'a.txt': 'a' });
  await press(user, message);
  await press(user, 'Retry');

  await screen.findByText('Stored');
  expect(await storedIn(server)).toHaveLength(1);
});

test('a retry after a lost reply and a restart gives exactly one file, and nothing sends by itself', async () => {
  const { server, user } = await openInbox();
  interceptOnce(server, request =>
    server.handle(request).then(() => Promise.reject(new Error('reset'))),
  );
  await uploadDocuments(user, { 'a.jpg': await picture(2400, 100).jpeg().toBuffer() });
  await screen.findByText('1 file not sent');

  const again = await restartApp('uploads');
  await screen.findByText('Not sent');
  expect(sentCount()).toBe(1);
  await press(again, 'Retry');
  await screen.findByText('Stored');
  expect([sentCount(), (await storedIn(server)).length]).toEqual([2, 1]);
});

test('Cancel keeps the file and lets the next one go, and Discard removes it after a question', async () => {
  const { server, user } = await openInbox();
  interceptOnce(server, () => new Promise(() => undefined));
  await uploadDocuments(user, { 'a.txt': 'a', 'b.txt': 'b' });
  await press(user, /Uploading 2 files/);
  await screen.findByText('Waiting');
  await press(user, 'Cancel');
  await screen.findByText('Stored');

  await press(user, 'Discard');
  await screen.findByText('Discard “a.txt”?');
  await user.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1));
  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
  expect(deviceFiles().filter(path => path.includes('/unsent/'))).toEqual([]);
  expect(await storedIn(server)).toMatchObject([{ name: 'b.txt' }]);
});

test('offline, an upload needs a connection and waits', async () => {
  const { user } = await openInbox();
  await screen.findAllByRole('button', { name: 'Upload' });
  nextDocumentPick({ 'a.txt': 'a', 'b.txt': 'b' });
  await press(user, 'Upload');
  network.fail('offline');
  await press(user, /Choose documents/);

  await press(user, /2 files not sent.*Needs connection/);
  expect(await screen.findByRole('button', { name: 'Retry all' })).toBeDisabled();
});

test('a file that has gone from the device is not sent as an empty one', async () => {
  const { user } = await openInbox();
  network.fail(500, UPLOAD);
  await uploadDocuments(user, { 'a.txt': 'a' });
  await press(user, /1 file not sent/);
  files.clear();
  await press(user, 'Retry');

  expect(await screen.findAllByText('This device could not read the file.')).not.toHaveLength(0);
  expect(sentCount()).toBe(1);
});

test('an upload whose folder has gone can go to the Inbox, and stored content gets a notice', async () => {
  const server = await startFake();
  const { id } = await ok(server.admin.post('/folders', { name: 'Old' }));
  const { user } = await renderApp({ server, path: `files/${id}` });
  network.fail(403, new RegExp(`POST .*${id}/files`));
  await uploadDocuments(user, { 'a.txt': 'same', 'b.txt': 'same' });
  await press(user, /2 files not sent/);
  await press(user, 'Send to the Inbox');
  await screen.findByText('Stored');
  await press(user, 'Send to the Inbox');

  expect(
    await screen.findByText('The same content is already stored as Inbox / a.txt.'),
  ).toBeOnTheScreen();
});

test('an unsent file survives an expired sign-in', async () => {
  const { server, user } = await openInbox();
  network.fail(401, UPLOAD);
  await uploadDocuments(user, { 'a.txt': 'a' });
  await user.type(await screen.findByLabelText(/^Password/), 'correct horse battery');
  network.restore();
  await press(user, 'Sign in');

  await press(user, /1 file not sent/);
  await press(user, 'Retry');
  await screen.findByText('Stored');
  expect(await storedIn(server)).toHaveLength(1);
});
