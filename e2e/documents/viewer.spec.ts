import { typedPdf } from '../../server/src/testing/documents/papers';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';
import { button, sheet } from '../uploads/steps';
import { answer, download, pagePicture } from './steps';

async function open(page, server, name: string, content) {
  const { id } = await ok(server.admin.upload('inbox', name, content));
  await signIn(page, server);
  await page.goto(`/file/${id}`);
}

const widthOf = async (page, number: number) =>
  (await pagePicture(page, number).boundingBox())!.width;

test('a long PDF fetches only the pages in view, and zoom keeps the place', async ({
  page,
  server,
}) => {
  const fetched = new Set<string>();
  page.on('request', request => /\/pages\/\d+$/.test(request.url()) && fetched.add(request.url()));
  await open(
    page,
    server,
    'Long.pdf',
    await typedPdf(Array.from({ length: 1000 }, (_, index) => `Sheet ${index + 1}`)),
  );
  await expect(pagePicture(page, 1)).toBeInViewport();

  await button(page, 'Page 1 of 1,000').click();
  await page.getByRole('textbox').fill(' 700 ');
  await answer(page, 'Show');
  await expect(pagePicture(page, 700)).toBeInViewport({ ratio: 0.9 });
  const width = await widthOf(page, 700);
  await button(page, 'Zoom in').click();
  await expect.poll(() => widthOf(page, 700)).toBeCloseTo(width * 1.5, 0);
  await expect(pagePicture(page, 700)).toBeInViewport({ ratio: 0.4 });
  await button(page, 'Zoom out').click();
  await expect(pagePicture(page, 700)).toBeInViewport({ ratio: 0.9 });
  expect(fetched.size).toBeLessThan(15);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('two fingers enlarge a picture', async ({ page, server }) => {
    await open(page, server, 'Receipt.jpg', await sheet('Receipt'));
    const width = await widthOf(page, 1);
    const device = await page.context().newCDPSession(page);
    const touch = (type: 'touchStart' | 'touchMove', apart: number) =>
      device.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [-apart, apart].map((side, id) => ({ id, x: 180 + side, y: 350 })),
      });
    await touch('touchStart', 20);
    for (let apart = 30; apart <= 150; apart += 10) {
      await touch('touchMove', apart);
    }
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(button(page, 'Zoom out')).toBeEnabled();
    await expect.poll(() => widthOf(page, 1)).toBeGreaterThan(width * 1.5);
  });
});

const SCRIPT = '<script>localStorage.setItem("ran", "yes")</script>';

for (const [name, markup] of [
  ['Größe.html', `<!doctype html><html><body><h1>Offer</h1>${SCRIPT}</body></html>`],
  ['Logo.svg', `<svg xmlns="http://www.w3.org/2000/svg">${SCRIPT}</svg>`],
]) {
  test(`${name} shows as its source and downloads, and never runs`, async ({ page, server }) => {
    await open(page, server, name, markup);
    await expect(page.getByText(markup, { exact: true })).toBeVisible();
    expect(await download(page)).toEqual({ name, bytes: Buffer.from(markup) });
    expect(page.context().pages()).toHaveLength(1);
    expect(page.frames()).toHaveLength(1);
    expect(await page.evaluate(() => localStorage.getItem('ran'))).toBeNull();
  });
}
