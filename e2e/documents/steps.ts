import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button } from '../uploads/steps';

export const pagePicture = (page: Page, number: number) =>
  page.getByRole('img', { name: `Page ${number}`, exact: true }).first();

export const answer = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** Downloads the open file. */
export async function download(page: Page) {
  const [saved] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  return { name: saved.suggestedFilename(), bytes: await readFile(await saved.path()) };
}
