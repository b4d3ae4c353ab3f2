import { readFile } from 'node:fs/promises';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

test.use({ timezoneId: 'America/New_York' });

test("an appointment is typed and exported in the store's zone, wherever the device is", async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await page.goto('/calendar?date=2026-03-01');
  await page.getByRole('button', { name: 'New appointment' }).click();
  await page.getByLabel('Title').fill('Audit');
  await page.getByLabel('Start time').fill('00:30');
  await page.getByLabel('End time').fill('00:15');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('The end must be after the start.')).toBeVisible();
  await page.getByLabel('End time').fill('01:30');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Sunday, 1 March 2026, 1 event' })).toBeVisible();
  await page.getByRole('button', { name: 'Audit' }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export to calendar' }).click();
  expect((await download).suggestedFilename()).toBe('Audit.ics');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'DTSTART:20260228T233000Z',
  );
});

test('the day view follows the window when it is resized', async ({ page, server }) => {
  const times = { start: '2026-03-03T08:00:00Z', end: '2026-03-03T09:00:00Z' };
  await ok(server.admin.post('/events', { title: 'Audit', ...times }));
  await signIn(page, server);
  await page.goto('/calendar?date=2026-03-03');
  await page.getByRole('tab', { name: 'Day' }).click();
  for (const width of [800, 360]) {
    await page.setViewportSize({ width, height: 740 });
    await expect(async () => {
      const box = (await page.getByRole('button', { name: 'Audit' }).boundingBox())!;
      expect(width - box.x - box.width).toBeGreaterThan(0);
      expect(width - box.x - box.width).toBeLessThan(40);
    }).toPass();
  }
});

test("an appointment's end moves along with its start", async ({ page, server }) => {
  await signIn(page, server);
  await page.goto('/appointment?date=2026-03-03');
  await page.getByLabel('Start time').fill('14:30');
  await expect(page.getByLabel('End time')).toHaveValue('15:30');
  await page.getByLabel('Start time').fill('23:30');
  await expect(page.getByLabel('End time')).toHaveValue('00:30');
  await expect(page.getByLabel('End date')).toHaveValue('2026-03-04');
});
