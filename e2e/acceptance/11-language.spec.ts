import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Language @desktop', async ({ page, server }) => {
  const menu = page.getByRole('navigation');
  await signIn(page, server);
  await page.goto('/settings');
  await expect(menu.getByRole('button', { name: 'Files' })).toBeVisible();

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('button', { name: 'Deutsch' }).click();
  await expect(menu.getByRole('button', { name: 'Dateien' })).toBeVisible();

  await page.reload();
  await expect(menu.getByRole('button', { name: 'Einstellungen' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});
