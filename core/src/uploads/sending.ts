import { SECOND_MS } from '../common';
import { STALL_MS } from './limits';
import type { UploadKind } from './schemas';
import { totalSize } from './rules';

/** `isCameraFormat` needs this many bytes of a file's start. */
export const SIGNATURE_BYTES = 12;

/** JPEG and HEIC are what cameras write. Neither is transparent, so a phone may reduce them. */
export const isCameraFormat = (start: ArrayLike<number>): boolean =>
  /^(\xff\xd8\xff|[^]{4}ftyp(hei[cxms]|hev[cx]|mif1))/.test(
    String.fromCharCode(...Array.from(start)),
  );

export type UploadSource = 'camera' | 'library' | 'documents';

export function kindOf(
  source: UploadSource,
  start: ArrayLike<number>,
  keepOriginal: boolean,
): UploadKind {
  return !keepOriginal && (source !== 'documents' || isCameraFormat(start)) ? 'photo' : 'document';
}

const MAX_BUFFERED_BYTES = 4_000_000;
const SLOW_BYTES_PER_MS = 100;
const CONVERSION_MS_PER_PAGE = 3 * SECOND_MS;

/**
 * How long to wait for the answer once everything is handed to the network. The bytes in the
 * system's buffers and the server's conversion are progress too, though no event reports them.
 */
export function answerPatienceMs(kind: UploadKind, parts: ReadonlyArray<{ size: number }>): number {
  const buffered = Math.min(totalSize(parts), MAX_BUFFERED_BYTES) / SLOW_BYTES_PER_MS;
  return STALL_MS + buffered + (kind === 'document' ? 0 : parts.length * CONVERSION_MS_PER_PAGE);
}
