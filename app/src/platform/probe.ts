import type { Reply } from '@ecm/core/connect';

/** One GET without credentials. Expo's fetch, unlike XMLHttpRequest, can stop at a redirect. */
export async function probe(url: string, signal: AbortSignal): Promise<Reply> {
  const response = await fetch(url, { signal, redirect: 'manual', credentials: 'omit' });
  return {
    status: response.status,
    location: response.headers.get('location'),
    body: await response.text(),
  };
}
