import { fileURLToPath } from 'node:url';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { program } from 'commander';
import { OperatorError } from '../operator-error';
import { withServeOptions, type ServeOptions } from './serve-options';

const beside = (name: string): string => fileURLToPath(new URL(name, import.meta.url));
const bundle = { webClient: beside('web'), documentWorker: beside('document-worker.js') };

program.name('ecm').description('The ECM server and its tools').version(PRODUCT_VERSION);

withServeOptions(program.command('serve'))
  .description('serve the API and the web client')
  .action(async (options: ServeOptions) => (await import('./serve')).serve(options, bundle));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
