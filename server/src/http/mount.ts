import { API_PATH } from '@ecm/core/common';
import { checked, Problem } from '@ecm/core/problems';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { authorise, type Actor } from '../modules/sessions/actor';
import { hashSecret } from '../modules/sessions/secrets';
import { successStatus } from './openapi';
import type { Caller, Route } from './route';

function bearerHash(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new Problem('unauthorized');
  }
  return hashSecret(token);
}

/** `checkReplies` compares each reply with its declared schema, which tests switch on. */
export function mount(
  app: FastifyInstance,
  context: Context,
  routes: Route[],
  checkReplies: boolean,
): void {
  const { database } = context;
  app.decorateRequest('actor');

  for (const route of routes) {
    const { access } = route;
    const status = successStatus(route);

    // Runs before the body is read, so a stranger's upload costs nothing.
    const signIn = async (request: FastifyRequest): Promise<void> => {
      const actor = await authorise(database.read, bearerHash(request), access, context.now());
      request.setDecorator('actor', actor);
    };

    app.route({
      method: route.method,
      url: API_PATH + route.path,
      onRequest: access === 'public' ? [] : signIn,
      async handler(request, reply) {
        const actor = request.getDecorator<Actor>('actor');
        const write: Caller['write'] = work =>
          database.write(async trx =>
            work(trx, await authorise(trx, actor.tokenHash, access, context.now())),
          );
        const result = await route.handle({
          context,
          db: database.read,
          actor,
          write,
          params: route.params && checked(route.params, request.params),
          query: route.query && checked(route.query, request.query),
          body: route.body && checked(route.body, request.body ?? {}),
          request,
          reply: reply.code(status),
        });
        if (reply.sent || result === reply) {
          return reply;
        }
        if (checkReplies && route.response) {
          assertDeclared(route, result);
        }
        return reply.send(route.response && result);
      },
    });
  }
}

function assertDeclared(route: Route, result: unknown): void {
  const sent = JSON.stringify(result);
  const declared = JSON.stringify(route.response?.parse(JSON.parse(sent)));
  // Parsing drops the keys that the schema does not know.
  if (declared.length < sent.length) {
    throw new Error(`${route.name} sends more than it declares: ${sent}`);
  }
}
