#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { program } from 'commander';
import { OperatorError } from '../operator-error';
import type { CheckOptions } from './check';
import { addOperatorCommands } from './operator-commands';
import { withServeOptions, type ServeOptions } from './serve-options';

const beside = (name: string): string => fileURLToPath(new URL(name, import.meta.url));
const bundle = { webClient: beside('web'), documentWorker: beside('document-worker.js') };

program.name('ecm').description('The ECM server and its tools').version(PRODUCT_VERSION);

withServeOptions(program.command('serve'))
  .description('serve the API and the web client')
  .action(async (options: ServeOptions) => (await import('./serve')).serve(options, bundle));

program
  .command('check <address>')
  .description('test a server as the app does')
  .option('--json', 'print the result as JSON')
  .option('--ca <file>', "trust this CA too, such as a server's own ca.crt")
  .action(async (address: string, options: CheckOptions) =>
    (await import('./check')).check(address, options),
  );

addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
