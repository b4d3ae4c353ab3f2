import { blobOf, forgetBlob } from './blobs.web';
import type * as phone from './local-file';

export const removeFile: typeof phone.removeFile = async uri => forgetBlob(uri);

export const readStart: typeof phone.readStart = async (uri, length) =>
  new Uint8Array(await blobOf(uri).slice(0, length).arrayBuffer());
