import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { ok, startServer, upload } from '../../testing/vitest';

async function store(admin, name, kind) {
  const content = await readFile(join(process.env.ECM_SAMPLES, name));
  const file = await ok(upload(admin, 'inbox', { name, kind, content, size: content.length }));
  return { ...file, content, bytes: (await admin.get(`/files/${file.id}/content`)).bytes };
}

const outline = image => image.resize(24, 36, { fit: 'fill' }).greyscale().raw().toBuffer();
const meanDifference = (a, b) =>
  a.reduce((sum, value, i) => sum + Math.abs(value - b[i]), 0) / a.length;

it.each([
  ['pdflatex-4-pages.pdf', 'application/pdf'],
  ['libreoffice-writer-password.pdf', 'application/pdf'],
  ['EN16931_Einfach.pdf', 'application/pdf'],
  ['01.01a-INVOICE_ubl.xml', 'application/xml'],
  ['arrow.heic', 'image/heic'],
  ['Portrait_6.jpg', 'image/jpeg'],
  ['RGBA_8__128x128.png', 'image/png'],
])('stores %s as a document byte for byte', async (name, mimeType) => {
  const file = await store((await startServer()).admin, name, 'document');
  expect(file).toMatchObject({ name, mimeType });
  expect(file.bytes.equals(file.content)).toBe(true);
});

it('stores one picture under four orientations upright and not enlarged', async () => {
  const { admin } = await startServer();
  const upright = await outline(sharp(join(process.env.ECM_SAMPLES, 'Portrait_1.jpg')));
  for (const orientation of [1, 3, 6, 8]) {
    const { bytes } = await store(admin, `Portrait_${orientation}.jpg`, 'photo');
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1200, height: 1800 });
    expect(meanDifference(upright, await outline(sharp(bytes)))).toBeLessThan(5);
  }
});

it('stores a HEIC photo as a real JPEG, whose extension and type agree', async () => {
  const file = await store((await startServer()).admin, 'arrow.heic', 'photo');
  expect(file).toMatchObject({ name: 'arrow.jpg', mimeType: 'image/jpeg' });
  expect(await sharp(file.bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1500,
    height: 2000,
  });
});

it('stores a transparent picture as a JPEG on white', async () => {
  const file = await store((await startServer()).admin, 'RGBA_8__128x128.png', 'photo');
  const onWhite = await sharp(file.content).flatten({ background: 'white' }).toBuffer();
  expect(file.mimeType).toBe('image/jpeg');
  expect(
    meanDifference(await outline(sharp(onWhite)), await outline(sharp(file.bytes))),
  ).toBeLessThan(3);
});
