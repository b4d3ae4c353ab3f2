import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { useEngine } from '../testing/documents/engine';
import { meanDifference } from '../testing/documents/pictures';

const { photoOf } = useEngine();
const sample = name => readFileSync(join(process.env.ECM_SAMPLES!, name));

describe('sample photos', () => {
  it.each([1, 3, 6, 8])('stores orientation %i upright and no larger', async orientation => {
    const photo = await photoOf(sample(`Portrait_${orientation}.jpg`));

    const facts = await sharp(photo).metadata();
    expect(facts).toMatchObject({ format: 'jpeg', width: 1200, height: 1800 });
    expect(facts.exif).toBeUndefined();
    expect(await meanDifference(photo, sample('Portrait_1.jpg'))).toBeLessThan(4);
  });

  it('turns a 12 MP HEIC into an upright JPEG', async () => {
    const facts = await sharp(await photoOf(sample('arrow.heic'))).metadata();

    expect(facts).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
    expect(facts.exif).toBeUndefined();
  });

  it('puts a transparent PNG on white', async () => {
    const png = sample('RGBA_8__128x128.png');
    const photo = await photoOf(png);

    const on = background => sharp(png).flatten({ background }).toBuffer();
    expect(await meanDifference(photo, await on('white'))).toBeLessThan(3);
    expect(await meanDifference(photo, await on('black'))).toBeGreaterThan(10);
  });
});
