import { openDiskStorage } from './disk';
import { openMemoryStorage } from './memory';
import { readS3Address } from './s3-address';
import type { Storage } from './storage';

/** Opens a folder, an `s3://` URL, or `:memory:`. */
export async function openStorage(location: string): Promise<Storage> {
  if (location === ':memory:') {
    return openMemoryStorage();
  }
  if (location.startsWith('s3://')) {
    const address = readS3Address(location, process.env);
    const { openS3Storage } = await import('./s3');
    return openS3Storage(address);
  }
  return openDiskStorage(location);
}
