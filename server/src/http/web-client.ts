import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Problem } from '@ecm/core/problems';
import type { FastifyInstance } from 'fastify';

/** Only the client's own scripts run. It styles through the DOM and calls any https server. */
const POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "font-src 'self' data:",
  "connect-src 'self' https: blob: data:",
  "manifest-src 'self'",
  "base-uri 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the built web client. Every page path gets its index, which knows the base path. */
export async function serveWebClient(
  app: FastifyInstance,
  root: string,
  basePath: string,
): Promise<void> {
  const index = (await readFile(join(root, 'index.html'), 'utf8')).replace(
    /<base [^>]*>/,
    () => `<base href="${basePath}/" />`,
  );
  await app.register(fastifyStatic, {
    root: join(root, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  app.get('/*', (request, reply) => {
    if (request.url.startsWith('/api/')) {
      throw new Problem('not_found');
    }
    return reply
      .headers({ 'content-security-policy': POLICY, 'referrer-policy': 'no-referrer' })
      .type('text/html; charset=utf-8')
      .send(index);
  });
}
