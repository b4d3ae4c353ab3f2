import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { unzipSync } from 'fflate';
import { expect, it, onTestFinished, vi } from 'vitest';
import { ok } from '../e2e/support/api';
import { startServer } from '../e2e/support/server';
import { printedPage, typedPdf } from '../server/src/testing/documents/papers';
import { namesFound } from '../server/src/testing/documents/reading';
import { CHECKOUT, emptyFolder, run } from './support/shell';

const LONG = { timeout: 20 * 60_000 };

/** Offers the checkout's better-sqlite3 in place of the download, so that no install compiles it. */
async function prebuiltSqlite() {
  const folder = await emptyFolder();
  const module = join(CHECKOUT, 'node_modules/better-sqlite3');
  const { version } = JSON.parse(await readFile(join(module, 'package.json')));
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await run('tar', ['-czf', join(folder, name), '-C', module, 'build/Release/better_sqlite3.node']);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

async function install(folder: string, ...args: string[]) {
  const options = { cwd: folder, env: await prebuiltSqlite() };
  await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund', ...args], options);
}

async function expectNoPhoneToolchain(folder: string) {
  const paths = await readdir(folder, { recursive: true });
  const toolchain = /node_modules\/@?(react|expo|metro|hermes|vite|typescript|babel)[^/]*$/;
  expect(paths.filter(path => toolchain.test(path))).toEqual([]);
}

async function expectWorkingServer(ecm: string) {
  const cwd = await emptyFolder();
  const server = await startServer({ program: [ecm], cwd });
  onTestFinished(server.close);
  const { admin } = server;
  const curl = path => run('curl', ['-fsS', '--cacert', server.caFile, server.url + path]);

  const [, script] = /<script[^>]* src="\.?\/?([^"]+)"/.exec(await curl('/files'));
  expect(await curl(`/${script}`)).toContain('/api/v1');

  const pdf = await typedPdf(['Quotation for the gutter']);
  const pages = [await printedPage('Chimney sweeping'), await printedPage('Boiler warranty')];
  const scan = new FormData();
  scan.append('kind', 'scan');
  pages.forEach(page => scan.append('file', new Blob([page]), 'scan.jpg'));
  const files = [
    await ok(admin.upload('inbox', 'quotation.pdf', pdf)),
    await ok(admin.upload('inbox', 'photo.jpg', pages[0], { kind: 'photo' })),
    await ok(admin.post('/folders/inbox/files', scan)),
  ];
  for (const { id } of files) {
    const { status, bytes } = await admin.get(`/files/${id}/thumbnail`);
    expect([status, bytes.toString('hex', 0, 3)]).toEqual([200, 'ffd8ff']);
  }
  await vi.waitFor(
    async () => {
      expect(await namesFound(admin, 'gutter')).toEqual(['quotation.pdf']);
      expect(await namesFound(admin, 'warranty')).toEqual(['scan.pdf']);
    },
    { timeout: 240_000, interval: 250 },
  );

  const zipped = Object.entries(unzipSync((await admin.get('/folders/inbox/archive')).bytes));
  const [, bytes] = zipped.find(([name]) => name.endsWith('quotation.pdf'));
  expect(Buffer.compare(bytes, pdf)).toBe(0);

  await run(ecm, ['check', server.url, '--ca', server.caFile], { cwd });
  await run(ecm, ['verify', '--data', server.data], { cwd });
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  expect(await readdir(cwd)).toEqual([]);
}

it('the tarball installs a command that works from any folder', LONG, async () => {
  const folder = await emptyFolder();
  const tarball = (await run('npm', ['pack', '--silent', '--pack-destination', folder])).trim();
  await install(folder, '--global', '--prefix', folder, `./${tarball}`);
  await expectNoPhoneToolchain(folder);
  await expectWorkingServer(join(folder, 'bin/ecm'));
});

it('a git URL installs a command that works from any folder', LONG, async () => {
  const folder = await emptyFolder();
  await writeFile(join(folder, 'package.json'), '{}');
  const commit = (await run('git', ['rev-parse', 'HEAD'])).trim();
  await install(folder, `git+${pathToFileURL(CHECKOUT)}#${commit}`);
  await expectNoPhoneToolchain(folder);
  await expectWorkingServer(join(folder, 'node_modules/.bin/ecm'));
});
