import { spawn } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connect, ok, openRequest } from '../e2e/support/api';
import { runProgram } from '../e2e/support/program';
import { ADMIN, startServer } from '../e2e/support/server';
import { scratchFolder } from '../server/src/testing/places';
import { freePort } from '../server/src/testing/ports';
import { uploadRequest } from '../server/src/testing/upload';
import { localCertificate } from '../server/src/tls/local-certificate';

async function started(options?) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}

async function scratch() {
  const { location, remove } = await scratchFolder();
  onTestFinished(remove);
  return location;
}

const page = async (endpoint, path) =>
  text((await once(openRequest(endpoint, 'GET', path).end(), 'response'))[0]);

it('prints its address, its CA and a set-up link that works once', async () => {
  const server = await started({ setUp: false });
  await vi.waitFor(server.setupLink);
  const { stdout } = server.printed();
  expect(stdout).toContain(new X509Certificate(server.ca).fingerprint256);
  expect(stdout).toMatch(/Browsers will warn[^]*[▀▄█]{5}/);
  expect(await page(server, '/ca.crt')).toBe(server.ca);

  const code = new URL(server.setupLink()).hash.slice(1);
  const first = { ...ADMIN, code, displayName: 'Owner', timeZone: 'UTC', currency: 'EUR' };
  expect((await server.guest.post('/setup', first)).status).toBe(201);
  expect((await server.guest.post('/setup', first)).status).toBe(409);
  await server.restart();
  expect(server.printed().stdout).not.toContain('/setup#');
});

it('says each fault of the operator in one line', async () => {
  const { url, data } = await started();
  const serve = (args, env?) =>
    runProgram(['serve', '--host', '127.0.0.1', '--port', '0', '--data', data, ...args], { env });
  const weak = { ECM_ADMIN_EMAIL: ADMIN.email, ECM_ADMIN_PASSWORD: 'short' };
  const faults = [
    [serve(['--port', new URL(url).port]), /the port is taken/],
    [serve(['--data', join(data, 'ecm.db/below')]), /Cannot write to the data folder/],
    [serve(['--behind-proxy']), /needs --public-url/],
    [serve(['--public-url', 'http://office.example']), /Give an https address/],
    [serve(['--tls-cert', 'none.pem', '--tls-key', 'none.key']), /Cannot use the certificate/],
    [serve(['--database', 'mysql://127.0.0.1/ecm']), /--database is not a URL of the right kind/],
    [serve(['--data', await scratch()], weak), /ECM_ADMIN_PASSWORD: Use at least 10/],
  ];
  for (const [run, cause] of faults) {
    const { code, stderr } = await run;
    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringMatching(cause)]]);
  }
});

it('stays on https when ECM_BEHIND_PROXY says false', async () => {
  expect((await started({ env: { ECM_BEHIND_PROXY: 'false' } })).url).toMatch(/^https:/);
});

it('finishes a running upload on SIGTERM, and prints no secret', async () => {
  const server = await started();
  const { body, headers } = uploadRequest({ name: 'last.txt', content: 'x'.repeat(100_000) });
  const request = openRequest(server, 'POST', '/api/v1/folders/inbox/files', {
    ...headers,
    authorization: `Bearer ${server.admin.token}`,
    expect: '100-continue',
  });
  await once(request, 'continue');
  const stopped = server.stop();
  const [reply] = await once(request.end(body), 'response');
  expect(reply.resume().statusCode).toBe(201);

  const { code, stdout, stderr } = await stopped;
  expect([code, stderr]).toEqual([0, '']);
  expect([ADMIN.password, server.admin.token].filter(secret => stdout.includes(secret))).toEqual(
    [],
  );
});

it("serves the operator's own certificate and makes no CA", async () => {
  const folder = await scratch();
  const { authority } = await localCertificate(folder, ['localhost', '127.0.0.1'], new Date());
  const pem = join(folder, 'server.pem');
  const server = await started({ setUp: false, args: ['--tls-cert', pem, '--tls-key', pem] });
  expect(await page({ url: server.url, ca: authority }, '/api/health')).toContain('"ecm"');
  expect(existsSync(server.caFile)).toBe(false);
});

it('works below a sub-path of nginx, configured as the manual says', async () => {
  const [folder, port] = [await scratch(), await freePort()];
  const url = `https://127.0.0.1:${port}/records`;
  const server = await started({ args: ['--behind-proxy', '--public-url', url] });
  const { authority } = await localCertificate(folder, ['localhost', '127.0.0.1'], new Date());
  const manual = await readFile(join(import.meta.dirname, '../docs/server.md'), 'utf8');
  const site = /```nginx\n([^`]+)```/
    .exec(manual)[1]
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/\/etc\/ssl\/\S+(?=;)/g, join(folder, 'server.pem'))
    .replace('http://127.0.0.1:8443', server.url);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map(kind => `${kind}_temp_path ${folder};`)
    .join(' ');
  const settings = `daemon off; master_process off; pid nginx.pid; events {}`;
  const file = join(folder, 'nginx.conf');
  await writeFile(file, `${settings} http { access_log off; ${temporary} ${site} }`);
  const nginx = spawn('nginx', ['-p', folder, '-c', file, '-e', 'stderr'], { stdio: 'inherit' });
  onTestFinished(() => void nginx.kill());

  const endpoint = { url, ca: authority };
  expect(await vi.waitFor(() => page(endpoint, '/files'), 30_000)).toContain('href="/records/"');
  const admin = connect(endpoint, await ok(connect(endpoint).post('/sessions', ADMIN)));
  const content = Buffer.alloc(52_428_800, 7);
  const { id } = await ok(admin.upload('inbox', 'largest.bin', content));
  expect((await admin.get(`/files/${id}/content`)).bytes.equals(content)).toBe(true);
});
