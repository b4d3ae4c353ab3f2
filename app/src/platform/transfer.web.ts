import { blobOf, forgetBlob, uriOfBlob } from './blobs.web';
import type * as phone from './transfer';

/** Only XMLHttpRequest reports an upload's progress. A browser sends no token after a redirect to another origin. */
export const sendForm: typeof phone.sendForm = (
  { url, headers, signal, onProgress },
  fields,
  uris,
) =>
  new Promise((resolve, reject) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    uris.forEach(uri => form.append('file', blobOf(uri), 'upload'));

    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () => {
      const redirected = request.responseURL !== new URL(url).href;
      resolve(
        redirected ? { status: 0, text: '' } : { status: request.status, text: request.response },
      );
    };
    request.onerror = request.onabort = () => reject(new Error('The connection failed.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });

const downloads = new Map<string, string[]>();

export const fetchFile: typeof phone.fetchFile = async (
  { url, headers, signal, onProgress },
  scope,
) => {
  const response = await fetch(url, { headers, signal, redirect: 'manual' });
  const { status, body } = response;
  if (status !== 200 || !body) {
    return { status, text: await response.text() };
  }
  const total = Number(response.headers.get('content-length'));
  let done = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, output) {
      onProgress((done += chunk.length), total);
      output.enqueue(chunk);
    },
  });
  const uri = uriOfBlob(await new Response(body.pipeThrough(counter), response).blob());
  downloads.set(scope, [...(downloads.get(scope) ?? []), uri]);
  return { status, text: '', uri };
};

export const clearDownloads: typeof phone.clearDownloads = async scope => {
  downloads.get(scope)?.forEach(forgetBlob);
  downloads.delete(scope);
};
