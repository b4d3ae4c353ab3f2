import { test } from '../support/clock';
import { signIn } from '../support/sign-in';
import { expect, ok } from '../support/test';

test.use({ timezoneId: 'America/New_York' });

test("an administrator mends a forgotten clock-out, on the store's date", async ({
  page,
  server,
  setServerTime,
}) => {
  const clerk = await server.addUser('member', 'Clerk');
  setServerTime(Date.parse('2026-01-31T23:30:00Z'));
  await ok(clerk.post('/time/clock-in'));
  setServerTime(Date.parse('2026-02-02T09:00:00Z'));
  await signIn(page, server);
  await page.goto('/time/report?date=2026-02-01');
  await page.getByRole('combobox', { name: 'User' }).click();
  await page.getByRole('radio', { name: 'Clerk' }).click();
  await expect(page.getByRole('heading', { name: '1 Feb 2026' })).toBeVisible();

  await page.getByRole('button', { name: 'Over 16 h' }).click();
  await page.getByLabel('End time').fill('08:00');
  await page.getByRole('button', { name: 'Save' }).click();
  const mended = page.getByRole('button', { name: '7 h 30 min · Entered by an administrator' });
  await expect(mended).toBeVisible();

  await page.getByRole('button', { name: 'Add entry' }).click();
  await page.getByLabel('Start time').fill('07:00');
  await page.getByLabel('End time').fill('09:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This overlaps another time entry')).toBeVisible();
  await page.getByLabel('Start time').fill('08:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await mended.click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Add entry' })).toBeVisible();
  expect((await ok(clerk.get('/time-entries'))).items).toMatchObject([{ durationMinutes: 30 }]);
});
