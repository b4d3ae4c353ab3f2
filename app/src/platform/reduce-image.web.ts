import { PHOTO_LONG_EDGE } from '@ecm/core/documents';
import { blobOf, uriOfBlob } from './blobs.web';
import type * as phone from './reduce-image';

export const reduceImage: typeof phone.reduceImage = async (uri, { turns, opaque }) => {
  const image = await createImageBitmap(blobOf(uri));
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas =
    turns % 2 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d')!;
  pen.imageSmoothingQuality = 'high';
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate((turns * Math.PI) / 2);
  pen.drawImage(image, -width / 2, -height / 2, width, height);
  image.close();
  const type = opaque ? 'image/jpeg' : 'image/png';
  return uriOfBlob(await canvas.convertToBlob({ type, quality: 0.9 }));
};
