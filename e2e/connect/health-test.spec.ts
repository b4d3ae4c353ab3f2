import { runProgram } from '../support/program';
import { expect } from '../support/test';
import { button, expectSignedIn, field, signInWith, test, testAddress } from './steps';

const ANY_ORIGIN = { 'access-control-allow-origin': '*', 'access-control-allow-headers': '*' };

const HEALTH = {
  product: 'ecm',
  serverId: 'one',
  name: 'Office',
  version: '2.0.0',
  maxUploadBytes: 1,
  time: '2026-03-02T08:00:00.000Z',
};
const speaking = (min: number, max: number) => (_, response) =>
  response.writeHead(200, ANY_ORIGIN).end(JSON.stringify({ ...HEALTH, api: { min, max } }));

test('a server update says which side to update, and a shared API version works', async ({
  page,
  standIn,
}) => {
  await page.goto('/connect');
  await testAddress(page, await standIn(speaking(1, 2)));
  await expect(page.getByText(/Office, version 2.0.0 · answered in \d+ ms/)).toBeVisible();
  await testAddress(page, await standIn(speaking(2, 3)));
  await expect(page.getByText('Update the app')).toBeVisible();
  await testAddress(page, await standIn(speaking(0, 0)));
  await expect(page.getByText('Update the server')).toBeVisible();
});

test('a web page with status 200 is not a compatible server, and is not saved', async ({
  page,
  standIn,
}) => {
  await page.goto('/connect');
  for (const headers of [ANY_ORIGIN, {}]) {
    const html = { ...headers, 'content-type': 'text/html' };
    await field(page, 'Address').fill(
      await standIn((_, response) => response.writeHead(200, html).end('<p>Welcome')),
    );
    await button(page, 'Save').click();
    await expect(page.getByText('Not a compatible server')).toBeVisible();
    await expect(page.getByText('A web or login page')).toBeVisible();
    await expect(page.getByText('Not saved: the test must succeed first.')).toBeVisible();
  }
  expect(await page.evaluate(() => localStorage.getItem('ecm.profiles'))).toBeNull();
});

test('a CA that the device lacks is among the named causes, and leads to the steps', async ({
  page,
  addServer,
}) => {
  const stranger = await addServer({ tls: undefined, setUp: false });
  await page.goto('/connect');
  await testAddress(page, stranger.url);
  await expect(page.getByText('Unreachable')).toBeVisible();
  await expect(page.getByText('This device does not trust its certificate.')).toBeVisible();
  await button(page, 'Trust the certificate').click();
  await expect(page.getByText(`${stranger.url}/ca.crt`)).toBeVisible();

  const without = await runProgram(['check', stranger.url, '--json']);
  expect([without.code, JSON.parse(without.stdout).reason]).toEqual([1, 'certificate_untrusted']);
  const trusting = await runProgram(['check', stranger.url, '--ca', stranger.caFile]);
  expect([trusting.code, trusting.stdout.split('\n')[0]]).toEqual([
    0,
    `Reachable: ${stranger.url}`,
  ]);
});

test('a test that hangs can be stopped, and a proxy whose server is down is named', async ({
  page,
  standIn,
}) => {
  await page.goto('/connect');
  await testAddress(page, await standIn(() => undefined));
  await button(page, 'Stop test').click();
  await testAddress(
    page,
    await standIn((_, response) => response.writeHead(502, ANY_ORIGIN).end()),
  );
  await expect(page.getByText('the server behind it is down')).toBeVisible();
});

test('a redirect shows the final address and offers to save it', async ({
  page,
  server,
  standIn,
}) => {
  const old = await standIn(({ url }, response) =>
    response.writeHead(307, { ...ANY_ORIGIN, location: server.url + url }).end(),
  );
  await page.goto('/connect');
  await testAddress(page, old);
  await expect(page.getByText(`The server is at ${server.url}`)).toBeVisible();
  await button(page, 'Use the new address').click();
  await expect(page.getByText('Reachable', { exact: true })).toBeVisible();
  await button(page, 'Save').click();
  await signInWith(page);
  await expectSignedIn(page);
});

test('a password follows no redirect', async ({ page, standIn }) => {
  const arrived = [];
  const elsewhere = await standIn((request, response) => {
    arrived.push(request.url);
    response.writeHead(204, ANY_ORIGIN).end();
  });
  const address = await standIn((request, response) =>
    request.method === 'POST'
      ? response.writeHead(307, { ...ANY_ORIGIN, location: elsewhere }).end()
      : speaking(1, 1)(request, response),
  );
  await page.goto('/connect');
  await field(page, 'Address').fill(address);
  await button(page, 'Save').click();
  await signInWith(page);
  await expect(page.getByText('This address redirects to another one.')).toBeVisible();
  expect(arrived).toEqual([]);
});

test('a link copied from the web client is saved as its server, and a second time warns', async ({
  page,
  server,
}) => {
  await page.goto('/connect');
  await field(page, 'Address').fill(`${server.url}/files/inbox`);
  await button(page, 'Save').click();
  await button(page, /^Change server/).click();
  await expect(page.getByText(server.url, { exact: true })).toBeVisible();
  await button(page, 'Add server').click();
  await field(page, 'Address').fill(`${server.url}/`);
  await expect(page.getByText('This server is already saved')).toBeVisible();
});
