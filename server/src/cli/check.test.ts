import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer as createPlainServer } from 'node:http';
import { createServer } from 'node:https';
import { join } from 'node:path';
import { DAY_MS } from '@ecm/core/common';
import { testServer } from '@ecm/core/connect';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder, startServer } from '../testing/vitest';
import { createAuthority, issueCertificate } from '../tls/issue';
import { askOverHttps, check } from './check';

const HEALTH = {
  product: 'ecm',
  serverId: 'one',
  name: 'Office',
  version: '1.2.3',
  api: { min: 1, max: 2 },
  maxUploadBytes: 1,
  time: '2026-03-02T08:00:00.000Z',
};

let authority, identity, folder, ca;

beforeAll(async () => {
  authority = await createAuthority(['office.example'], new Date(Date.now() - 500 * DAY_MS));
  identity = await issueCertificate(authority, ['127.0.0.1'], new Date());
  folder = await scratchFolder();
  ca = join(folder.location, 'ca.crt');
  await writeFile(ca, authority.cert);
});
afterAll(() => folder.remove());

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `https://127.0.0.1:${server.address().port}`;
}

const serve = (handler, tls = identity) => listen(createServer(tls, handler));
const answering =
  (status, body, headers = {}) =>
  (_, response) =>
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
const healthy = (change = {}) => answering(200, { ...HEALTH, ...change });

async function run(address, options: object = { json: true, ca }) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await check(address, options);
    const printed = log.mock.calls[0][0];
    return { exitCode: process.exitCode, printed, ...('json' in options && JSON.parse(printed)) };
  } finally {
    log.mockRestore();
    process.exitCode = undefined;
  }
}

test('the real server is reachable, however its address is typed', async () => {
  const { app } = await startServer();
  await app.ready();
  const url = await serve(app.routing);
  const typed = ` ${url.replace('https://', '')}/ `;
  expect(await run(typed)).toMatchObject({
    result: 'reachable',
    reason: null,
    baseUrl: url,
    exitCode: 0,
  });
});

test("a server with the owner's CA is untrusted without that CA and reachable with it", async () => {
  const url = await serve(healthy());
  expect(await run(url, { json: true })).toMatchObject({
    result: 'unreachable',
    reason: 'certificate_untrusted',
    exitCode: 1,
  });
  expect((await run(url, { ca })).printed).toMatch(
    /^Reachable: .*\nOffice, version 1.2.3\nAnswered in \d+ ms.$/,
  );
});

test('a certificate for another name, or an expired one, is wrong', async () => {
  const misnamed = await issueCertificate(authority, ['office.example'], new Date());
  const expired = await issueCertificate(
    authority,
    ['127.0.0.1'],
    new Date(Date.now() - 400 * DAY_MS),
  );
  for (const tls of [misnamed, expired]) {
    expect(await run(await serve(healthy(), tls))).toMatchObject({
      result: 'unreachable',
      reason: 'certificate_wrong',
    });
  }
});

test.each([
  [
    'a web page with status 200',
    answering(200, '<!doctype html><p>Welcome'),
    'incompatible',
    'web_page',
  ],
  ['a login page', answering(401, '\n<html><form>'), 'incompatible', 'web_page'],
  ["another product's JSON", answering(200, { status: 'ok' }), 'incompatible', 'wrong_shape'],
  ['an empty reply', answering(204, ''), 'incompatible', 'wrong_shape'],
  ['a server for API 2 to 3', healthy({ api: { min: 2, max: 3 } }), 'incompatible', 'app_too_old'],
  ['a server for API 0', healthy({ api: { min: 0, max: 0 } }), 'incompatible', 'server_too_old'],
  ['a newer server that adds fields', healthy({ motto: 'hello' }), 'reachable', null],
  ['a proxy that answers 502', answering(502, '<h1>Bad Gateway</h1>'), 'unreachable', 'proxy_down'],
  ['a proxy that answers 504', answering(504, ''), 'unreachable', 'proxy_down'],
])('%s is told apart', async (_, handler, result, reason) => {
  expect(await run(await serve(handler))).toMatchObject({ result, reason });
});

test('a reply without end is cut short', async () => {
  const url = await serve((_, response) => response.write('x'.repeat(200_000)));
  expect(await run(url)).toMatchObject({ reason: 'wrong_shape' });
});

test('a port that has closed is refused, and a plain http port is named', async () => {
  const server = createPlainServer(healthy());
  const url = await listen(server);
  expect(await run(url)).toMatchObject({ result: 'unreachable', reason: 'not_https' });
  await once(server.close(), 'close');
  expect(await run(url)).toMatchObject({ result: 'unreachable', reason: 'refused' });
});

test.each([
  ['before its headers', () => undefined],
  ['within its body', (_, response) => response.write('{')],
])('a server that stalls %s times out', async (_, handler) => {
  const url = await serve(handler);
  const verdict = await testServer(url, askOverHttps(authority.cert, 300), Date.now);
  expect(verdict).toEqual({ result: 'unreachable', reason: 'timed_out' });
});

const onlyBelow = base => (request, response) =>
  request.url === `${base}/api/health`
    ? healthy()(request, response)
    : answering(200, `<html><base href="${base}/" />`)(request, response);

test.each(['/records/api/health', '/records/'])(
  'a redirect to %s offers the final address',
  async path => {
    const target = await serve(onlyBelow('/records'));
    const url = await serve(answering(307, '', { location: target + path }));
    expect(await run(url)).toMatchObject({
      result: 'incompatible',
      reason: 'redirect',
      movedTo: `${target}/records`,
    });
  },
);

test('a redirect to a login page is not offered as the server', async () => {
  const login = await serve(answering(200, '<html><form>'));
  const verdict = await run(await serve(answering(302, '', { location: `${login}/login` })));
  expect(verdict.reason).toBe('web_page');
  expect(verdict.movedTo).toBeUndefined();
});

test('a link to a page of the web client leads to its server, also below a sub-path', async () => {
  const url = await serve(onlyBelow('/records'));
  expect(await run(`${url}/records/files/inbox?sort=name`)).toMatchObject({
    result: 'reachable',
    baseUrl: `${url}/records`,
  });
});

test("a server's name cannot send control characters to the terminal", async () => {
  const { printed } = await run(await serve(healthy({ name: 'Of\u001b[2Jfice' })), { ca });
  expect(printed).not.toContain('\u001b');
});

test('an http address and an unreadable CA file each get one clear line', async () => {
  await expect(check('http://127.0.0.1', {})).rejects.toThrow('https required');
  await expect(check('127.0.0.1', { ca: folder.location })).rejects.toThrow(
    'No certificate can be read',
  );
});
