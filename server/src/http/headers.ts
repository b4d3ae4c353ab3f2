import type { FastifyInstance } from 'fastify';

/**
 * The API uses no cookies, so any origin may call it. No reply may run as a page or be kept in a
 * shared cache; the web client's own routes set their own policy.
 */
const DEFAULT_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': '*',
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

export function setDefaultHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  app.options('/*', (_, reply) =>
    reply
      .code(204)
      .headers({
        'access-control-allow-methods': '*',
        // The wildcard does not cover Authorization.
        'access-control-allow-headers': 'authorization, *',
        'access-control-max-age': '7200',
      })
      .send(),
  );
}
