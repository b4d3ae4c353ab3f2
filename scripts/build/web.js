import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import * as vite from 'vite';

const ASSETS = 'dist/web/assets';
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

export async function build() {
  // A test runner's NODE_ENV would bring React's development build.
  process.env.NODE_ENV = 'production';
  await vite.build({ configFile: 'app/vite.config.mjs', logLevel: 'error' });
  const names = (await readdir(ASSETS)).filter(name => /\.(js|css|ttf|svg)$/.test(name));
  await Promise.all(names.map(name => precompress(join(ASSETS, name))));
}
