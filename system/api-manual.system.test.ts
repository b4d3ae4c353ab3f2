import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { ok } from '../e2e/support/api';
import { ADMIN, startServer } from '../e2e/support/server';
import { typedPdf } from '../server/src/testing/documents/papers';
import { CHECKOUT, emptyFolder, run } from './support/shell';

const manual = await readFile(join(CHECKOUT, 'docs/api.md'), 'utf8');
const examples = (language: string) =>
  [...manual.matchAll(new RegExp(`^\`\`\`${language}\n([^]*?)^\`\`\`$`, 'gm'))]
    .map(([, code]) => code)
    .join('\n');

async function start() {
  const server = await startServer();
  onTestFinished(server.close);
  const cwd = await emptyFolder();
  const env = {
    ECM_URL: server.url,
    EMAIL: ADMIN.email,
    PASSWORD: ADMIN.password,
    CURL_CA_BUNDLE: server.caFile,
    NODE_EXTRA_CA_CERTS: server.caFile,
    PATH: `${join(CHECKOUT, 'node_modules/.bin')}:${process.env.PATH}`,
  };
  await mkdir(join(cwd, 'scans'));
  await writeFile(join(cwd, 'scan-to-inbox'), examples('bash'));

  return {
    admin: server.admin,
    path: (name: string) => join(cwd, name),
    shell: (script: string, more = {}) =>
      run('bash', ['-euo', 'pipefail', '-c', script], { cwd, env: { ...env, ...more } }),
    inbox: async () => (await ok(server.admin.get('/folders/inbox/files'))).items,
    async scan(name: string, content: string) {
      await writeFile(join(cwd, 'scans', name), content);
      await utimes(join(cwd, 'scans', name), 0, 0);
    },
  };
}

it("runs the manual's curl examples", async () => {
  const { admin, path, shell, scan, inbox } = await start();
  const invoice = await typedPdf(['Invoice R-1']);
  await writeFile(path('invoice.pdf'), invoice);
  await scan('letter.pdf', 'a letter');

  await shell(examples('sh'));

  expect(Buffer.compare(await readFile(path('copy.pdf')), invoice)).toBe(0);
  expect(JSON.parse(await readFile(path('paid.json'))).items).toMatchObject([
    { values: { number: 'R-1', amount: '19.99', status: 'Paid' } },
  ]);
  expect(await inbox()).toMatchObject([{ name: 'letter.pdf' }]);
  expect((await ok(admin.get('/tokens'))).total).toBe(0);
});

it("the scanner's script keeps what is refused or unfinished, and sends nothing twice", async () => {
  const { admin, path, shell, scan, inbox } = await start();
  const { token } = await ok(admin.post('/tokens', { name: 'Scanner', roleId: 'member' }));
  const send = (ECM_TOKEN: string) => shell('bash scan-to-inbox scans', { ECM_TOKEN });
  const name = '-Müller; März, 2.PDF';
  await scan(name, 'a letter');
  await writeFile(path('scans/unfinished.pdf'), 'a let');

  await expect(send('revoked')).rejects.toMatchObject({ code: 1 });
  expect(await readdir(path('scans/sent'))).toEqual([]);

  await send(token);
  await scan(name, 'a letter');
  await send(token);
  expect(await inbox()).toMatchObject([{ name }]);
  expect((await readdir(path('scans'))).sort()).toEqual(['sent', 'unfinished.pdf']);
});

it('a generated client signs in, uploads a file and creates an entry', async () => {
  const { admin, path, shell, inbox } = await start();
  await writeFile(path('main.ts'), examples('ts'));
  const types = `--types node --typeRoots ${join(CHECKOUT, 'node_modules/@types')}`;

  await shell(examples('console').replace(/^\$ (npx )?/gm, ''));
  await shell(`tsc --noEmit --strict --skipLibCheck ${types} main.ts >&2 && tsx main.ts`);

  const [file] = await inbox();
  expect((await admin.get(`/files/${file.id}/content`)).body).toBe('Paid');
  const [set] = (await ok(admin.get('/record-sets'))).items;
  const [entry] = (await ok(admin.get(`/record-sets/${set.id}/items`))).items;
  expect(entry).toMatchObject({ values: { amount: '4.20' }, fileIds: [file.id] });
});
