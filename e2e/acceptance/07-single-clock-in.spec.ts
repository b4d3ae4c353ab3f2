import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test('7. Single clock-in', async ({ page, server }) => {
  const member = await server.addUser('member');
  await signIn(page, server, member);
  await page.goto('/time');
  await expect(page.getByText('No entries today')).toBeVisible();
  await ok(member.post('/time/clock-in'));

  await page.getByRole('button', { name: 'Clock in' }).click();

  await expect(page.getByRole('button', { name: 'Clock out' })).toBeVisible();
  await expect(page.getByText('You are already clocked in.')).toBeVisible();
  expect((await ok(member.get('/time-entries'))).total).toBe(1);
});
