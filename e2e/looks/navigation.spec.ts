import { signIn } from '../support/sign-in';
import { ADMIN, expect, ok, test } from '../support/test';

const heading = (page, name) => page.getByRole('heading', { level: 1, name });
const button = (page, name) => page.getByRole('button', { name });

test.beforeEach(({ page, server }) => signIn(page, server));

test("the browser's back, forward and reload follow the screens @desktop", async ({ page }) => {
  await page.goto('/');
  await page.getByRole('navigation').getByRole('button', { name: 'Users' }).click();
  await button(page, /^Roles/).click();
  await expect(page).toHaveURL('/roles');
  await expect(page).toHaveTitle('Roles · ECM');

  await page.goBack();
  await expect(heading(page, 'Users')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Roles')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'Roles')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Users')).toBeVisible();

  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/settings');
  await page.goBack();
  await expect(heading(page, 'Users')).toBeVisible();
});

test("the browser's back retraces every section that the menu opened @desktop", async ({
  page,
}) => {
  const menu = name => () => page.getByRole('navigation').getByRole('button', { name }).click();
  const steps = [
    [menu('Users'), '/users', 'Users'],
    [() => button(page, /^Roles/).click(), '/roles', 'Roles'],
    [menu('Calendar'), '/calendar', 'Calendar'],
    [menu('Dashboard'), '/', ADMIN.displayName],
    [menu('Settings'), '/settings', 'Settings'],
  ];
  async function take([move, url, title]) {
    await move();
    await expect(page).toHaveURL(url);
    await expect(heading(page, title)).toBeVisible();
  }
  await page.goto('/');
  for (const step of steps) {
    await take(step);
  }
  await take(steps.at(-1));
  await take([() => button(page, /^About/).click(), '/about', 'About']);
  await take([() => button(page, 'Back').click(), '/settings', 'Settings']);
  for (const [, url, title] of steps.toReversed().slice(1)) {
    await take([() => page.goBack(), url, title]);
  }
  for (const [, url, title] of steps.slice(1)) {
    await take([() => page.goForward(), url, title]);
  }
});

test('a live switch between light and dark leaves no part behind @desktop', async ({ page }) => {
  const colours = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('#root *')].map(element => {
        const { color, backgroundColor } = getComputedStyle(element);
        return color + backgroundColor;
      }),
    );
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/calendar');
  await expect(page.getByRole('main').getByText('Nothing planned')).toBeVisible();
  await expect(page.getByRole('navigation').getByText('No record sets yet')).toBeVisible();
  const dark = await colours();
  for (let round = 0; round < 3; round++) {
    await page.emulateMedia({ colorScheme: 'light' });
    await expect.poll(colours).not.toEqual(dark);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(colours).toEqual(dark);
  }
});

test('neither the menu nor the back button loses typed text without asking @desktop', async ({
  page,
}) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  await page.goto('/users');
  await button(page, 'Invite a user').click();
  await name.fill('Half typed');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(name).toHaveValue('Half typed');
  await expect(page).toHaveURL('/users/new');

  await page.getByRole('navigation').getByRole('button', { name: 'Settings' }).click();
  await button(page, 'Discard').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveURL('/settings');
});

test('an ended session returns to the same form with its text', async ({ page, server }) => {
  const name = page.getByRole('textbox', { name: 'Name' });
  await page.goto('/tokens/new');
  await name.fill('Scanner');
  await ok(server.admin.delete('/sessions/current'));
  await button(page, 'Create').click();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(ADMIN.email);
  await expect(name).toBeHidden();
  await page.getByLabel('Password', { exact: true }).fill(ADMIN.password);
  await page.keyboard.press('Enter');

  await expect(name).toHaveValue('Scanner');
  await expect(page).toHaveURL('/tokens/new');
  await button(page, 'Create').click();
  await expect(page.getByRole('dialog', { name: 'Scanner' })).toBeVisible();
});

test('the menu, a select and a switch work by keyboard alone', async ({ page, server }) => {
  await page.goto('/settings');
  await button(page, 'Open menu').press('Enter');
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('navigation')).toBeHidden();

  await page.goto('/role/member');
  await page.getByRole('switch', { name: 'Manages files' }).press('Space');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await page.getByRole('radio', { name: 'Read and write' }).press('Space');
  await expect(
    page.getByRole('combobox', { name: 'Every record set: Read and write' }),
  ).toBeFocused();
  await button(page, 'Save').press('Enter');
  await expect(page).toHaveURL('/');

  const { items } = await ok(server.admin.get('/roles'));
  expect(items.find(({ id }) => id === 'member')).toMatchObject({
    managesFiles: true,
    permissions: [{ canWrite: true }],
  });
});
