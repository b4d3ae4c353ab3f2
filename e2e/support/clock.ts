import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { scratchFolder } from '../../server/src/testing/places';
import { test as base } from './test';

const PRELOAD = pathToFileURL(join(import.meta.dirname, 'held-clock.cjs'));

/** A test whose server's time stands still, at first at the real time, until `setServerTime`. */
export const test = base.extend<{ clockFile: string; setServerTime: (time: number) => void }>({
  clockFile: async ({}, use) => {
    const folder = await scratchFolder();
    await use(join(folder.location, 'time'));
    await folder.remove();
  },
  setServerTime: ({ clockFile }, use) =>
    use(time => {
      writeFileSync(`${clockFile}.next`, String(time));
      renameSync(`${clockFile}.next`, clockFile);
    }),
  serverOptions: ({ clockFile, setServerTime }, use) => {
    setServerTime(Date.now());
    return use({ env: { HELD_CLOCK_FILE: clockFile, NODE_OPTIONS: `--import=${PRELOAD}` } });
  },
});
