import type { Reply } from '@ecm/core/connect';

/** One GET without credentials. A browser shows where a redirect leads only by following it. */
export async function probe(url: string, signal: AbortSignal): Promise<Reply> {
  const options = { signal, credentials: 'omit', cache: 'no-store' } as const;
  try {
    const response = await fetch(url, options);
    return response.redirected
      ? { status: 307, location: response.url, body: '' }
      : { status: response.status, body: await response.text() };
  } catch {
    // A reply that allows no other origin fails like no reply at all. This request tells them apart.
    await fetch(url, { ...options, mode: 'no-cors' });
    return { status: 0, body: '' };
  }
}
