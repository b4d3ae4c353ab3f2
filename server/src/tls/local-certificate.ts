import { randomUUID, X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { DAY_MS } from '@ecm/core/common';
import type { Identity } from './issue';

const RENEW_BEFORE_MS = 30 * DAY_MS;

export interface LocalCertificate extends Identity {
  authority: string;
  /** Names that the CA's constraints rule out, and that the certificate therefore lacks. */
  refused: string[];
}

async function writeWhole(path: string, text: string, mode: number): Promise<void> {
  const draft = `${path}.${randomUUID()}`;
  await writeFile(draft, text, { mode, flush: true });
  await rename(draft, path);
}

function serves(pem: string, authority: string, names: string[], now: Date): boolean {
  const cert = new X509Certificate(pem);
  return (
    cert.verify(new X509Certificate(authority).publicKey) &&
    Date.parse(cert.validFrom) <= now.getTime() &&
    Date.parse(cert.validTo) - now.getTime() > RENEW_BEFORE_MS &&
    names.every(name => (isIP(name) ? cert.checkIP(name) : cert.checkHost(name)))
  );
}

/**
 * Makes the CA in `folder` on a first start, and a new certificate whenever the last one nears its
 * end or lacks a name. The CA is never replaced unasked, since every device would have to trust it
 * anew. The issuing library loads only when there is something to issue.
 */
export async function localCertificate(
  folder: string,
  names: string[],
  now: Date,
): Promise<LocalCertificate> {
  const paths = {
    authority: join(folder, 'ca.crt'),
    authorityKey: join(folder, 'ca.key'),
    server: join(folder, 'server.pem'),
  };
  if (!existsSync(paths.authority)) {
    const created = await (await import('./issue')).createAuthority(names, now);
    await mkdir(folder, { recursive: true });
    await writeWhole(paths.authorityKey, created.key, 0o600);
    await writeWhole(paths.authority, created.cert, 0o644);
  }
  const authority = await readFile(paths.authority, 'utf8');
  let pem = existsSync(paths.server) ? await readFile(paths.server, 'utf8') : undefined;
  if (pem && serves(pem, authority, names, now)) {
    return { cert: pem, key: pem, authority, refused: [] };
  }

  const { isPermitted, issueCertificate } = await import('./issue');
  const permitted = names.filter(name => isPermitted(authority, name));
  if (!pem || !serves(pem, authority, permitted, now)) {
    const key = await readFile(paths.authorityKey, 'utf8');
    const issued = await issueCertificate({ cert: authority, key }, permitted, now);
    // One file holds both, so a crash cannot leave a certificate beside another one's key.
    pem = issued.cert + issued.key;
    await writeWhole(paths.server, pem, 0o600);
  }
  const refused = names.filter(name => !permitted.includes(name));
  return { cert: pem, key: pem, authority, refused };
}
