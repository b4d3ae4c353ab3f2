import type { Storage } from '../storage/storage';

export interface DocumentEngine {
  close(): Promise<void>;
}

/** `workerPath` is src/documents/worker.ts in tests and its bundle in a release. */
export function createDocumentEngine(_storage: Storage, _workerPath: string): DocumentEngine {
  return { close: async () => undefined };
}
