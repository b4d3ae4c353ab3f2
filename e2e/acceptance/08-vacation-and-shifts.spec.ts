import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('8. Vacation and shifts', async ({ page, server }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const clerk = await server.addUser('member', 'Clerk');
  await ok(clerk.post('/events', { type: 'vacation', start: '2026-03-09', end: '2026-03-09' }));
  await signIn(page, server);
  await page.goto('/vacation');
  await button('Approve').click();
  await expect(page.getByText('Vacation approved.')).toBeVisible();

  await page.goto('/shifts?date=2026-03-09');
  await button('New template').click();
  await page.getByLabel('Name').fill('Desk');
  await page.getByLabel('Monday').fill('2');
  await button('Save').click();
  await button('Generate week').click();

  await expect(page.getByRole('button', { name: /Desk.*Open/ })).toHaveCount(1);
  const monday = await ok(server.admin.get('/events?from=2026-03-09&to=2026-03-09&type=shift'));
  expect(monday.items.flatMap(shift => shift.assigneeIds)).toEqual([server.admin.userId]);

  await page.getByRole('button', { name: /Desk.*Open/ }).click();
  await button('Clerk').click();
  await expect(page.getByText('This person has approved vacation during the shift.')).toBeVisible();
});
