import type { Readable } from 'node:stream';

/** A driver's unfinished writes lie here, named by `ownedName`, for the sweep to find. */
export const TEMPORARY_PREFIX = 'tmp/';

export interface StoredObject {
  key: string;
  size: number;
  modifiedAt: Date;
}

/** Where file bytes live. Keys are made by the server and hold no user's text. */
export interface Storage {
  /** Resolves once the object is whole and durable. After a failure there is no partial object. */
  put(key: string, source: Readable | Buffer): Promise<void>;
  /** Makes an empty object cheaply: it outlives the process, but perhaps not a power cut. */
  touch(key: string): Promise<void>;
  /** Resolves to nothing when there is no such object. A range includes its end. */
  get(key: string, range?: { start: number; end: number }): Promise<Readable | undefined>;
  /** The whole object at once, for those that are small or needed in memory. */
  read(key: string): Promise<Buffer | undefined>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
  /** The objects below a prefix that is empty or ends in a slash, in no fixed order. */
  list(prefix: string): AsyncIterable<StoredObject>;
}
