import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { madeFolder, openTo } from '../../server/src/testing/folders';
import { signIn } from '../support/sign-in';
import { expect, ok, test } from '../support/test';

const tree = page => page.getByRole('navigation', { name: 'Folder tree' });
const press = (scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true }).click();
const answer = (page, name: string | RegExp) => press(page.getByRole('dialog'), name);

async function office({ admin }) {
  const accounts = await madeFolder(admin, 'Accounts');
  const year = await madeFolder(admin, '2026', { parentId: accounts });
  const staff = await madeFolder(admin, 'Staff', openTo(['member']));
  await ok(admin.upload(year, 'Bill 1.txt', 'one'));
  await ok(admin.upload(year, 'Bill 2.txt', 'two'));
  return { accounts, year, staff };
}

test('an administrator browses, moves, deletes and restores @both', async ({ page, server }) => {
  await office(server);
  await signIn(page, server);
  await page.goto('/files');
  await press(tree(page), 'Subfolders of Accounts');
  await press(tree(page), '2026, 2 files');
  await page.reload();
  await expect(page.getByRole('navigation', { name: 'Path' })).toContainText(/Accounts.*2026/);

  await press(page, 'Select');
  await page.getByRole('checkbox', { name: /^Bill 1/ }).click();
  await press(page, 'Move');
  await expect(page.getByRole('dialog').getByRole('button', { name: /^2026,/ })).toBeDisabled();
  await answer(page, /^Staff,/);
  await answer(page, 'Move here');
  await expect(page.getByText('Gains access: Member')).toBeVisible();
  await answer(page, 'Move');
  await expect(tree(page).getByRole('button', { name: 'Staff, 1 file' })).toBeVisible();

  await press(page, 'Actions for 2026');
  await answer(page, 'Delete');
  await expect(page.getByText(/To the trash: 1 folder, 1 file/)).toBeVisible();
  await answer(page, 'Delete');
  await expect(tree(page).getByText('2026')).toBeHidden();

  await press(page, 'More');
  await answer(page, 'Trash');
  await press(page, 'Restore 2026');
  await expect(page.getByText('The trash is empty')).toBeVisible();
  await press(page, 'Back');
  await press(tree(page), '2026, 1 file');
  await expect(page.getByText('Bill 2.txt')).toBeVisible();
});

test('a member works only where their role may, until it is given more @both', async ({
  page,
  browser,
  server,
}) => {
  const { accounts, year, staff } = await office(server);
  await ok(server.admin.delete(`/folders/${await madeFolder(server.admin, 'Payroll')}`));
  const member = await server.addUser('member');
  await ok(member.upload('inbox', 'Sick note.txt', 'mine'));
  await ok(server.admin.upload('inbox', 'Warning.txt', 'not mine'));
  await signIn(page, server, member);
  await page.goto('/files');
  await expect(tree(page).getByRole('button')).toHaveText([/Inbox1$/, /Staff$/]);

  await press(page, 'Actions for Sick note.txt');
  await answer(page, 'Move');
  await answer(page, /^Staff,/);
  await answer(page, 'New folder');
  await page.getByLabel('New folder in Staff').fill('Notes');
  await answer(page, 'Create');
  await answer(page, 'Move here');
  await expect(page.getByText('Loses access: Editor')).toBeVisible();
  await answer(page, 'Move');
  await expect(page.getByText('This folder is empty')).toBeVisible();

  await page.goto(`/files/${staff}`);
  await press(page, 'Actions for Notes');
  await answer(page, 'Delete');
  await answer(page, 'Delete');
  await expect(page.getByText('“Notes” is in the trash')).toBeVisible();
  await page.goto('/trash');
  await expect(page.getByRole('button', { name: /Restore|for good/ })).toHaveCount(1);
  await page.goto(`/files/${year}`);
  await expect(page.getByText('You do not have access to this.')).toBeVisible();

  const other = await browser.newPage({ baseURL: server.url, viewport: page.viewportSize() });
  await signIn(other, server);
  await other.goto(`/folders/${accounts}/access`);
  await other.getByRole('tablist', { name: 'Member' }).getByRole('tab', { name: 'Read' }).click();
  await press(other, 'Save');
  await expect(other.getByText('Access saved')).toBeVisible();
  await other.close();

  await page.reload();
  await expect(page.getByText('Bill 1.txt')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload', exact: true })).toBeHidden();
});

test('a long folder loads as it scrolls, and all of it can be selected', async ({
  page,
  server,
}) => {
  const names = Array.from({ length: 120 }, (_, index) => `Bill ${index + 1}.bin`);
  await Promise.all(names.map(name => ok(server.admin.upload('inbox', name, `\0${name}`))));
  await signIn(page, server);
  await page.goto('/files');
  await expect(page.getByText('120 files')).toBeVisible();
  await page.getByText('Bill 1.bin').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(page.getByText('Bill 60.bin')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await page.getByText('Bill 60.bin').click({ delay: 700 });
  await press(page, 'Select all');
  await expect(page.getByText('120 selected')).toBeVisible();
});

test('the grid shows thumbnails, and a selection is downloaded as a ZIP', async ({
  page,
  server,
}) => {
  const create = { width: 600, height: 800, channels: 3, background: 'teal' } as const;
  const receipt = await sharp({ create }).jpeg().toBuffer();
  await ok(server.admin.upload('inbox', 'Receipt.jpg', receipt));
  await signIn(page, server);
  await page.goto('/files');
  await press(page, 'Show as grid');
  await expect(page.getByRole('button', { name: /^Receipt/ }).locator('img')).toHaveJSProperty(
    'complete',
    true,
  );

  await press(page, 'Select');
  await press(page, 'Select all');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download as ZIP'),
  ]);
  await expect(page.getByText(/^Downloading .*\.zip/)).toBeVisible();
  const entries = unzipSync(await readFile(await download.path()));
  expect(Object.keys(entries)).toEqual(['index.csv', 'Receipt.jpg']);
  expect(receipt.equals(entries['Receipt.jpg'])).toBe(true);
});
