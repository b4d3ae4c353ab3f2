import { screen } from '@testing-library/react-native';
import { network, renderApp, restartApp } from '@testing';
import { deviceFiles, nextDocumentPick, nextPhoto, picture, press, storedIn } from '@testing/picks';
import { PDFDocument } from 'pdf-lib';
import { launchCamera } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

/** A page is told by its shape: 100 high, and as wide as given. */
const page = width => picture(width, 100).jpeg().toBuffer();

async function scan(user, ...widths) {
  for (const [index, width] of widths.entries()) {
    nextPhoto(await page(width));
    await press(user, index === 0 ? /Scan the first page/ : 'Add page');
    await screen.findByText(`Page ${index + 1}`);
  }
}

async function shapesOf({ bytes }) {
  const pages = (await PDFDocument.load(new Uint8Array(bytes))).getPages();
  return pages.map(each => Math.round((100 * each.getWidth()) / each.getHeight()));
}

test('pages are reordered, rotated, retaken and dropped, and become one PDF in the Inbox', async () => {
  const { server, user } = await renderApp({ as: 'member', path: 'scan' });
  await scan(user, 50, 60, 70, 80);

  await press(user, 'Move page 4 up');
  await press(user, 'Rotate page 1');
  nextPhoto(await page(90));
  await press(user, 'Retake page 4');
  await press(user, 'Remove page 2');
  await press(user, 'Remove');
  await screen.findByText('3 pages');
  await press(user, 'Finish');
  await screen.findByText('1 file uploaded');

  const [file, ...others] = await storedIn(server);
  expect(file.name).toMatch(/^Scan \d{4}-\d\d-\d\d \d\d-\d\d-\d\d\.pdf$/);
  expect(await shapesOf(file)).toEqual([200, 80, 90]);
  expect([others, deviceFiles()]).toEqual([[], []]);
});

test('"Next document" sends one page as a JPEG and opens the camera at once', async () => {
  const { server, user } = await renderApp({ path: 'scan' });
  await scan(user, 50);
  nextPhoto(await page(60));
  await press(user, 'Next document');

  await screen.findByText('1 file uploaded');
  expect(await screen.findByText('Page 1')).toBeOnTheScreen();
  expect(await storedIn(server)).toMatchObject([{ mimeType: 'image/jpeg' }]);
});

test('pages survive a killed app, before and during their upload, and wait for Retry', async () => {
  const { server, user } = await renderApp({ path: 'scan' });
  const widths = Array.from({ length: 30 }, (_, index) => 40 + index);
  nextDocumentPick(
    Object.fromEntries(
      await Promise.all(widths.map(async width => [`${width}.jpg`, await page(width)])),
    ),
  );
  await press(user, 'Add pictures from files');
  await screen.findByText('30 pages');
  await screen.findByRole('button', { name: 'Finish', disabled: false });

  const second = await restartApp('scan');
  await screen.findByText('30 pages');
  network.serve(server.baseUrl, sent =>
    sent.method === 'POST' ? new Promise(() => undefined) : server.handle(sent),
  );
  await press(second, 'Finish');
  await screen.findByRole('progressbar', { value: { now: 50 } });

  network.serve(server.baseUrl, server.handle);
  const third = await restartApp('uploads');
  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(await storedIn(server)).toEqual([]);
  await press(third, 'Retry');
  await screen.findByText('Stored');
  expect(await shapesOf((await storedIn(server))[0])).toEqual(widths);
});

test('a refused camera is explained, and the document picker stands in', async () => {
  const { user } = await renderApp({ path: 'scan' });
  launchCamera.mockClear();
  request.mockResolvedValueOnce('blocked');
  await press(user, /Scan the first page/);
  await screen.findByText(/may not use the camera/);

  nextDocumentPick({ 'page.jpg': await page(50) });
  await press(user, /Choose documents/);
  expect(await screen.findByText('Page 1')).toBeOnTheScreen();
  expect(launchCamera).not.toHaveBeenCalled();
});

test('a scan with a damaged page can be opened again, mended and sent', async () => {
  const { server, user } = await renderApp({ path: 'scan' });
  nextDocumentPick({ 'good.jpg': await page(50), 'bad.jpg': 'no picture' });
  await press(user, 'Add pictures from files');
  await screen.findByText('2 pages');
  await press(user, 'Finish');
  await press(user, /1 file not sent/);

  await press(user, 'Edit pages');
  await press(user, 'Remove page 2');
  await press(user, 'Remove');
  await screen.findByText('1 page');
  await press(user, 'Finish');
  await screen.findByText('1 file uploaded');
  expect(await storedIn(server)).toHaveLength(1);
});
