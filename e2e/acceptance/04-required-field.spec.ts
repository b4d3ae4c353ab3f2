import { addRecordSet } from '../../server/src/testing/records';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Required field: a blank one shows an inline error and nothing is stored', async ({
  page,
  server,
}) => {
  const set = await addRecordSet(server.admin);
  await signIn(page, server, await server.addUser('editor'));
  await page.goto(set.path);

  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('19.99');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('Invoice number *, This is required.')).toBeFocused();
  expect((await set.list()).total).toBe(0);
});
