import { addRecordSet } from '../../server/src/testing/records';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Offline: a list shows from the cache with the banner, and Edit is disabled', async ({
  page,
  server,
}) => {
  const set = await addRecordSet(server.admin);
  await set.add({ number: 'R-1' });
  await signIn(page, server, await server.addUser('editor'));
  await page.goto(set.path);
  const row = page.getByRole('row', { name: 'R-1' });
  const edit = page.getByRole('button', { name: 'Edit', exact: true });
  await row.click();
  await expect(edit).toBeEnabled();

  // The page itself still loads, so the list can come from nowhere but the stored cache.
  await page.route('**/api/**', route => route.abort('internetdisconnected'));
  await page.goto(set.path);

  await expect(row).toBeVisible();
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await row.click();
  await expect(edit).toBeDisabled();
});
