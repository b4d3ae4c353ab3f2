import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database';
import type { DocumentEngine } from './documents/engine';
import type { Route } from './http/route';
import type { Storage } from './storage/storage';

/** Everything that a use case reaches outside itself. */
export interface Context {
  database: Database;
  storage: Storage;
  documents: DocumentEngine;
  now(): Date;
  log: FastifyBaseLogger;
}

/** One part of the product, as the server runs it. */
export interface Area {
  routes: Route[];
  /** Housekeeping, run at the start and then hourly, in every process. */
  chores?: Array<(context: Context) => Promise<void>>;
  /** Starts lasting background work, and returns how to stop it. */
  start?(context: Context): () => Promise<void>;
}
