import { describe, expect, it } from 'vitest';
import { startServer, uploaded } from '../../testing/vitest';
import { mediaTypeOf } from './media-type';

describe('downloads', () => {
  it.each([
    ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
    ['bytes=7-', 206, '789', 'bytes 7-9/10'],
    ['bytes=-2', 206, '89', 'bytes 8-9/10'],
    ['bytes=-99', 206, '0123456789', 'bytes 0-9/10'],
    ['bytes=8-99', 206, '89', 'bytes 8-9/10'],
    ['bytes=0-1,5-6', 200, '0123456789', undefined],
    ['pages=1-2', 200, '0123456789', undefined],
    ['bytes=10-', 416, expect.objectContaining({ code: 'range_outside_file' }), 'bytes */10'],
  ])('answers the range %s with %i', async (range, status, body, contentRange) => {
    const { admin } = await startServer();
    const { id } = await uploaded(admin, 'inbox', 'digits.txt', '0123456789');
    const answer = await admin.get(`/files/${id}/content`, { range });
    expect(answer).toMatchObject({ status, body });
    expect(answer.headers['content-range']).toBe(contentRange);
  });

  it('resumes only the same content', async () => {
    const { admin } = await startServer();
    const { id, sha256 } = await uploaded(admin, 'inbox', 'digits.txt', '0123456789');
    const resume = tag => admin.get(`/files/${id}/content`, { range: 'bytes=8-', 'if-range': tag });
    expect((await resume(`"${sha256}"`)).body).toBe('89');
    expect((await resume('"other"')).body).toBe('0123456789');
  });

  it.each([
    ['page.html', '<html><script>alert(1)</script></html>'],
    ['page.pdf', '<!DOCTYPE html><script>alert(1)</script>'],
    ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
    ['page.xhtml', '<?xml version="1.0"?><html xmlns="http://www.w3.org/1999/xhtml"/>'],
  ])('never lets %s run as a page', async (name, content) => {
    const { admin } = await startServer();
    const { id } = await uploaded(admin, 'inbox', name, content);
    expect(await admin.get(`/files/${id}/content`)).toMatchObject({
      body: content,
      headers: {
        'content-type': 'text/plain',
        'content-disposition': expect.stringMatching(/^attachment/),
        'content-security-policy': expect.stringContaining('sandbox'),
        'x-content-type-options': 'nosniff',
      },
    });
  });

  it('says so when the bytes are missing from storage', async () => {
    const { admin, context } = await startServer();
    const { id, storageKey } = await uploaded(admin, 'inbox', 'a.txt');
    await context.storage.delete(storageKey);
    expect((await admin.get(`/files/${id}/content`)).body.code).toBe('content_missing');
  });
});

it.each([
  ['photo.txt', '\xff\xd8\xff\xe0\0\x10JFIF\0', 'image/jpeg'],
  ['IMG_1.jpg', '\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'image/heic'],
  ['bill', '%PDF-1.7\n', 'application/pdf'],
  ['fake.pdf', 'Just words', 'text/plain'],
  ['car.txt', 'BMW invoice', 'text/plain'],
  ['list.CSV', 'Gr\xf6\xdfe;2\r\n', 'text/csv'],
  ['wide.txt', '\xff\xfeA\0B\0', 'text/plain'],
  ['old.xls', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\0\0', 'application/vnd.ms-excel'],
  ['noise.html', '\x01\x02\x03\0', 'application/octet-stream'],
])('reads the type of %s from its bytes', async (name, bytes, type) => {
  expect(await mediaTypeOf(Buffer.from(bytes, 'latin1'), name)).toBe(type);
});
