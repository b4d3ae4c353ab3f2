import type { ServerOptions as TlsOptions } from 'node:https';
import { API_PATH, HEALTH_PATH, MAX_JSON_BYTES, MINUTE_MS } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import Fastify, { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { areas } from './areas';
import type { Context } from './context';
import type { Database } from './db/database';
import { createDocumentEngine } from './documents/engine';
import { sendError } from './http/errors';
import { setDefaultHeaders } from './http/headers';
import { acceptInput, parseQuery } from './http/input';
import { mount } from './http/mount';
import { describeApi } from './http/openapi';
import { readHealth } from './modules/store/health';
import type { Storage } from './storage/storage';

export interface ServerOptions {
  database: Database;
  storage: Storage;
  documentWorker: string;
  now(): Date;
  tls?: TlsOptions;
  /** The public path below which a proxy serves us, such as `/records`. */
  basePath?: string;
  behindProxy?: boolean;
  logger?: FastifyServerOptions['logger'];
  checkReplies?: boolean;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
}

export const allRoutes = areas.flatMap(area => area.routes);

/** Requests are checked by the core schemas, so Fastify need not load its own compilers. */
const noCompiler = (): never => {
  throw new Error('Routes declare their schemas through route().');
};

/** Builds the API. The caller listens, starts the background work, and closes the database. */
export function createServer(options: ServerOptions): Server {
  const { database, storage, now, basePath = '' } = options;
  const app = Fastify({
    https: options.tls ?? null,
    logger: options.logger ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: 2 * MINUTE_MS,
    trustProxy: options.behindProxy ? (_, hop) => hop === 0 : false,
    routerOptions: { querystringParser: parseQuery },
    schemaController: {
      compilersFactory: { buildValidator: noCompiler, buildSerializer: noCompiler },
    },
    // A proxy may pass the sub-path on or strip it.
    rewriteUrl: ({ url = '/' }) =>
      basePath && url.startsWith(`${basePath}/`) ? url.slice(basePath.length) : url,
    frameworkErrors: sendError,
  }) as unknown as FastifyInstance;
  const documents = createDocumentEngine(storage, options.documentWorker);
  const context: Context = { database, storage, documents, now, log: app.log };

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Problem('not_found'), request, reply));
  app.addHook('onClose', () => documents.close());
  setDefaultHeaders(app);
  acceptInput(app);

  let description: object | undefined;
  app.get(HEALTH_PATH, () => readHealth(context));
  app.get(`${API_PATH}/openapi.json`, () => (description ??= describeApi(allRoutes, basePath)));
  mount(app, context, allRoutes, options.checkReplies ?? false);

  return { app, context };
}
