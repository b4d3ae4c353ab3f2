import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { DESKTOP, PHONE } from './viewports';

const FOLDER = join(import.meta.dirname, '../../.cache/screenshots');
const GAP = 16;
/** Longer than the app's slowest transition. */
const SETTLE_MS = 500;

/** Saves the page as one sheet: phone and desktop side by side, light above dark. */
export async function shoot(page: Page, name: string): Promise<string> {
  const before = page.viewportSize()!;
  const pictures = [];
  for (const [viewport, left] of [
    [PHONE, 0],
    [DESKTOP, PHONE.width + GAP],
  ] as const) {
    await page.setViewportSize(viewport);
    for (const [colorScheme, top] of [
      ['light', 0],
      ['dark', PHONE.height + GAP],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      pictures.push({ input: await page.screenshot(), left, top });
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(before);

  const file = join(FOLDER, `${name}.png`);
  const size = { width: PHONE.width + GAP + DESKTOP.width, height: 2 * PHONE.height + GAP };
  await mkdir(FOLDER, { recursive: true });
  await sharp({ create: { ...size, channels: 3, background: 'grey' } })
    .composite(pictures)
    .toFile(file);
  console.log(file);
  return file;
}
