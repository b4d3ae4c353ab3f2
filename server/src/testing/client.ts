import { API_PATH } from '@ecm/core/common';

export interface Answer {
  status: number;
  headers: Record<string, string>;
  /** Parsed where the reply is JSON, and text otherwise. */
  body: any;
  bytes: Buffer;
}

/** Calls the API in-process as one user. A payload is JSON, or `FormData` for an upload. */
export function createClient(app, { token = undefined as string | undefined, userId = '' } = {}) {
  const call =
    (method: string) =>
    async (path: string, payload?: unknown, headers = {}): Promise<Answer> => {
      const reply = await app.inject({
        method,
        url: API_PATH + path,
        payload,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      });
      const isJson = /^application\/(problem\+)?json/.test(reply.headers['content-type'] ?? '');
      return {
        status: reply.statusCode,
        headers: reply.headers,
        body: isJson && reply.body ? reply.json() : reply.body,
        bytes: reply.rawPayload,
      };
    };
  return {
    token,
    userId,
    call,
    get: (path: string, headers = {}) => call('GET')(path, undefined, headers),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

export type Client = ReturnType<typeof createClient>;

/** The body of a call that a test only needs to have worked. */
export async function ok(pending: Promise<Answer>) {
  const { status, body } = await pending;
  if (status >= 300) {
    throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
