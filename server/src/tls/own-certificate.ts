import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { OperatorError } from '../operator-error';
import type { Identity } from './issue';

/** Reads a certificate that the operator supplies, and checks that the key belongs to it. */
export async function ownCertificate(certPath: string, keyPath: string): Promise<Identity> {
  try {
    const identity = {
      cert: await readFile(certPath, 'utf8'),
      key: await readFile(keyPath, 'utf8'),
    };
    createSecureContext(identity);
    return identity;
  } catch (error) {
    throw new OperatorError(
      `Cannot use the certificate ${certPath} with the key ${keyPath}: ${(error as Error).message}`,
    );
  }
}
