import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { documentOf, namesFound, readAll, search } from '../../testing/documents/reading';
import { uploaded } from '../../testing/upload';
import { ok, startServer } from '../../testing/vitest';

async function withSample(name: string) {
  const server = await startServer();
  const { admin } = server;
  const bytes = readFileSync(join(process.env.ECM_SAMPLES!, name));
  const file = await uploaded(admin, 'inbox', name, bytes);
  const get = (part: string) => admin.get(`/files/${file.id}/${part}`);
  const unread = await documentOf(admin, file);
  await readAll(server);
  expect((await get('content')).bytes.equals(bytes)).toBe(true);
  return { admin, get, unread, document: await documentOf(admin, file) };
}

describe('sample documents', () => {
  it('shows four pages of the LaTeX PDF and finds "gefburn"', async () => {
    const { admin, get, document } = await withSample('pdflatex-4-pages.pdf');

    expect(document).toMatchObject({ textState: 'read', pageCount: 4 });
    expect((await get('pages/4')).headers['content-type']).toBe('image/jpeg');
    expect((await get('pages/5')).status).toBe(404);
    expect((await search(admin, 'gefburn')).items[0].passage).toContain('gefburn');
  });

  it('says that the locked PDF is password-protected', async () => {
    const { get, unread, document } = await withSample('libreoffice-writer-password.pdf');

    expect([unread.textState, document.textState]).toEqual(['locked', 'locked']);
    expect((await get('pages/1')).body.code).toBe('document_locked');
  });

  it('finds the e-invoice by number, town and street', async () => {
    const { admin } = await withSample('EN16931_Einfach.pdf');

    for (const word of ['471102', 'munchen', 'lieferantenstrasse']) {
      expect(await namesFound(admin, word)).toEqual(['EN16931_Einfach.pdf']);
    }
  });

  it('shows the XML invoice as text', async () => {
    const { get } = await withSample('01.01a-INVOICE_ubl.xml');

    expect((await ok(get('excerpt'))).text).toContain('<ubl:Invoice');
  });

  it('shows a HEIC that was kept as it is', async () => {
    const { get, document } = await withSample('arrow.heic');

    expect(document.pageCount).toBe(1);
    expect((await get('pages/1')).headers['content-type']).toBe('image/jpeg');
  });
});
