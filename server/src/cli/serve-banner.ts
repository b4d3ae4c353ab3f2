import { X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { renderUnicodeCompact } from 'uqr';
import { isEveryInterface, serverNames } from '../tls/names';
import type { Certificate } from './serve-transport';
import type { StorePlaces } from './store-options';

export interface Running {
  host: string;
  port: number;
  publicUrl?: URL;
  places: StorePlaces;
  certificate?: Certificate;
  setupCode?: string;
}

const origin = (scheme: string, host: string, port: number): string =>
  new URL(`${scheme}://${isIP(host) === 6 ? `[${host}]` : host}:${port}`).origin;

const isLoopback = (name: string): boolean => /^(localhost|127\..*|::1)$/.test(name);

/** The addresses to open, the one that other devices can use first. */
function addresses({ host, port, publicUrl, certificate }: Running): string[] {
  if (publicUrl) {
    return [publicUrl.href.replace(/\/+$/, '')];
  }
  const names = isEveryInterface(host)
    ? [...serverNames(host).filter(name => !isLoopback(name)), 'localhost']
    : [host];
  return names
    .filter(name => !certificate?.refused?.includes(name))
    .map(name => origin('https', name, port));
}

const refusedNamesNotice = (refused: string[], tlsFolder: string): string =>
  `The local CA cannot vouch for ${refused.join(', ')}, so that needs a new CA. To make one, stop ` +
  `the server and delete ${tlsFolder}; every device must then trust the new CA.`;

function trustSteps(
  authority: string,
  address: string,
  { places, certificate }: Running,
): string[] {
  return [
    '',
    'Browsers will warn, and the app will not connect, until the device trusts this local CA:',
    `  1. Take ${join(places.tls, 'ca.crt')}, or download ${address}/ca.crt`,
    '  2. Check that its SHA-256 fingerprint is',
    `     ${new X509Certificate(authority).fingerprint256}`,
    '  3. Install it as a trusted root:',
    '     Windows  open it > Install Certificate > Trusted Root Certification Authorities',
    '     macOS    open it in Keychain Access > Trust > Always Trust',
    "     Linux    import it under Authorities in the browser's certificate settings",
    '     Android  Settings > Security > Install a certificate > CA certificate',
    '     iOS      install the profile, then Settings > General > About > Certificate Trust Settings',
    ...(certificate?.refused?.length
      ? ['', refusedNamesNotice(certificate.refused, places.tls)]
      : []),
  ];
}

function setupSteps(link: string): string[] {
  return [
    '',
    'Set up the first administrator with this one-time link:',
    `  ${link}`,
    '',
    renderUnicodeCompact(link, { border: 2 }),
  ];
}

export function banner(running: Running): string {
  const { host, port, publicUrl, certificate, setupCode } = running;
  const all = addresses(running);
  const [first = ''] = all;
  const listening = origin(certificate ? 'https' : 'http', host, port);
  return [
    `ECM ${PRODUCT_VERSION} is running at`,
    ...all.map(address => `  ${address}`),
    ...(publicUrl ? [`It listens on ${listening}`] : []),
    `Data folder: ${running.places.folder}`,
    ...(certificate?.authority ? trustSteps(certificate.authority, first, running) : []),
    ...(setupCode ? setupSteps(`${first}/setup#${setupCode}`) : []),
  ].join('\n');
}
