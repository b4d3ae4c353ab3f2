import { readFile } from 'node:fs/promises';
import { test } from '../support/clock';
import { signIn } from '../support/sign-in';
import { expect } from '../support/test';

test('6. Time report', async ({ page, server, setServerTime }) => {
  const sums = page.getByText('4 h 30 min', { exact: true }).filter({ visible: true });
  setServerTime(Date.parse('2026-03-02T08:00:00+01:00'));
  await signIn(page, server);
  await page.goto('/time');
  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(page.getByText('Running', { exact: true })).toBeVisible();

  setServerTime(Date.parse('2026-03-02T12:30:00+01:00'));
  await page.getByRole('button', { name: 'Clock out' }).click();
  // The running total, and the day's one entry.
  await expect(sums).toHaveCount(2);

  await page.getByRole('button', { name: 'Monthly report' }).click();
  // The month, the day and the entry.
  await expect(sums).toHaveCount(3);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffName,Date/);
  expect(csv).toContain(',2026-03-02,4.50,270,Europe/Berlin');
});
