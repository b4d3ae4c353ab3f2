import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('Last administrator', async ({ page, server }) => {
  const dialog = page.getByRole('dialog');
  await signIn(page, server);
  await page.goto('/users');
  await page.getByRole('button', { name: /\(you\)/ }).click();
  await dialog.getByRole('button', { name: 'Deactivate' }).click();
  await page
    .getByRole('dialog', { name: /^Deactivate/ })
    .getByRole('button', { name: 'Deactivate' })
    .click();

  await expect(dialog.getByRole('alert')).toContainText(
    'At least one active administrator must remain.',
  );
  expect(await ok(server.admin.get('/me'))).toMatchObject({ status: 'active' });
});
