import {
  alignText,
  MAX_HEIC_MEGAPIXELS,
  MAX_IMAGE_MEGAPIXELS,
  MAX_RECOGNISED_PAGES,
  PHOTO_LONG_EDGE,
} from '@ecm/core/documents';
import { Problem } from '@ecm/core/problems';
import sharp, { type Metadata, type Sharp } from 'sharp';
import type { Outline } from '../protocol';
import { withoutMetadata } from './jpeg-segments';

sharp.cache(false);
// Drawing markup could pull in other content, so only pixel formats are decoded.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif'].map(
    format => `VipsForeignLoad${format}Buffer`,
  ),
});

export const unreadable = (): never => {
  throw new Problem('image_unreadable');
};

function requireAtMost(max: number, size: { width: number; height: number }): void {
  if (size.width * size.height > max * 1e6) {
    throw new Problem('image_too_large', { max });
  }
}

/** Phones write JPEGs with harmless quirks, so only missing or broken pixels are refused. */
const load = (bytes: Buffer, page = 1): Sharp =>
  sharp(bytes, { failOn: 'error', limitInputPixels: false, page: page - 1 });

async function inspect(bytes: Buffer, page = 1): Promise<Metadata> {
  const facts = await load(bytes, page).metadata().catch(unreadable);
  requireAtMost(facts.compression === 'hevc' ? MAX_HEIC_MEGAPIXELS : MAX_IMAGE_MEGAPIXELS, facts);
  return facts;
}

async function decodeHeic(bytes: Buffer): Promise<Sharp> {
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer: bytes }).catch(unreadable);
  try {
    requireAtMost(MAX_HEIC_MEGAPIXELS, images[0]);
    const { data, width, height } = await images[0].decode().catch(unreadable);
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

/** Only a TIFF, as a fax or desk scanner writes it, has pages. Other pictures have frames. */
export async function countImagePages(bytes: Buffer): Promise<number> {
  const { format, pages = 1 } = await inspect(bytes);
  return format === 'tiff' ? pages : 1;
}

/** One page, upright, on white, and at most `edge` long. */
export async function drawImagePage(bytes: Buffer, page: number, edge: number): Promise<Sharp> {
  if (page > 1 && page > (await countImagePages(bytes))) {
    throw new Problem('not_found');
  }
  const { compression } = await inspect(bytes, page);
  const image = compression === 'hevc' ? await decodeHeic(bytes) : load(bytes, page).autoOrient();
  return image
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}

export const toJpeg = (image: Sharp, quality = 85): Promise<Buffer> =>
  image.jpeg({ quality }).toBuffer().catch(unreadable);

export async function toPhoto(bytes: Buffer): Promise<Buffer> {
  const { format, width, height, orientation = 1, channels } = await inspect(bytes);
  const fits = Math.max(width, height) <= PHOTO_LONG_EDGE;
  if (format === 'jpeg' && fits && orientation === 1 && channels <= 3) {
    await load(bytes).resize(8, 8, { fit: 'fill' }).raw().toBuffer().catch(unreadable);
    const kept = withoutMetadata(bytes);
    if (kept) {
      return kept;
    }
  }
  return toJpeg(await drawImagePage(bytes, 1, PHOTO_LONG_EDGE));
}

export async function outlineImage(bytes: Buffer): Promise<Outline> {
  const pageCount = await countImagePages(bytes);
  const length = Math.min(pageCount, MAX_RECOGNISED_PAGES);
  return {
    pageCount,
    text: alignText(''),
    picturePages: Array.from({ length }, (_, index) => index + 1),
    complete: length === pageCount,
  };
}
