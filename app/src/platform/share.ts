import { cleanFileName } from '@ecm/core/files';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { removePath, uriOf } from './local-file';

interface Named {
  name: string;
  type: string;
}

export interface Download {
  /** Needs no sign-in, so a browser can stream it to disk by itself. */
  link: string;
  type: string;
  /** Fetches it into the app's cache, and resolves to the local file's URI. */
  fetchToCache(): Promise<string>;
}

/** What becomes of a short text, and of a file. */
export const PASSING_ON: 'share' | 'copy' = 'share';
export const SHARING: 'share' | 'download' = 'share';

async function openSheet(content: { message: string } | { url: string; type: string }) {
  await Share.open({ ...content, failOnCancel: false });
}

/** Hands a short text to the share sheet. */
export const passOn = (message: string): Promise<void> => openSheet({ message });

/** The file must lie in the cache under its own name: Android shares from nowhere else. */
export const shareFile = ({ uri, type }: Named & { uri: string }): Promise<void> =>
  openSheet({ url: uri, type });

/** Offers text as a file. It stays in the cache until the next one, as the receiver may read late. */
export async function shareText({ name, type, text }: Named & { text: string }): Promise<void> {
  const folder = `${BlobUtil.fs.dirs.CacheDir}/shared-text`;
  const path = `${folder}/${cleanFileName(name).name}`;
  await removePath(folder);
  await BlobUtil.fs.mkdir(folder);
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  await openSheet({ url: uriOf(path), type });
}

export const saveDownload = async ({ type, fetchToCache }: Download): Promise<void> =>
  openSheet({ url: await fetchToCache(), type });
