import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { fillDemo } from '../../scripts/demo/fill';
import { accessFaults, cutOffTexts } from '../support/looks';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

const ROUTES = join(import.meta.dirname, '../../app/src/navigation/routes');

/** Read from the route tables, so that a new screen is checked without being listed here. */
const PATHS = readdirSync(ROUTES).flatMap(file =>
  [...readFileSync(join(ROUTES, file), 'utf8').matchAll(/path: '([^']*)'/g)].map(
    ([, path]) => path,
  ),
);
const BEFORE_SIGN_IN = ['sign-in', 'servers', 'connect', 'invite', 'setup'];

/** Longer than the app's slowest transition. */
const SETTLE_MS = 400;

async function expectSound(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  const faults = await cutOffTexts(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    faults.push(...(await accessFaults(page)));
  }
  expect.soft([...new Set(faults)], name).toEqual([]);
}

async function visit(page: Page, path: string) {
  await page.goto(`/${path}`);
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Wird geladen' })).toHaveCount(0);
}

test.use({ locale: 'de-DE' });
test.setTimeout(600_000);

test('every screen passes axe in light and dark, and cuts off no German text @both', async ({
  page,
  server,
}) => {
  const demo = await fillDemo(server);
  await signIn(page, server);
  await visit(page, '');
  const params = {
    profileId: await page.evaluate(() => JSON.parse(localStorage.getItem('ecm.profiles')!)[0].id),
    recordSetId: demo.invoiceSetId,
    itemId: demo.invoiceItemId,
    folderId: demo.invoiceFolderId,
    fileId: demo.invoiceFileIds[0],
    eventId: demo.eventId,
    roleId: 'editor',
    userId: demo.member.userId,
    month: new Date().toISOString().slice(0, 7),
  };

  for (const pattern of PATHS.filter(path => path !== 'sign-in')) {
    const path = pattern.replace(/\/:(\w+)(\?)?/g, (_, name, optional) =>
      optional && !params[name] ? '' : `/${params[name]}`,
    );
    await visit(page, path);
    expect.soft(new URL(page.url()).pathname, 'the address opens its screen').toBe(`/${path}`);
    await expectSound(page, pattern || 'dashboard');
  }
});

test("so do the calendar's week and day @both", async ({ page, server }) => {
  for (const [title, start, end] of [
    ['Messe', '2026-03-03', '2026-03-04'],
    ['Inventur', '2026-03-03T07:00:00Z', '2026-03-03T11:00:00Z'],
    ['Anruf', '2026-03-03T08:00:00Z', '2026-03-03T08:15:00Z'],
    ['Umzug', '2026-03-03T21:00:00Z', '2026-03-04T05:00:00Z'],
  ]) {
    await ok(server.admin.post('/events', { title, start, end }));
  }
  await signIn(page, server);
  await visit(page, 'calendar?date=2026-03-03');
  for (const name of ['Woche', 'Tag']) {
    await page.getByRole('tab', { name }).click();
    await expectSound(page, name);
  }
});

test('so do the menu, a sheet, a dialog, a select and the screens before sign-in', async ({
  page,
  server,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name }).last();
  await signIn(page, server);

  await visit(page, 'users');
  await button(/\(Sie\)/).click();
  await expectSound(page, 'action sheet');
  await button('Deaktivieren').click();
  await expect(button('Abbrechen')).toBeVisible();
  await expectSound(page, 'confirmation');

  await visit(page, 'settings/store');
  await page.getByRole('combobox').click();
  await expectSound(page, 'select');

  await visit(page, 'settings');
  await button(/^Sprache/).click();
  await expectSound(page, 'choice');
  await page.keyboard.press('Escape');
  await button('Menü öffnen').click();
  await expectSound(page, 'menu');

  await page.getByRole('navigation').getByRole('button', { name: 'Abmelden' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Abmelden' }).click();
  await expect(page).toHaveURL(/sign-in/);
  for (const path of BEFORE_SIGN_IN) {
    await visit(page, path);
    await expectSound(page, path);
  }
});
