import { request as forward } from 'node:http';
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { download, pagePicture } from '../documents/steps';
import { ADMIN, expect, type RunningServer } from '../support/test';
import { choose, file, uploadDocuments } from '../uploads/steps';
import { button, expectSignedIn, field, signInWith, test, testAddress } from './steps';

test.use({ serverOptions: { setUp: false } });

async function setUp(page: Page, link: string) {
  await page.goto(link);
  await expect(page.getByRole('combobox', { name: 'Time zone: Europe/Berlin' })).toBeVisible();
  await expect(field(page, 'Currency')).toHaveValue('EUR');
  await field(page, 'Organisation or household').fill('Head office');
  await field(page, 'Your name').fill('Admin');
  await field(page, 'E-mail').fill(ADMIN.email);
  await field(page, 'Password').fill(ADMIN.password);
  await button(page, 'Finish set-up').click();
  await expectSignedIn(page);
}

async function connectAfresh(page: Page, baseUrl: string) {
  // Cleared once, before the next start: a running app would store its profiles again.
  await page.addInitScript(() => {
    if (!sessionStorage.getItem('cleared')) {
      localStorage.clear();
      sessionStorage.setItem('cleared', 'true');
    }
  });
  await page.goto(`${baseUrl}/`);
  await button(page, 'Add server').click();
  await testAddress(page, `${baseUrl.replace('https://', '')}/`);
  await expect(page.getByText(/^Head office, version/)).toBeVisible();
  await button(page, 'Save').click();
  await signInWith(page);
  await expectSignedIn(page);
}

async function uploadBoth(page: Page, baseUrl: string) {
  const size = { width: 4032, height: 3024, channels: 3, background: 'teal' } as const;
  const photo = await sharp({ create: size }).jpeg().toBuffer();
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Invoice 17');

  await page.goto(`${baseUrl}/files/inbox`);
  await button(page, 'Upload').click();
  await choose(page, /Choose photos/, [file('Receipt.jpg', photo)]);
  await expect(button(page, /1 file uploaded/)).toBeVisible();
  await uploadDocuments(page, file('Größe März.pdf', Buffer.from(await pdf.save())));
  await expect(button(page, /2 files uploaded/)).toBeVisible();
}

const longestEdge = (page: Page) =>
  page.evaluate(() =>
    Math.max(...[...document.images].flatMap(image => [image.naturalWidth, image.naturalHeight])),
  );

async function runFirstDay(page: Page, server: RunningServer, baseUrl: string) {
  const requested: string[] = [];
  page.on('request', request => requested.push(request.url()));
  await setUp(page, server.setupLink());
  await connectAfresh(page, baseUrl);
  await uploadBoth(page, baseUrl);

  await server.restart();
  for (const name of ['Receipt.jpg', 'Größe März.pdf']) {
    await page.goto(`${baseUrl}/files/inbox`);
    await page.getByText(name).click();
    await expect(pagePicture(page, 1)).toBeVisible();
    await expect.poll(() => longestEdge(page)).toBe(2000);
    expect((await download(page)).name).toBe(name);
  }
  const outside = requested.filter(url => url.startsWith('http') && !url.startsWith(`${baseUrl}/`));
  expect(outside).toEqual([]);
}

test('from a first start to a photo and a PDF that open again after a restart', ({
  page,
  server,
}) => runFirstDay(page, server, server.url));

test('health, sign-in, upload and download all stay below the sub-path of a proxy', async ({
  page,
  addServer,
  standIn,
}) => {
  const origin = await standIn((request, response) => {
    const { method, headers, url } = request;
    const onward = forward(
      behind.url + url.replace('/records', ''),
      { method, headers, agent: false },
      reply => reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(onward.on('error', () => response.destroy()));
  });
  const baseUrl = `${origin}/records`;
  const behind = await addServer({
    setUp: false,
    args: ['--behind-proxy', '--public-url', baseUrl],
  });
  await runFirstDay(page, behind, baseUrl);
});
