import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { createClient, ok } from '../../server/src/testing/client';

export { ok };

/** Where a running server answers, and the CA that vouches for it. */
export interface Endpoint {
  url: string;
  ca?: string;
}

async function encode(payload: unknown) {
  if (payload === undefined) {
    return { headers: {} };
  }
  if (Buffer.isBuffer(payload)) {
    return { body: payload, headers: { 'content-length': payload.length } };
  }
  const message = payload instanceof FormData ? new Response(payload) : Response.json(payload);
  const body = Buffer.from(await message.arrayBuffer());
  return {
    body,
    headers: { ...Object.fromEntries(message.headers), 'content-length': body.length },
  };
}

/** Starts a request that trusts the server's own CA. The caller writes the body and ends it. */
export const openRequest = ({ url, ca }: Endpoint, method: string, path: string, headers = {}) =>
  (url.startsWith('https:') ? httpsRequest : httpRequest)(url + path, { method, headers, ca });

/** Fastify's `inject` over a real connection, so that tests share one client for both. */
const overTheWire = (endpoint: Endpoint) => ({
  async inject({ method, url, payload, headers }) {
    const message = await encode(payload);
    const reply = await new Promise<any>((resolve, reject) =>
      openRequest(endpoint, method, url, { ...message.headers, ...headers })
        .on('response', resolve)
        .on('error', reject)
        .end(message.body),
    );
    const rawPayload = await buffer(reply);
    const body = rawPayload.toString();
    const { statusCode } = reply;
    return { statusCode, headers: reply.headers, rawPayload, body, json: () => JSON.parse(body) };
  },
});

/** Calls `/api/v1` of a running server, as a guest or with a session. */
export function connect(endpoint: Endpoint, session?: { token: string; userId: string }) {
  const client = createClient(overTheWire(endpoint), session);
  return {
    ...client,
    upload(folderId: string, name: string, content: Buffer | string, fields = {}) {
      const form = new FormData();
      Object.entries<string>(fields).forEach(([key, value]) => form.append(key, value));
      form.append('file', new Blob([content]), name);
      return client.post(`/folders/${folderId}/files`, form);
    },
  };
}

export type Api = ReturnType<typeof connect>;
