import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { blobOf, forgetBlob, uriOfBlob } from './blobs.web';
import type { outbox as phoneOutbox } from './outbox';

const store = createStore('unsent-files', 'files');
const uris = new Map<string, string>();

export const outbox: typeof phoneOutbox = {
  async keep(key, uri) {
    // The bytes themselves are stored, since a File may only point at one that later changes.
    const bytes = await blobOf(uri).arrayBuffer();
    await set(key, bytes, store);
    forgetBlob(uri);
    return bytes.byteLength;
  },
  async find(key) {
    const bytes = uris.has(key) ? undefined : await get<ArrayBuffer>(key, store);
    if (bytes && !uris.has(key)) {
      uris.set(key, uriOfBlob(new Blob([bytes])));
    }
    return uris.get(key);
  },
  async remove(key) {
    const isRemoved = (each: string): boolean => each === key || each.startsWith(`${key}/`);
    await delMany((await keys<string>(store)).filter(isRemoved), store);
    for (const [each, uri] of uris) {
      if (isRemoved(each)) {
        forgetBlob(uri);
        uris.delete(each);
      }
    }
  },
};
