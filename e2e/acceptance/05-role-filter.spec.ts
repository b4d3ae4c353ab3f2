import { addRecordSet } from '../../server/src/testing/records';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Role filter: a closed record set is not in the menu, and its URL gives 403', async ({
  page,
  server,
}) => {
  await addRecordSet(server.admin);
  const access = [{ roleId: 'member', canRead: false, canWrite: false }];
  const contracts = await addRecordSet(server.admin, { name: 'Contracts', access });
  const member = await server.addUser('member');
  await signIn(page, server, member);
  await page.goto('/');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await expect(page.getByRole('button', { name: 'Invoices' })).toBeVisible();
  await expect(page.getByText('Contracts')).toHaveCount(0);

  expect((await member.get(`${contracts.path}/items`)).status).toBe(403);
  await page.goto(contracts.path);
  await expect(page.getByText('You do not have access to this.')).toBeVisible();
});
