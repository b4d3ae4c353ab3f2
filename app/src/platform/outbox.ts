import BlobUtil from 'react-native-blob-util';
import { pathOf, removePath, uriOf } from './local-file';

const { fs } = BlobUtil;

/** The system never purges the documents folder, but iOS moves it, so no whole path is stored. */
const placeOf = (key: string): string => `${fs.dirs.DocumentDir}/unsent/${key}`;

/** Lasting storage for unsent files. A key is ASCII names joined by slashes. */
export const outbox = {
  /** Moves a local file in, and resolves to its size. */
  async keep(key: string, uri: string): Promise<number> {
    const path = placeOf(key);
    const folder = path.slice(0, path.lastIndexOf('/'));
    if (!(await fs.exists(folder))) {
      await fs.mkdir(folder);
    }
    await fs.mv(pathOf(uri), path);
    return Number((await fs.stat(path)).size);
  },
  /** Android would send a missing file as an empty one, so its absence is found out here. */
  async find(key: string): Promise<string | undefined> {
    return (await fs.exists(placeOf(key))) ? uriOf(placeOf(key)) : undefined;
  },
  /** Removes a file, or all below a key. */
  remove: (key: string): Promise<void> => removePath(placeOf(key)),
};
