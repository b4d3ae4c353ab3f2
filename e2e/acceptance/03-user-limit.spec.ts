import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('User limit', async ({ page, server }) => {
  for (let added = 0; added < 4; added++) {
    await server.addUser('member');
  }
  await signIn(page, server);
  await page.goto('/users');
  await page.getByRole('button', { name: 'Invite a user' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sixth@office.example');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sixth');
  await page.getByRole('button', { name: 'Invite', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText(
    'User limit reached (5). Request an extended licence.',
  );
  expect((await ok(server.admin.get('/users'))).total).toBe(5);
});
