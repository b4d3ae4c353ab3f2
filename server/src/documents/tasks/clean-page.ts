import sharp, { type Sharp } from 'sharp';
import { unreadable } from './images';

/** Small print on a 2,000 px page is read better once it is enlarged to about this. */
export const RECOGNITION_EDGE = 2800;
const MAX_ENLARGEMENT = 3;
/** The paper's brightness is measured in cells of this size, which no letter fills. */
const CELL = 48;

interface Grey {
  data: Buffer;
  info: { width: number; height: number; channels: 1 };
}

const pixelsOf = (image: Sharp): Promise<Grey> =>
  image.greyscale().raw().toBuffer({ resolveWithObject: true }).catch(unreadable) as Promise<Grey>;

const imageOf = ({ data, info: { width, height } }: Grey): Sharp =>
  sharp(data, { raw: { width, height, channels: 1 } });

/** How bright the paper is at each pixel: a small copy loses the letters to a median. */
async function paperOf(page: Grey): Promise<Buffer> {
  const { width, height } = page.info;
  const cells = (length: number): number => Math.max(5, Math.round((length / CELL) * 4));
  const small = await pixelsOf(imageOf(page).resize(cells(width), cells(height), { fit: 'fill' }));
  const smooth = await pixelsOf(imageOf(small).median(5).blur(1));
  return (await pixelsOf(imageOf(smooth).resize(width, height, { fit: 'fill', kernel: 'linear' })))
    .data;
}

/**
 * A page made ready for Tesseract, which tells ink from paper by one threshold for all of it.
 * Dividing by the paper's brightness takes out shadows and uneven light.
 */
export async function cleanPage(image: Sharp): Promise<Sharp> {
  const page = await pixelsOf(image);
  const paper = await paperOf(page);
  page.data.forEach((value, at) => {
    page.data[at] = Math.min(255, (value * 270) / Math.max(paper[at] ?? 0, 40));
  });
  const longEdge = Math.max(page.info.width, page.info.height);
  const edge = Math.min(RECOGNITION_EDGE, longEdge * MAX_ENLARGEMENT);
  return imageOf(page).resize(edge, edge, { fit: 'inside' }).toColourspace('b-w');
}
