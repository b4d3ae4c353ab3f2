import type { Readable } from 'node:stream';

/** Where file bytes live. Keys are made by the server and hold no user's text. */
export interface Storage {
  /** Resolves once the object is whole and durable. After a failure there is no object. */
  put(key: string, source: Readable | Buffer): Promise<void>;
  /** Resolves to nothing when there is no such object. A range includes its end. */
  get(key: string, range?: { start: number; end: number }): Promise<Readable | undefined>;
  /** The whole object at once, for those that are small or needed in memory. */
  read(key: string): Promise<Buffer | undefined>;
  delete(key: string): Promise<void>;
  list(prefix: string): AsyncIterable<{ key: string; size: number; modifiedAt: Date }>;
}
