import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

/** The global set-up of the suites that run the built program. */
export default function buildProgram() {
  execFileSync(process.execPath, ['scripts/build.js'], {
    cwd: join(import.meta.dirname, '../..'),
    stdio: 'inherit',
  });
}
