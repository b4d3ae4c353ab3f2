import { PDFDocument } from 'pdf-lib';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';
import { button, choose, file, inbox, sheet } from './steps';

test('three scanned pages survive a reload, become one PDF, and are found by a word on page two', async ({
  page,
  server,
}) => {
  test.slow();
  const folder = await ok(server.admin.post('/folders', { name: 'Invoices' }));
  const member = await server.addUser('member');
  await signIn(page, server);
  await page.goto('/files/inbox');
  await button(page, 'Upload').click();
  await button(page, /Scan pages/).click();

  const lines = [
    'Invoice from the bakery',
    'Twelve pumpernickel loaves',
    'Payable within thirty days',
  ];
  for (const [index, line] of lines.entries()) {
    await choose(page, index === 0 ? /Scan the first page/ : 'Add page', [
      file('image.jpg', await sheet(line)),
    ]);
    await expect(page.getByText(`Page ${index + 1}`, { exact: true })).toBeInViewport();
  }
  await button(page, 'Rotate page 3').click();
  await choose(page, 'Add page', [file('image.jpg', await sheet('Spoilt'))]);
  await expect(page.getByText('Page 4', { exact: true })).toBeInViewport();
  await button(page, 'Remove page 4').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Remove')).toBeHidden();
  await page.reload();
  await button(page, 'Finish').click();
  await expect(button(page, /1 file uploaded/)).toBeVisible();

  const [scan] = await inbox(server);
  const { bytes } = await server.admin.get(`/files/${scan.id}/content`);
  const pages = (await PDFDocument.load(new Uint8Array(bytes))).getPages();
  expect(pages.map(each => each.getHeight() > each.getWidth())).toEqual([true, true, false]);

  await ok(server.admin.patch(`/files/${scan.id}`, { folderId: folder.id }));
  const search = user => ok(user.get('/files?search=pumpernickel'));
  await expect
    .poll(() => search(server.admin), { timeout: 120_000 })
    .toMatchObject({ items: [{ id: scan.id }] });
  expect(await search(member)).toMatchObject({ items: [], total: 0 });
});
