import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { connect, createServer } from 'node:tls';
import { DAY_MS } from '@ecm/core/common';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../testing/places';
import { issueCertificate } from './issue';
import { localCertificate } from './local-certificate';

const NAMES = ['localhost', 'office.local', '127.0.0.1', '::1', '192.168.1.20', 'fd00::10'];
const inDays = (days: number) => new Date(Date.now() + days * DAY_MS);

async function firstStart() {
  const { location: folder, remove } = await scratchFolder();
  onTestFinished(remove);
  return { folder, first: await localCertificate(folder, NAMES, new Date()) };
}

/** How OpenSSL judges the certificate for `servername`, over a loopback connection. */
async function handshake({ cert, key }, ca: string, servername: string) {
  const server = createServer({ cert, key }, socket => socket.end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const socket = connect({ host: '127.0.0.1', port: server.address().port, ca, servername });
  const outcome = await once(socket, 'secureConnect').then(
    () => 'trusted',
    error => error.message,
  );
  socket.destroy();
  server.close();
  return outcome;
}

it("issues a certificate that meets iOS's and Android's rules", async () => {
  const { folder, first } = await firstStart();
  const cert = new X509Certificate(first.cert);
  expect(await handshake(first, first.authority, 'office.local')).toBe('trusted');
  expect(cert.keyUsage).toEqual(['1.3.6.1.5.5.7.3.1']);
  expect(cert.publicKey.asymmetricKeyDetails).toEqual({ namedCurve: 'prime256v1' });
  expect(Date.parse(cert.validTo) - Date.parse(cert.validFrom)).toBeLessThan(398 * DAY_MS);
  expect([cert.checkIP('192.168.1.20'), cert.checkIP('fd00::10')]).not.toContain(undefined);
  expect((await stat(join(folder, 'ca.key'))).mode.toString(8)).toMatch(/600$/);
});

it.each(['bank.example', '203.0.113.7'])('has a CA whose key cannot vouch for %s', async name => {
  const { folder, first } = await firstStart();
  const authority = { cert: first.authority, key: await readFile(join(folder, 'ca.key'), 'utf8') };
  const outside = await issueCertificate(authority, ['localhost', name], new Date());
  expect(await handshake(outside, first.authority, 'localhost')).toMatch(/subtree violation/);
});

it('keeps the certificate until it nears its end, and the CA after that', async () => {
  const { folder, first } = await firstStart();
  expect((await localCertificate(folder, NAMES, inDays(360))).cert).toBe(first.cert);
  const renewed = await localCertificate(folder, NAMES, inDays(370));
  expect(Date.parse(new X509Certificate(renewed.cert).validTo)).toBeGreaterThan(+inDays(700));
  expect(renewed.authority).toBe(first.authority);
});

it('takes up a new private address, and reports a name that needs a new CA', async () => {
  const { folder, first } = await firstStart();
  const names = [...NAMES, '10.0.0.5', 'fd12::1', 'files.example'];
  const moved = await localCertificate(folder, names, new Date());
  expect(moved.refused).toEqual(['files.example']);
  expect(new X509Certificate(moved.cert).checkIP('10.0.0.5')).toBe('10.0.0.5');
  expect(await handshake(moved, first.authority, 'localhost')).toBe('trusted');
  expect(await localCertificate(folder, names, new Date())).toEqual(moved);
});
