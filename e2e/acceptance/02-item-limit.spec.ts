import { addRecordSet } from '../../server/src/testing/records';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('Item limit: the entry after the 10,000th is refused with the licence message', async ({
  page,
  server,
}) => {
  test.slow();
  const set = await addRecordSet(server.admin);
  await set.fill(10_000);
  await signIn(page, server, await server.addUser('editor'));
  await page.goto(set.path);

  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('textbox', { name: 'Invoice number' }).fill('R-10001');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByText('Item limit reached (10,000). Request an extended licence.'),
  ).toBeVisible();
  expect((await ok(server.admin.get('/store'))).itemCount).toBe(10_000);
});
