import { signIn } from '../support/sign-in';
import { ADMIN, expect, ok } from '../support/test';
import { button, expectSignedIn, field, signInWith, test } from './steps';

test('the web client offers its own server, and a link opened while signed out is followed afterwards', async ({
  page,
}) => {
  await page.goto('/users');
  await button(page, 'Use this server').click();
  await signInWith(page);
  await expect(page.getByText(ADMIN.email)).toBeVisible();
  await expect(page).toHaveURL(/\/users$/);
});

test('an invitation link signs the user in, and leaves no code in the address', async ({
  page,
  server,
}) => {
  const user = { email: 'new@office.example', displayName: 'Newcomer', roleId: 'member' };
  const { inviteCode } = await ok(server.admin.post('/users', user));
  await page.goto(`/invite#${inviteCode}`);
  await expect(field(page, 'New password')).toBeVisible();
  await page.reload();
  await field(page, 'New password').fill(ADMIN.password);
  await button(page, 'Accept invitation').click();
  await expectSignedIn(page);
  await expect(page).toHaveURL(`${server.url}/`);
});

test('an ended session leads to Sign-in and back to the typed text', async ({ page, server }) => {
  await signIn(page, server);
  await page.goto('/users/new');
  await field(page, 'E-mail').fill('new@office.example');
  await field(page, 'Name').fill('Newcomer');
  await ok(server.admin.delete('/sessions/current'));
  await field(page, 'Name').press('Enter');
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await signInWith(page);
  await expect(field(page, 'Name')).toHaveValue('Newcomer');
});

test('nothing of the earlier account shows after changing server and user and going offline', async ({
  page,
  server,
  addServer,
}) => {
  const second = await addServer();
  await server.addUser('member', 'Bookkeeper');
  await signIn(page, server);
  await page.goto('/users');
  await expect(page.getByText('Bookkeeper')).toBeVisible();
  await button(page, 'Open menu').click();
  await button(page, 'Sign out').click();
  await expect(page.getByText('Sign out of Office?')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, /^Change server/).click();
  await button(page, 'Add server').click();
  await field(page, 'Address').fill(second.url);
  await button(page, 'Save').click();
  await signInWith(page, await second.addUser('administrator'));
  await expectSignedIn(page);

  await second.stop();
  await page.goto('/users');
  await expect(page.getByRole('main').getByText('Needs connection')).toBeVisible();
  await expect(page.getByText('Bookkeeper')).toHaveCount(0);
  await second.start();
  await expect(page.getByText(ADMIN.email)).toBeVisible({ timeout: 15_000 });
});

test("a second tab keeps the first one's new profile, and follows its sign-out", async ({
  page,
  context,
  server,
  addServer,
}) => {
  const second = await addServer();
  await signIn(page, server);
  await page.goto('/servers');
  const tab = await context.newPage();
  await tab.goto('/connect');
  await field(tab, 'Address').fill(second.url);
  await button(tab, 'Save').click();
  await expect(page.getByText(second.url)).toBeVisible();

  await tab.goto('/');
  await button(tab, 'Open menu').click();
  await button(tab, 'Sign out').click();
  await expect(tab.getByText('Sign out of Office?')).toBeVisible();
  await button(tab, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Your session has ended')).toHaveCount(0);
});
