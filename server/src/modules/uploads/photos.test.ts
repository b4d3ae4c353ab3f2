import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { listKeys, ok, startServer, upload } from '../../testing/vitest';

const picture = (width, height, background = '#808080') =>
  sharp({ create: { width, height, channels: 4, background } });

async function store(admin, file) {
  const stored = await ok(upload(admin, 'inbox', file));
  return { ...stored, bytes: (await admin.get(`/files/${stored.id}/content`)).bytes };
}

it('stores a sideways 12 MP photo upright at 1500 x 2000, without its location', async () => {
  const { admin, context } = await startServer();
  const content = await picture(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  const file = await store(admin, {
    name: 'IMG_1.JPG',
    kind: 'photo',
    content,
    size: content.length,
  });

  const { width, height, exif } = await sharp(file.bytes).metadata();
  expect({ width, height, exif }).toEqual({ width: 1500, height: 2000, exif: undefined });
  expect(file).toMatchObject({ name: 'IMG_1.JPG', sizeBytes: file.bytes.length });
  expect(await listKeys(context.storage)).toEqual([file.storageKey]);
});

it('puts a transparent picture on white, under a name that agrees with its bytes', async () => {
  const { admin } = await startServer();
  const content = await picture(40, 30, '#00000000').png().toBuffer();
  const file = await store(admin, { name: 'note.png', kind: 'photo', content });

  expect(file).toMatchObject({ name: 'note.jpg', mimeType: 'image/jpeg' });
  expect((await sharp(file.bytes).stats()).channels[0].min).toBeGreaterThan(250);
});

it('makes one PDF of several pages, in their order, and a JPEG of one', async () => {
  const { admin } = await startServer();
  const wide = await picture(300, 200).jpeg().toBuffer();
  const tall = await picture(200, 300).jpeg().toBuffer();
  const scan = { name: 'Scan 2026-03-02 09.15', kind: 'scan' };
  const file = await store(admin, { ...scan, content: [tall, wide, wide] });

  expect(file).toMatchObject({ name: 'Scan 2026-03-02 09.15.pdf', mimeType: 'application/pdf' });
  const pages = (await PDFDocument.load(new Uint8Array(file.bytes))).getPages();
  expect(pages.map(page => page.getHeight() > page.getWidth())).toEqual([true, false, false]);
  expect((await store(admin, { ...scan, content: tall })).name).toBe('Scan 2026-03-02 09.15.jpg');
});

it('stores nothing of a scan with one damaged page', async () => {
  const { admin, context } = await startServer();
  const page = await picture(200, 300).jpeg().toBuffer();
  const answer = await upload(admin, 'inbox', {
    kind: 'scan',
    content: [page, 'no picture', page],
  });

  expect([answer.status, answer.body.code]).toEqual([422, 'image_unreadable']);
  expect(await listKeys(context.storage)).toEqual([]);
});
