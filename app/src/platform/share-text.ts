import { cleanFileName } from '@ecm/core/files';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { removePath, uriOf } from './local-file';

export interface TextFile {
  name: string;
  type: string;
  text: string;
}

/** Offers text as a file. It stays in the cache until the next one, as the receiver may read late. */
export async function shareText({ name, type, text }: TextFile): Promise<void> {
  const folder = `${BlobUtil.fs.dirs.CacheDir}/shared-text`;
  const path = `${folder}/${cleanFileName(name).name}`;
  await removePath(folder);
  await BlobUtil.fs.mkdir(folder);
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  await Share.open({ url: uriOf(path), type, failOnCancel: false });
}
