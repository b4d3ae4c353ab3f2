import { randomBytes } from 'node:crypto';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';
import { button, file, inbox, uploadDocuments } from './steps';

const UPLOAD = /\/folders\/inbox\/files$/;

test.describe('uploads @both', () => {
  test.beforeEach(async ({ page, server }) => {
    await signIn(page, server);
    await page.goto('/files/inbox');
  });

  test('picked and dropped files arrive under their names, with a notice for stored content', async ({
    page,
    server,
  }) => {
    await uploadDocuments(page, file('Größe März.pdf', 'same'), file('27" 請求書 🍕.txt'));
    await expect(button(page, /2 files uploaded/)).toBeVisible();

    const dataTransfer = await page.evaluateHandle(() => {
      const dragged = new DataTransfer();
      dragged.items.add(new File(['same'], 'größe märz.pdf'));
      return dragged;
    });
    const target = page.getByText('Größe März.pdf', { exact: true });
    await target.dispatchEvent('dragover', { dataTransfer });
    await expect(page.getByText('Drop files to upload them')).toBeVisible();
    await target.dispatchEvent('drop', { dataTransfer });

    await button(page, /1 file has a notice/).click();
    await expect(page.getByText('already stored as Inbox / Größe März.pdf')).toBeVisible();
    const names = (await inbox(server)).map(each => each.name);
    expect(names).toEqual(['27" 請求書 🍕.txt', 'Größe März.pdf', 'größe märz (2).pdf']);
  });

  test("a proxy's limit is blamed, and the file survives a reload and waits for Retry", async ({
    page,
    server,
  }) => {
    const content = randomBytes(3_000_000);
    await page.route(
      UPLOAD,
      route => route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>413</h1>' }),
      { times: 1 },
    );
    await uploadDocuments(page, file('scan.bin', content));
    await expect(button(page, /A proxy in front of the server/)).toBeVisible();

    await page.reload();
    await button(page, /1 file not sent/).click();
    expect(await inbox(server)).toEqual([]);
    await button(page, 'Retry').click();
    await expect(page.getByText('Stored', { exact: true })).toBeVisible();
    const [{ id }] = await inbox(server);
    expect((await server.admin.get(`/files/${id}/content`)).bytes.equals(content)).toBe(true);
  });

  test('a retry after a lost reply gives exactly one file', async ({ page, server }) => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Fetch.enable', {
      patterns: [{ urlPattern: '*/inbox/files', requestStage: 'Response' }],
    });
    devtools.once('Fetch.requestPaused', async ({ requestId }) => {
      await devtools.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
      await devtools.send('Fetch.disable');
    });
    await uploadDocuments(page, file('bill.txt'));
    await button(page, /1 file not sent/).click();
    expect(await inbox(server)).toHaveLength(1);

    await button(page, 'Retry').click();
    await expect(page.getByText('Stored', { exact: true })).toBeVisible();
    expect(await inbox(server)).toHaveLength(1);
  });

  test('a stalled upload fails after 20 seconds, also while the user is elsewhere', async ({
    page,
    server,
  }) => {
    await page.clock.install();
    await page.route(UPLOAD, () => undefined, { times: 1 });
    const sent = page.waitForRequest(UPLOAD);
    await uploadDocuments(page, file('bill.txt'));
    await sent;
    await button(page, /Uploading 1 file/).click();
    await expect(page.getByRole('progressbar', { name: 'Progress of bill.txt' })).toBeVisible();

    await page.clock.fastForward(21_000);
    await expect(page.getByRole('alert').getByText(/Nothing moved for 20 seconds/)).toBeVisible();
    await button(page, 'Retry').click();
    await expect(page.getByText('Stored', { exact: true })).toBeVisible();
    expect(await inbox(server)).toHaveLength(1);
  });
});
