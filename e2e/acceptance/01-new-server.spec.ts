import { button, field } from '../connect/steps';
import { expect, test } from '../support/test';

test('New server: saving a profile with an http:// address is refused with "https required" @both', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await button(page, 'Add server').click();
  await field(page, 'Address').fill(server.url.replace('https', 'http'));
  await field(page, 'Label').fill('Office');
  await button(page, 'Save').click();
  await expect(page.getByText('https required')).toBeVisible();

  await page.goto('/');
  await expect(button(page, 'Use this server')).toBeVisible();
});
