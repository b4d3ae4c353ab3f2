import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** The command line that starts the built `ecm`. */
export const BUILT_PROGRAM = [process.execPath, join(import.meta.dirname, '../../dist/ecm.js')];

export interface Launch {
  program?: string[];
  env?: Record<string, string | undefined>;
  cwd?: string;
}

/** Starts `ecm` and collects what it prints. */
export function launch(args: string[], { program = BUILT_PROGRAM, env, cwd }: Launch = {}) {
  const [command, ...first] = program;
  const child = spawn(command, [...first, ...args], { cwd, env: { ...process.env, ...env } });
  const printed = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (printed.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (printed.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number, ...printed }));
  return { child, printed, ended };
}

/** Runs one `ecm` command to its end. */
export function runProgram(args: string[], options: Launch & { input?: string } = {}) {
  const { child, ended } = launch(args, options);
  child.stdin.end(options.input);
  return ended;
}
