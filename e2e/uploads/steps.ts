import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ok, type RunningServer } from '../support/test';

export const file = (name: string, content: Buffer | string = name) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first();

/** Presses a button that opens the file chooser, and answers it. */
export async function choose(
  page: Page,
  name: string | RegExp,
  files: Array<ReturnType<typeof file>>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, name).click(),
  ]);
  await chooser.setFiles(files);
}

export async function uploadDocuments(page: Page, ...files: Array<ReturnType<typeof file>>) {
  await button(page, 'Upload').click();
  await choose(page, /Choose documents/, files);
}

/** A photographed sheet of paper with one line on it. */
export const sheet = (line: string) =>
  sharp({ text: { text: line, font: 'sans 20', dpi: 150 } })
    .extend({ top: 300, bottom: 1400, left: 200, right: 200, background: 'black' })
    .png()
    .toBuffer()
    .then(dark => sharp(dark).negate().jpeg().toBuffer());

export const inbox = async ({ admin }: RunningServer) =>
  (await ok(admin.get('/folders/inbox/files'))).items;
