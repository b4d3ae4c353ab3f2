import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Storage } from './storage';

export function openMemoryStorage(): Storage {
  const objects = new Map<string, { bytes: Buffer; modifiedAt: Date }>();

  async function put(key: string, source: Readable | Buffer): Promise<void> {
    const bytes = Buffer.isBuffer(source) ? source : await buffer(source);
    objects.set(key, { bytes, modifiedAt: new Date() });
  }

  return {
    put,
    touch: key => put(key, Buffer.alloc(0)),
    async get(key, range) {
      const bytes = objects.get(key)?.bytes.subarray(range?.start, range && range.end + 1);
      return bytes && Readable.from([bytes], { objectMode: false });
    },
    read: async key => objects.get(key)?.bytes,
    async delete(key) {
      objects.delete(key);
    },
    async *list(prefix) {
      for (const [key, { bytes, modifiedAt }] of objects) {
        if (key.startsWith(prefix)) {
          yield { key, size: bytes.length, modifiedAt };
        }
      }
    },
  };
}
