import { addRecordSet } from '../../server/src/testing/records';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('a new entry takes an upload and shows in the list @both', async ({ page, server }) => {
  const set = await addRecordSet(server.admin);
  await signIn(page, server, await server.addUser('editor'));
  await page.goto(set.path);
  const press = name => page.getByRole('button', { name }).last().click();

  await press('Add entry');
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('R-1');
  await press('Attach a file');
  await press('New upload');
  await press('Upload here');
  const chooser = page.waitForEvent('filechooser');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Choose documents/ })
    .click();
  await (
    await chooser
  ).setFiles({ name: 'bill.txt', mimeType: 'text/plain', buffer: Buffer.from('Bill') });
  await expect(page.getByRole('button', { name: 'Remove bill.txt' })).toBeVisible();
  await press('Save');

  await expect(page.getByText('Last changed')).toBeVisible();
  const [file] = (await ok(server.admin.get('/folders/inbox/files'))).items;
  expect((await set.list()).items[0].fileIds).toEqual([file.id]);
  await press('Back');
  await expect(page.getByRole('row', { name: 'R-1' })).toBeVisible();
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a document date shows on its own day', async ({ page, server }) => {
      const { id } = await (
        await addRecordSet(server.admin)
      ).add({ number: 'R-1', date: '2026-02-01' });
      await signIn(page, server);
      await page.goto(`/entries/${id}`);
      await expect(page.getByText(/^(Feb 1,|1 Feb) 2026$/)).toBeVisible();
    });
  });
}

test('offline, a search that was never made shows no earlier rows as its result', async ({
  page,
  server,
}) => {
  const set = await addRecordSet(server.admin);
  await set.add({ number: 'R-1' });
  await signIn(page, server);
  await page.goto(set.path);
  await expect(page.getByRole('row', { name: /R-1/ })).toBeVisible();
  await server.stop();
  await page.getByLabel('Search entries').fill('other');
  await expect(page.getByRole('main').getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('row', { name: /R-1/ })).toBeHidden();
});
