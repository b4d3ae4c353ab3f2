const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;

/** The application segments that say how to show the pixels, by marker and signature. */
const NEEDED: Record<number, string> = { 0xe0: 'JFIF', 0xe2: 'ICC_PROFILE', 0xee: 'Adobe' };

function isMetadata(marker: number, segment: Buffer): boolean {
  const signature = NEEDED[marker];
  return signature
    ? segment.toString('latin1', 4, 4 + signature.length) !== signature
    : marker === COMMENT || (marker >= 0xe0 && marker <= 0xef);
}

/** Inside a scan, 0xff is followed by a zero or a restart marker. */
function endOfScan(jpeg: Buffer, start: number): number {
  for (let at = jpeg.indexOf(0xff, start); at >= 0; at = jpeg.indexOf(0xff, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && (next < 0xd0 || next > 0xd7)) {
      return at;
    }
  }
  return jpeg.length;
}

/**
 * The same pixels without EXIF, XMP, comments, or what a phone appends after the picture, any of
 * which can hold a location. Gives nothing for a file whose segments are out of the ordinary.
 */
export function withoutMetadata(jpeg: Buffer): Buffer | undefined {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (jpeg[at] === 0xff) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    }
    if (marker === 0xff || at + 4 > jpeg.length) {
      break;
    }
    const headerEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const segment = jpeg.subarray(
      at,
      marker === START_OF_SCAN ? endOfScan(jpeg, headerEnd) : headerEnd,
    );
    if (!isMetadata(marker, segment)) {
      kept.push(segment);
    }
    at += segment.length;
  }
  return undefined;
}
