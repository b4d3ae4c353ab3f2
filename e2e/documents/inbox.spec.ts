import { madeFolder, openTo } from '../../server/src/testing/folders';
import { addRecordSet } from '../../server/src/testing/records';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';
import { button, choose, file, sheet } from '../uploads/steps';
import { answer, pagePicture } from './steps';

const searchBox = page => page.getByRole('searchbox', { name: 'Search names and text' });

test('three pages are scanned, filed and found by a word on page two, but not without the right', async ({
  page,
  server,
}) => {
  test.slow();
  await madeFolder(server.admin, 'Invoices', openTo(['editor']));
  const member = await server.addUser('member');
  await signIn(page, server);
  await page.goto('/inbox');
  await button(page, 'Scan').click();
  for (const [index, line] of ['First sheet', 'One quince orchard', 'Last sheet'].entries()) {
    await choose(page, index === 0 ? /Scan the first page/ : 'Add page', [
      file('image.jpg', await sheet(line)),
    ]);
    await expect(page.getByText(`Page ${index + 1}`, { exact: true })).toBeInViewport();
  }
  await button(page, 'Finish').click();
  await expect(button(page, '1 file uploaded')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Back').click();

  await expect(button(page, 'Page 1 of 3')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await button(page, 'Invoices').click();
  await button(page, 'File and next').click();
  await expect(page.getByText('Everything is filed')).toBeVisible();

  await expect
    .poll(async () => (await ok(server.admin.get('/files?search=quince'))).total, {
      timeout: 120_000,
    })
    .toBe(1);
  await page.goto('/search');
  await searchBox(page).fill('QUINCE');
  await expect(page.getByTestId('match')).toHaveText('quince');
  await button(page, /Garden\.pdf.*Invoices.*One quince orchard/).click();
  await expect(pagePicture(page, 1)).toBeVisible();

  const theirs = await page.context().newPage();
  await page.close();
  await signIn(theirs, server, member);
  await theirs.goto('/search');
  await searchBox(theirs).fill('quince');
  await expect(theirs.getByText('Nothing found')).toBeVisible();
  await expect(theirs.getByText(/Garden|orchard|1 file/)).toHaveCount(0);
  expect(await ok(member.get('/files?search=quince'))).toMatchObject({ items: [], total: 0 });
});

test('a document is linked to an entry from the Inbox, and unlinked and linked from the file', async ({
  page,
  server,
}) => {
  const { admin } = server;
  await madeFolder(admin, 'Accounts');
  const entry = await (await addRecordSet(admin)).add({ number: 'R-1' });
  const bill = await ok(admin.upload('inbox', 'Bill.txt', 'Twelve loaves'));
  const linked = async () => (await ok(admin.get(`/items/${entry.id}`))).fileIds;
  const link = async () => {
    await button(page, 'Link to an entry').click();
    await answer(page, /R-1/);
    await expect(button(page, 'Unlink from R-1')).toBeVisible();
    expect(await linked()).toEqual([bill.id]);
  };
  await signIn(page, server);
  await page.goto('/');
  await button(page, /Inbox/).click();
  await link();
  await button(page, 'Accounts').click();
  await button(page, 'File and next').click();
  await expect(page.getByText('Everything is filed')).toBeVisible();

  await page.goto(`/file/${bill.id}`);
  await page.getByRole('tab', { name: 'Details' }).click();
  await button(page, 'Unlink from R-1').click();
  await expect.poll(linked).toEqual([]);
  await link();
  await button(page, /^(?!Unlink).*R-1/).click();
  await button(page, /^(?!Actions|Unlink|Remove).*Bill\.txt/).click();
  await expect(page.getByText('Twelve loaves')).toBeVisible();
});
