import { nanoid } from '@reduxjs/toolkit';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** The app passes files on as encoded `file://` URIs. blob-util takes plain paths. */
export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const scratchPath = (): string => `${fs.dirs.CacheDir}/${nanoid()}`;

/** Removes a file or a whole folder, if it is there. */
export const removePath = (path: string): Promise<void> => fs.unlink(path).catch(() => undefined);

export const removeFile = (uri: string): Promise<void> => removePath(pathOf(uri));

export async function readStart(uri: string, length: number): Promise<Uint8Array> {
  const slice = scratchPath();
  await fs.slice(pathOf(uri), slice, 0, length);
  // Both systems report signed bytes.
  return Uint8Array.from(await fs.readFile(slice, 'ascii').finally(() => removePath(slice)));
}
