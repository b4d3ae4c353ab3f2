import { Problem } from '@ecm/core/problems';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import type { FileRow } from '../../db/tables/files';
import { attachment } from '../../http/attachment';
import type { Storage } from '../../storage/storage';

/** A browser would run scripts in these, also from a copy that a client holds in memory. */
const RUNS_AS_PAGE = /^text\/html$|[/+]xml$/;

/** Several ranges, a malformed one, or one for other content, get the whole file. */
function wantedRange(
  { headers }: FastifyRequest,
  size: number,
  etag: string,
): parseRange.Range | 'unsatisfiable' | undefined {
  if (!headers.range?.startsWith('bytes=') || (headers['if-range'] ?? etag) !== etag) {
    return undefined;
  }
  // Asking for more last bytes than there are means all of them.
  const header = headers.range.replace(/^bytes=-(\d+)$/, (_, n) => `bytes=-${Math.min(n, size)}`);
  const ranges = parseRange(size, header, { combine: true });
  if (ranges === -1) {
    return 'unsatisfiable';
  }
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendContent(
  storage: Storage,
  file: FileRow,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const size = file.sizeBytes;
  const etag = `"${file.sha256}"`;
  const range = wantedRange(reply.request, size, etag);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${size}`);
    throw new Problem('range_outside_file', { size });
  }
  const bytes = await storage.get(file.storageKey, range ?? { start: 0, end: size - 1 });
  if (!bytes) {
    throw new Problem('content_missing');
  }
  if (range) {
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  }
  return reply
    .headers({
      'accept-ranges': 'bytes',
      'content-disposition': attachment(file.name),
      'content-length': range ? range.end - range.start + 1 : size,
      'content-type': RUNS_AS_PAGE.test(file.mimeType) ? 'text/plain' : file.mimeType,
      etag,
    })
    .send(bytes);
}
