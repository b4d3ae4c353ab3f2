import { crc32 } from 'node:zlib';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useEngine } from '../testing/documents/engine';
import { printedPage, typedPdf } from '../testing/documents/papers';
import { greyPixels, plainPicture } from '../testing/documents/pictures';

const { engine, store, photoOf } = useEngine();
const factsOf = async (bytes: Buffer) => sharp(await photoOf(bytes)).metadata();

describe('photos', () => {
  it('makes 4032 x 3024 with orientation 6 an upright 1500 x 2000', async () => {
    const photo = await plainPicture(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const facts = await factsOf(photo);
    expect(facts).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
    expect(facts.orientation).toBeUndefined();
  });

  it('puts transparency on white, and enlarges nothing', async () => {
    const clear = await plainPicture(30, 20, '#00000000').png().toBuffer();

    expect(await factsOf(clear)).toMatchObject({ format: 'jpeg', width: 30, height: 20 });
    expect(Math.min(...(await greyPixels(await photoOf(clear))))).toBe(255);
  });

  it.each([false, true])('keeps a JPEG that conforms (progressive: %s)', async progressive => {
    const jpeg = await sharp(await printedPage('Kept'))
      .jpeg({ progressive, quality: 60 })
      .toBuffer();

    expect((await photoOf(jpeg)).equals(jpeg)).toBe(true);
  });

  it('removes the location and any trailer without touching the pixels', async () => {
    const tagged = await sharp(await printedPage('Here'))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 8/1 0/1' } })
      .jpeg({ quality: 60 })
      .toBuffer();

    const photo = await photoOf(Buffer.concat([tagged, Buffer.from('video at +48.13+011.57')]));
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
    expect(photo.includes('+48.13')).toBe(false);
    expect((await greyPixels(photo)).equals(await greyPixels(tagged))).toBe(true);
  });

  it('refuses what is no picture, markup, and a JPEG that breaks off', async () => {
    const jpeg = await printedPage('Cut short');
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    for (const bytes of [
      Buffer.from('words'),
      Buffer.from(svg),
      jpeg.subarray(0, jpeg.length / 2),
    ]) {
      await expect(photoOf(bytes)).rejects.toMatchObject({ code: 'image_unreadable' });
    }
  });

  it('refuses a picture past the pixel limit by its header', async () => {
    const png = await plainPicture(1, 1).png().toBuffer();
    png.writeUInt32BE(16_000, 16);
    png.writeUInt32BE(16_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

    await expect(photoOf(png)).rejects.toMatchObject({
      code: 'image_too_large',
      params: { max: 250 },
    });
  });
});

describe('scans', () => {
  it('joins the JPEGs unchanged and in order, each page in its own shape', async () => {
    const tall = await plainPicture(100, 200).jpeg().toBuffer();
    const wide = await plainPicture(200, 100).jpeg().toBuffer();

    const bytes = await engine.toPdf([store(tall), store(wide)]);
    const sizes = (await PDFDocument.load(bytes)).getPages().map(page => page.getSize());
    expect(sizes).toEqual([
      { width: 421, height: 842 },
      { width: 842, height: 421 },
    ]);
    expect(bytes.includes(tall) && bytes.includes(wide)).toBe(true);
  });

  it('converts a photo while every recognition process is busy', async () => {
    const page = store(await printedPage('A stack of paper'));
    const small = await plainPicture(9, 9).png().toBuffer();
    let recognised = 0;
    const stack = Array.from({ length: 6 }, () =>
      engine.recognition.run('recognise', page, 'image', 1).then(() => recognised++),
    );

    await photoOf(small);
    expect(recognised).toBeLessThan(4);
    await Promise.all(stack);
  });
});

describe('limits', () => {
  const hasty = useEngine({ timeLimitMs: 1, memoryLimitBytes: 2 ** 31 });
  const cramped = useEngine({ timeLimitMs: 100_000, memoryLimitBytes: 2 ** 20 });

  it.each([
    ['time', hasty],
    ['memory', cramped],
  ])('ends a process past its %s, and starts another for the next task', async (_, limited) => {
    const page = limited.store(await printedPage('Too much'));
    const recognise = () => limited.engine.reading.run('recognise', page, 'image', 1);

    const results = await Promise.allSettled([recognise(), recognise()]);
    expect(results.map((result: any) => result.reason.code)).toEqual(
      Array(2).fill('document_too_complex'),
    );
  });

  it('reads the text of 2,000 pages, and says that more were left', async () => {
    const pdf = await typedPdf(Array.from({ length: 2001 }, (_, index) => `sheet${index + 1}.`));

    const outline = await engine.reading.run('outline', pdf, 'pdf');
    expect(outline).toMatchObject({ pageCount: 2001, complete: false, picturePages: [] });
    expect(outline.text.folded).toMatch(/^sheet1\. .* sheet2000\.$/);
  });
});
