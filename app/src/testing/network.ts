import { fault } from '@ecm/core/problems';

type Handler = (request: Request) => Promise<Response> | Response;
export type Fault = 'offline' | 'timeout' | 401 | 403 | 500;

/** Failures carry Android's words, wrapped as Expo's fetch wraps them. */
export const failure = (text: string) => new Error(`fetch failed: ${text}`);

const STATUS_CODES = { 401: 'unauthorized', 403: 'forbidden', 500: 'internal' } as const;

const hosts = new Map<string, Handler>();
const closers: (() => Promise<unknown>)[] = [];
let faults: { kind: Fault; only?: RegExp }[] = [];
let holds: { only: RegExp; released: Promise<void> }[] = [];

function play(kind: Fault, { host }: URL): Response {
  if (kind === 'offline' || kind === 'timeout') {
    throw failure(kind === 'timeout' ? 'timeout' : `Unable to resolve host "${host}"`);
  }
  const body = { type: 'about:blank', title: '', status: kind, ...fault(STATUS_CODES[kind]) };
  return new Response(JSON.stringify(body), { status: kind });
}

async function deliver(request: Request, redirect: string): Promise<Response> {
  const url = new URL(request.url);
  const line = `${request.method} ${request.url}`;
  network.requests.push({ line, token: request.headers.get('authorization') });
  const isHealth = url.pathname.endsWith('/api/health');
  const active = faults.find(
    ({ kind, only }) => only?.test(line) ?? (kind === 'offline' || !isHealth),
  );
  const handler = hosts.get(url.origin);
  if (active || !handler) {
    return play(active?.kind ?? 'offline', url);
  }
  const again = request.clone();
  const response = await handler(request);
  await Promise.all(holds.filter(({ only }) => only.test(line)).map(hold => hold.released));
  const location = response.headers.get('location');
  if (location && redirect === 'follow') {
    const { method, headers } = again;
    const body = (await again.text()) || undefined;
    return deliver(new Request(new URL(location, url).href, { method, headers, body }), redirect);
  }
  return response;
}

/** Takes the place of the device's network, beneath axios and everything else that calls `fetch`. */
export const network = {
  /** Each request so far, with `line` such as "GET https://office.example/api/v1/me". */
  requests: [] as { line: string; token: string | null }[],
  serve: (origin: string, handler: Handler) => void hosts.set(origin, handler),
  /** Fails the requests whose line matches, or all. Only `offline` takes the health call with it. */
  fail: (kind: Fault, only?: RegExp) => void faults.push({ kind, only }),
  restore: () => void (faults = []),
  /** Lets the server do its work, and keeps back its replies until the result is called. */
  hold(only: RegExp) {
    let release;
    const hold = { only, released: new Promise<void>(resolve => (release = resolve)) };
    holds.push(hold);
    return () => {
      holds = holds.filter(other => other !== hold);
      release();
    };
  },
  onShutDown: (close: () => Promise<unknown>) => void closers.push(close),
  shutDown: () => Promise.all(closers.splice(0).map(close => close())),
  reset() {
    hosts.clear();
    faults = [];
    holds = [];
    network.requests = [];
    // As on a phone, only fetch's own options can stop a redirect.
    globalThis.fetch = async (input, init) =>
      deliver(new Request(input, init), init?.redirect ?? 'follow');
  },
};
