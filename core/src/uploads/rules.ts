import { MAX_UPLOAD_BYTES } from '../common';
import { Problem } from '../problems';
import { MAX_SCAN_PAGES } from './limits';
import type { UploadKind } from './schemas';

export const MAX_UPLOAD_MB = MAX_UPLOAD_BYTES / 2 ** 20;

export const fileTooLarge = (): Problem => new Problem('file_too_large', { max: MAX_UPLOAD_MB });

export function checkTotalSize(bytes: number): void {
  if (bytes > MAX_UPLOAD_BYTES) {
    throw fileTooLarge();
  }
}

export function checkPartCount(kind: UploadKind, count: number): void {
  if (count > 1 && kind !== 'scan') {
    throw Problem.at('file', 'one_file_only');
  }
  if (count > MAX_SCAN_PAGES) {
    throw Problem.at('file', 'too_many_pages', { max: MAX_SCAN_PAGES });
  }
}

export const totalSize = (parts: ReadonlyArray<{ size: number }>): number =>
  parts.reduce((sum, part) => sum + part.size, 0);

/** What the app checks before sending, and the server after receiving. */
export function checkParts(kind: UploadKind, parts: ReadonlyArray<{ size: number }>): void {
  if (parts.length === 0) {
    throw Problem.at('file', 'required');
  }
  checkPartCount(kind, parts.length);
  checkTotalSize(totalSize(parts));
  if (parts.some(part => part.size === 0)) {
    throw Problem.at('file', 'file_empty');
  }
}

const REPLACED_EXTENSION = /\.(jpe?g|jfif|hei[cf]|png|webp|gif|tiff?|avif|bmp|pdf)$/i;
const FITTING_EXTENSION = { jpg: /\.jpe?g$/i, pdf: /\.pdf$/i };

/** A converted upload's name, whose extension agrees with its bytes. */
export function convertedName(name: string, pageCount: number): string {
  const extension = pageCount > 1 ? 'pdf' : 'jpg';
  const given = name.trim();
  return FITTING_EXTENSION[extension].test(given)
    ? given
    : `${given.replace(REPLACED_EXTENSION, '')}.${extension}`;
}
