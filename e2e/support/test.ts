import { join } from 'node:path';
import { test as base, expect, type LaunchOptions } from '@playwright/test';
import { chromiumFor } from './browser';
import { startServer, type RunningServer, type ServerOptions } from './server';

export { expect };
export { ok } from './api';
export { shoot } from './screenshots';
export { ADMIN, type RunningServer } from './server';

interface Fixtures {
  serverOptions: ServerOptions;
  /** This test's own server, at `baseURL`. */
  server: RunningServer;
  /** Starts a further server that the browser trusts, and closes it after the test. */
  addServer(options?: ServerOptions): Promise<RunningServer>;
}

interface WorkerFixtures {
  /** The folder with the certificate that the browser trusts, and how to launch that browser. */
  identity: { tls: string; chromium: LaunchOptions };
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  identity: [
    async ({}, use) => {
      const first = await startServer({ setUp: false });
      const chromium = await chromiumFor(first);
      await first.stop();
      await use({ tls: join(first.data, 'tls'), chromium });
      await first.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ identity }, use) => use(identity.chromium), { scope: 'worker' }],
  serverOptions: [{}, { option: true }],
  addServer: async ({ identity }, use) => {
    const servers: RunningServer[] = [];
    await use(async options => {
      const server = await startServer({ tls: identity.tls, ...options });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map(server => server.close()));
  },
  server: async ({ addServer, serverOptions }, use) => use(await addServer(serverOptions)),
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.stack ?? error.message));
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        faults.push(message.text());
      }
    });
    await use(page);
    expect(faults, 'uncaught errors and policy violations in the page').toEqual([]);
  },
});
