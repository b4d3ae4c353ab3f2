import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { createServer } from 'node:https';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { ADMIN, expect, test as base } from '../support/test';

/** `standIn` starts a local https server that the browser trusts, and gives its address. */
export const test = base.extend<{ standIn(handler: RequestListener): Promise<string> }>({
  standIn: async ({ identity }, use) => {
    const pem = await readFile(join(identity.tls, 'server.pem'));
    const servers = [];
    await use(async handler => {
      const server = createServer({ key: pem, cert: pem }, handler).listen(0, '127.0.0.1');
      servers.push(server);
      await once(server, 'listening');
      return `https://127.0.0.1:${server.address().port}`;
    });
    servers.forEach(server => server.close().closeAllConnections());
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

export const field = (page: Page, label: string) =>
  page.getByLabel(new RegExp(`^${label}($|, )`)).filter({ visible: true });

export const expectSignedIn = (page: Page) => expect(button(page, 'Open menu')).toBeVisible();

export async function testAddress(page: Page, address: string) {
  await field(page, 'Address').fill(address);
  await button(page, 'Test').click();
}

export async function signInWith(page: Page, { email, password } = ADMIN) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}
