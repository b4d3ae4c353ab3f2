import { createRequire } from 'node:module';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

const AXE = readFileSync(
  createRequire(import.meta.filename).resolve('axe-core/axe.min.js'),
  'utf8',
);
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** What axe holds against the page, one line for each element. */
export async function accessFaults(page: Page): Promise<string[]> {
  await page.evaluate(`window.axe || (() => { ${AXE} })()`);
  return page.evaluate(async standards => {
    const { violations } = await (window as any).axe.run({
      runOnly: standards,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, any }) =>
          `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)} ${any[0]?.message ?? ''}`,
      ),
    );
  }, STANDARDS);
}

/** Texts that are clipped, leave the window, or break in the middle of a plain word. */
export const cutOffTexts = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const faults: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement!;
      const text = node.textContent!;
      if (!/\p{L}{2}/u.test(text) || !element.checkVisibility({ visibilityProperty: true })) {
        continue;
      }
      let scrollsSideways = false;
      for (let above: Element | null = element; above; above = above.parentElement) {
        scrollsSideways ||= ['auto', 'scroll'].includes(getComputedStyle(above).overflowX);
      }
      const { left, right } = element.getBoundingClientRect();
      const clipped =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 3;
      const broken = [...text.matchAll(/(?<!\S)\p{L}+(?![^\s.,:?])/gu)].some(
        ({ index, 0: word }) => {
          const range = document.createRange();
          range.setStart(node!, index);
          range.setEnd(node!, index + word.length);
          return new Set([...range.getClientRects()].map(line => line.top)).size > 1;
        },
      );
      if (clipped || broken || (!scrollsSideways && (left < -1 || right > innerWidth + 1))) {
        faults.push(`cut off: ${text}`);
      }
    }
    return faults;
  });
