import { createHash } from 'node:crypto';
import { Transform } from 'node:stream';
import { HEAD_BYTES } from './media-type';

export interface Reading {
  size: number;
  sha256: string;
  head: Buffer;
}

/** Passes bytes on while counting and hashing them. Take the reading at the end. */
export function createMeter(): { meter: Transform; reading(): Reading } {
  const hash = createHash('sha256');
  let size = 0;
  let head = Buffer.alloc(0);
  const meter = new Transform({
    transform(chunk: Buffer, _encoding, done) {
      if (size < HEAD_BYTES) {
        head = Buffer.concat([head, chunk.subarray(0, HEAD_BYTES - size)]);
      }
      size += chunk.length;
      hash.update(chunk);
      done(null, chunk);
    },
  });
  return { meter, reading: () => ({ size, head, sha256: hash.digest('hex') }) };
}
