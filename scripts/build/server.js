import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as esbuild from 'esbuild';

const REQUIRE =
  "import { createRequire as __createRequire } from 'node:module';" +
  'const require = __createRequire(import.meta.url);';

/** Bundles all but the root package's dependencies, which hold native code or data files. */
export async function build() {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  await mkdir('dist', { recursive: true });
  for (const name of (await readdir('dist')).filter(file => file.endsWith('.js'))) {
    await rm(join('dist', name));
  }
  await esbuild.build({
    entryPoints: {
      ecm: 'server/src/cli/main.ts',
      'document-worker': 'server/src/documents/worker.ts',
    },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: { js: REQUIRE },
    // Less text starts faster; names stay, for stack traces.
    minifySyntax: true,
    minifyWhitespace: true,
    lineLimit: 200,
    logLevel: 'error',
  });
}
