import { alignText, MAX_TEXT_CHARACTERS, TEXT_PREVIEW_BYTES } from '@ecm/core/documents';
import type { Outline } from './protocol';

const BYTE_ORDER_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

/** Text that is not Unicode comes from Windows programs, such as a bank's or Excel's export. */
function decode(bytes: Buffer, limit: number): string {
  const encoding = BYTE_ORDER_MARKS[bytes.toString('hex', 0, 2)] ?? 'utf-8';
  const start = bytes.subarray(0, limit);
  // Streaming holds back a character that the limit cuts in two.
  const stream = bytes.length > limit;
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(start, { stream });
  } catch {
    return new TextDecoder('windows-1252').decode(start, { stream: true });
  }
}

export const excerptOf = (bytes: Buffer): string => decode(bytes, TEXT_PREVIEW_BYTES);

export const outlineText = (bytes: Buffer): Outline => ({
  pageCount: null,
  text: alignText(decode(bytes, MAX_TEXT_CHARACTERS)),
  picturePages: [],
  complete: bytes.length <= MAX_TEXT_CHARACTERS,
});
