import { HOUR_MS } from '@ecm/core/common';
import { nanoid } from '@reduxjs/toolkit';
import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { pathOf, removePath, uriOf } from './local-file';

export interface Transfer {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `total` is below 1 where it is unknown. */
  onProgress(done: number, total: number): void;
}

/** Any answer resolves, a refusal too. Only a failed connection rejects. */
export interface Reply {
  status: number;
  text: string;
}

export interface Download extends Reply {
  /** The file, after status 200. */
  uri?: string;
}

/** The caller's watchdog decides when to give up, since each system's own limit means something else. */
const CONFIG = { followRedirect: false, timeout: HOUR_MS };
const EVENTS = { interval: 200 };

async function run(
  task: StatefulPromise<FetchBlobResponse>,
  signal: AbortSignal,
): Promise<FetchBlobResponse> {
  const cancel = (): unknown => task.cancel();
  signal.addEventListener('abort', cancel);
  return task.finally(() => signal.removeEventListener('abort', cancel));
}

/** Posts text fields and then files as multipart. */
export async function sendForm(
  { url, headers, signal, onProgress }: Transfer,
  fields: Record<string, string>,
  uris: string[],
): Promise<Reply> {
  const task = BlobUtil.config(CONFIG).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    [
      ...Object.entries(fields).map(([name, data]) => ({ name, data })),
      // The library escapes nothing in a file name, so the real one travels as a field.
      ...uris.map(uri => ({
        name: 'file',
        filename: 'upload',
        type: 'application/octet-stream',
        data: BlobUtil.wrap(pathOf(uri)),
      })),
    ],
  );
  task.uploadProgress(EVENTS, onProgress);
  const response = await run(task, signal);
  return { status: response.info().status, text: await response.text() };
}

const downloadsOf = (scope: string): string => `${BlobUtil.fs.dirs.CacheDir}/downloads/${scope}`;

/** Fetches into the cache under the file's own name, which a share sheet then shows. */
export async function fetchFile(
  { url, headers, signal, onProgress }: Transfer,
  scope: string,
  name: string,
): Promise<Download> {
  const folder = `${downloadsOf(scope)}/${nanoid()}`;
  // The library reads what follows a question mark as options.
  const path = `${folder}/${name.replace(/[/\\?]/g, '_')}`;
  try {
    const task = BlobUtil.config({ ...CONFIG, path }).fetch('GET', url, headers);
    task.progress(EVENTS, onProgress);
    const { status } = (await run(task, signal)).info();
    if (status === 200) {
      return { status, text: '', uri: uriOf(path) };
    }
    const text = await BlobUtil.fs.readFile(path, 'utf8').catch(() => '');
    await removePath(folder);
    return { status, text };
  } catch (error) {
    await removePath(folder);
    throw error;
  }
}

export const clearDownloads = (scope: string): Promise<void> => removePath(downloadsOf(scope));
