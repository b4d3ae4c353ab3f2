import { printedPage } from '../../server/src/testing/documents/papers';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('a scan of three pages is filed, and found by a word printed on page two', async ({
  page,
  server,
}) => {
  test.slow();
  const { admin } = server;
  await ok(
    admin.post('/folders', { name: 'Invoices', readRoleIds: ['editor'], writeRoleIds: ['editor'] }),
  );
  const content = await Promise.all(
    ['First sheet', 'One quince orchard', 'Last sheet'].map(printedPage),
  );
  const form = new FormData();
  form.append('name', 'Scan.pdf');
  form.append('kind', 'scan');
  content.forEach(bytes => form.append('file', new Blob([bytes]), 'page.jpg'));
  await ok(admin.post('/folders/inbox/files', form));
  await signIn(page, server);
  await page.goto('/inbox');

  await expect(page.getByText('1 / 3')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await page.getByText('Choose folder').click();
  await page.getByRole('button', { name: 'Invoices, 0 files' }).click();
  await page.getByRole('button', { name: 'Choose', exact: true }).click();
  await page.getByRole('button', { name: 'File and next' }).click();
  await expect(page.getByText('Everything is filed')).toBeVisible();

  const hits = async client => (await ok(client.get('/files?search=quince'))).total;
  await expect.poll(() => hits(admin), { timeout: 90_000 }).toBe(1);
  expect(await hits(await server.addUser('member'))).toBe(0);
  await page.goto('/search');
  await page.getByLabel('Search names and text').fill('QUINCE');
  await expect(page.getByText(/One quince orchard/)).toBeVisible();
  await page.getByText('Garden.pdf').click();
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(page.getByText('2 / 3')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  expect((await download).suggestedFilename()).toBe('Garden.pdf');
});
