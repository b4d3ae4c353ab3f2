import { execSync } from 'node:child_process';
import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:tls';
import type { LaunchOptions } from '@playwright/test';
import type { Endpoint } from './api';

async function keyPin({ url, ca }: Endpoint): Promise<string> {
  const { hostname, port } = new URL(url);
  const socket = connect({ host: hostname, port: Number(port), ca });
  await once(socket, 'secureConnect');
  const { publicKey } = new X509Certificate(socket.getPeerCertificate().raw);
  socket.destroy();
  const spki = publicKey.export({ type: 'spki', format: 'der' });
  return createHash('sha256').update(spki).digest('base64');
}

/** The Chromium on the PATH, trusting this server's key and no other self-made certificate. */
export const chromiumFor = async (server: Endpoint): Promise<LaunchOptions> => ({
  executablePath: execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  args: [
    `--ignore-certificate-errors-spki-list=${await keyPin(server)}`,
    '--disable-background-networking',
    '--no-proxy-server',
  ],
});
