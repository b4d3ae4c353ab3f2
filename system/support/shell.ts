import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { scratchFolder } from '../../server/src/testing/places';

export const CHECKOUT = join(import.meta.dirname, '../..');

/** An operator's environment: nothing of the npm script or the test runner that started us. */
const PLAIN_ENV = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|config_(local_prefix|loglevel))|NODE_ENV|VITEST)/.test(name),
  ),
);

/** Runs a program to its end and returns what it printed. Any exit code but 0 throws. */
export async function run(program: string, args: string[], { cwd = CHECKOUT, env = {} } = {}) {
  const options = { cwd, env: { ...PLAIN_ENV, ...env }, maxBuffer: 2 ** 26 };
  return (await promisify(execFile)(program, args, options)).stdout;
}

/** An empty folder outside the checkout, for the length of one test. */
export async function emptyFolder() {
  const { location, remove } = await scratchFolder();
  onTestFinished(remove);
  return location;
}
