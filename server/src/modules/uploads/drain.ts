import { finished } from 'node:stream/promises';
import { MAX_UPLOAD_BYTES } from '@ecm/core/common';
import type { FastifyReply } from 'fastify';

const MAX_DRAINED_BYTES = 4 * MAX_UPLOAD_BYTES;

/**
 * Reads and drops the rest of a refused upload. Most clients look at the reply only once they have
 * sent everything, and would take a closed connection for a network fault.
 */
export async function drainRequest(reply: FastifyReply): Promise<void> {
  const request = reply.request.raw;
  let drained = 0;
  const overrun = new Promise<void>(resolve => {
    request.on('data', (chunk: Buffer) => {
      if ((drained += chunk.length) > MAX_DRAINED_BYTES) {
        resolve(reply.raw.writableEnded ? void request.destroy() : undefined);
      }
    });
  });
  request.resume();
  // Without keep-alive the connection closes with the reply, so that has to wait.
  if (!reply.raw.shouldKeepAlive) {
    await Promise.race([overrun, finished(request).catch(() => undefined)]);
  }
}
