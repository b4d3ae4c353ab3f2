import { openTestServer } from '@ecm/server/testing';
import { network } from './network';

export const BASE_URL = 'https://office.example';

/** The real server in this process, on in-memory storage, answering at `baseUrl`. */
export async function startFake({ baseUrl = BASE_URL, ...options }: Record<string, any> = {}) {
  const server = await openTestServer({ inMemory: true, ...options });
  network.onShutDown(server.close);
  const handle = async (request: Request) => {
    if (!request.url.startsWith(`${baseUrl}/`)) {
      return new Response('<h1>404 Not Found</h1>', { status: 404 });
    }
    const payload = Buffer.from(await request.arrayBuffer());
    const reply = await server.app.inject({
      method: request.method,
      url: request.url.slice(baseUrl.length),
      headers: Object.fromEntries(request.headers),
      payload: payload.length > 0 ? payload : undefined,
    });
    const body = reply.rawPayload.length > 0 ? reply.rawPayload : null;
    return new Response(body, { status: reply.statusCode, headers: reply.headers });
  };
  network.serve(new URL(baseUrl).origin, handle);
  return { ...server, baseUrl, handle };
}

export type Fake = Awaited<ReturnType<typeof startFake>>;
