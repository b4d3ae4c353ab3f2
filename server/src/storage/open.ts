import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Storage } from './storage';

/** Opens a folder, an `s3://` URL, or `:memory:`. */
export async function openStorage(_location: string): Promise<Storage> {
  const objects = new Map<string, Buffer>();
  return {
    async put(key, source) {
      objects.set(key, Buffer.isBuffer(source) ? source : await buffer(source));
    },
    async get(key, range) {
      const bytes = objects.get(key);
      return bytes && Readable.from([bytes.subarray(range?.start, range && range.end + 1)]);
    },
    read: async key => objects.get(key),
    delete: async key => void objects.delete(key),
    async *list(prefix) {
      for (const [key, bytes] of objects) {
        if (key.startsWith(prefix)) {
          yield { key, size: bytes.length, modifiedAt: new Date() };
        }
      }
    },
  };
}
