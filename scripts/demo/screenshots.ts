import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { chromiumFor } from '../../e2e/support/browser';
import { startServer } from '../../e2e/support/server';
import { signIn } from '../../e2e/support/sign-in';
import { DESKTOP } from '../../e2e/support/viewports';
import { fillDemo } from './fill';

const FOLDER = join(import.meta.dirname, '../../docs/screenshots');
const PHONE = { width: 390, height: 800 };
/** Time for the server to draw the previews. */
const SETTLE_MS = 4000;

/** Takes the README's pictures from the demo. */
async function main(): Promise<void> {
  const server = await startServer();
  const browser = await chromium.launch(await chromiumFor(server));
  try {
    const demo = await fillDemo(server);
    await mkdir(FOLDER, { recursive: true });
    for (const [name, path, viewport, colorScheme] of [
      ['dashboard', '', PHONE, 'light'],
      ['entry', `entries/${demo.invoiceItemId}`, PHONE, 'light'],
      ['calendar', 'calendar', PHONE, 'dark'],
      ['files', `files/${demo.invoiceFolderId}`, DESKTOP, 'light'],
    ] as const) {
      const page = await browser.newPage({
        viewport,
        colorScheme,
        locale: 'en-GB',
        deviceScaleFactor: 1.5,
      });
      await signIn(page, server);
      await page.goto(`${server.url}/${path}`);
      await page.waitForTimeout(SETTLE_MS);
      await sharp(await page.screenshot())
        .webp({ quality: 88 })
        .toFile(join(FOLDER, `${name}.webp`));
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

void main();
