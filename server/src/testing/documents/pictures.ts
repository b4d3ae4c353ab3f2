import sharp from 'sharp';

export const plainPicture = (width: number, height: number, background: any = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

export const greyPixels = (image: Buffer) => sharp(image).greyscale().raw().toBuffer();

/** From 0, for the same picture, to 255. */
export async function meanDifference(first: Buffer, second: Buffer) {
  const small = image => sharp(image).resize(24, 24, { fit: 'fill' }).toBuffer().then(greyPixels);
  const [a, b] = await Promise.all([small(first), small(second)]);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]!), 0) / a.length;
}
