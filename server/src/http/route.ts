import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Actor } from '../modules/sessions/actor';

/** Who may make a call. `person` is any signed-in user but an API token. */
export type Access = 'public' | 'signedIn' | 'person' | 'admin';

/** What a use case needs to act for a signed-in user. */
export interface Caller {
  context: Context;
  actor: Actor;
  /** The shared reader. */
  db: Db;
  /** `Database.write`, with the session and role read again under the write lock. */
  write<T>(work: (trx: Db, actor: Actor) => Promise<T>): Promise<T>;
}

type Schema = z.ZodType | undefined;
type Parsed<S extends Schema> = S extends z.ZodType ? z.output<S> : undefined;

type Call<A extends Access, P extends Schema, Q extends Schema, B extends Schema> = {
  params: Parsed<P>;
  query: Parsed<Q>;
  body: Parsed<B>;
  request: FastifyRequest;
  reply: FastifyReply;
} & (A extends 'public' ? Pick<Caller, 'context' | 'db'> : Caller);

export interface RouteSpec<
  A extends Access = Access,
  P extends Schema = Schema,
  Q extends Schema = Schema,
  B extends Schema = Schema,
  R extends Schema = Schema,
> {
  /** The operation's name in the OpenAPI document. */
  name: string;
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api/v1`. */
  path: string;
  access: A;
  params?: P;
  query?: Q;
  body?: B;
  /** The JSON reply. With neither this nor `produces`, the reply is 204. */
  response?: R;
  status?: number;
  /** Describes a multipart body, which the handler reads from the request itself. */
  multipart?: z.ZodType;
  /** Describes request headers, which the handler reads itself. */
  headers?: z.ZodObject;
  /** The media type of a reply that the handler sends with `return reply.send(…)`. */
  produces?: string;
}

export interface Route extends RouteSpec {
  handle(call: Caller & Call<'public', z.ZodType, z.ZodType, z.ZodType>): Promise<unknown>;
}

export function route<
  A extends Access,
  P extends Schema = undefined,
  Q extends Schema = undefined,
  B extends Schema = undefined,
  R extends Schema = undefined,
>(
  spec: RouteSpec<A, P, Q, B, R>,
  handle: (
    call: Call<A, P, Q, B>,
  ) => Promise<(R extends z.ZodType ? z.output<R> : void) | FastifyReply>,
): Route {
  return { ...spec, handle } as Route;
}
