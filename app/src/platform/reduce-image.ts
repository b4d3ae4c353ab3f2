import { PHOTO_LONG_EDGE } from '@ecm/core/documents';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export interface Reduction {
  /** Clockwise quarter turns. */
  turns: number;
  /** The manipulator fills no ground, so what may be transparent stays a PNG for the server. */
  opaque: boolean;
}

/** Writes an upright copy that fits the long edge. It rejects what the device cannot decode. */
export async function reduceImage(uri: string, { turns, opaque }: Reduction): Promise<string> {
  const bounds = { maxWidth: PHOTO_LONG_EDGE, maxHeight: PHOTO_LONG_EDGE };
  const context = ImageManipulator.manipulate(uri, bounds);
  try {
    const image = await (turns > 0 ? context.rotate(turns * 90) : context).renderAsync();
    const format = opaque ? SaveFormat.JPEG : SaveFormat.PNG;
    const saved = await image.saveAsync({ format, compress: 0.9 }).finally(() => image.release());
    return saved.uri;
  } finally {
    context.release();
  }
}
