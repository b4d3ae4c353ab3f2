import { splitFileName } from '@ecm/core/files';

/** The type is read from this many bytes at the start. */
export const HEAD_BYTES = 4100;

const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** Where the bytes show only a family of formats, the extension may say which one it is. */
const MEMBERS: Record<string, Record<string, string>> = {
  'text/plain': {
    '.csv': 'text/csv',
    '.htm': 'text/html',
    '.html': 'text/html',
    '.md': 'text/markdown',
    '.ics': 'text/calendar',
    '.vcf': 'text/vcard',
    '.eml': 'message/rfc822',
    '.json': 'application/json',
    '.svg': 'image/svg+xml',
    '.xml': 'application/xml',
  },
  'application/xml': { '.svg': 'image/svg+xml' },
  'application/zip': {
    '.docx': `${OFFICE}.wordprocessingml.document`,
    '.xlsx': `${OFFICE}.spreadsheetml.sheet`,
    '.pptx': `${OFFICE}.presentationml.presentation`,
  },
  'application/x-cfb': {
    '.doc': 'application/msword',
    '.xls': 'application/vnd.ms-excel',
    '.ppt': 'application/vnd.ms-powerpoint',
    '.msg': 'application/vnd.ms-outlook',
  },
};

/** Formats that open with readable text. */
const OPENINGS: Array<[RegExp, string]> = [
  [/^(\xef\xbb\xbf)?\s*%PDF-/, 'application/pdf'],
  [/^(\xef\xbb\xbf)?\s*<\?xml\s/, 'application/xml'],
  [/^(\xef\xbb\xbf)?\s*<(!doctype html|html)\b/i, 'text/html'],
  [/^{\\rtf/, 'application/rtf'],
  [/^(\xff\xfe|\xfe\xff)/, 'text/plain'],
];

const TEXT_CONTROLS = new Set([0x09, 0x0a, 0x0c, 0x0d, 0x1a, 0x1b]);

async function familyOf(head: Buffer): Promise<string> {
  const start = head.toString('latin1', 0, 256);
  const opened = OPENINGS.find(([pattern]) => pattern.test(start));
  if (opened) {
    return opened[1];
  }
  // Text is ruled out first, or a note that starts with "BMW" would pass for a bitmap.
  if (head.every(byte => byte >= 0x20 || TEXT_CONTROLS.has(byte))) {
    return 'text/plain';
  }
  const { fileTypeFromBuffer } = await import('file-type/core');
  const known = await fileTypeFromBuffer(head).catch(() => undefined);
  return known?.mime ?? 'application/octet-stream';
}

/** What the client claims the type to be plays no part. */
export async function mediaTypeOf(head: Buffer, name: string): Promise<string> {
  const family = await familyOf(head);
  return MEMBERS[family]?.[splitFileName(name.trim()).extension.toLowerCase()] ?? family;
}
