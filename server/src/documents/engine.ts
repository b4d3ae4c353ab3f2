import { availableParallelism } from 'node:os';
import { DOCUMENT_MEMORY_LIMIT_BYTES, DOCUMENT_TIME_LIMIT_MS } from '@ecm/core/documents';
import { found } from '@ecm/core/problems';
import type { Storage } from '../storage/storage';
import { createLane, type Lane } from './lane';

/** Text recognition takes at most half of the cores, and each process about 400 MB. */
export const RECOGNITION_PROCESSES = availableParallelism() >= 4 ? 2 : 1;

export interface DocumentEngine {
  /** The stored picture as an upright JPEG of at most 2,000 px, on white, with no metadata. */
  toPhoto(key: string): Promise<Buffer>;
  /** One PDF with a page for each stored picture, each as `toPhoto` makes it. */
  toPdf(keys: string[]): Promise<Buffer>;
  /** Pictures that someone is waiting to see. */
  previews: Lane;
  /** Thumbnails and embedded text of new files, at low priority. */
  reading: Lane;
  /** Text recognition, at low priority. */
  recognition: Lane;
  close(): Promise<void>;
}

/** `workerPath` is src/documents/worker.ts in tests and its bundle in a release. */
export function createDocumentEngine(
  storage: Storage,
  workerPath: string,
  limits = { timeLimitMs: DOCUMENT_TIME_LIMIT_MS, memoryLimitBytes: DOCUMENT_MEMORY_LIMIT_BYTES },
): DocumentEngine {
  const lane = (size: number, lowPriority: boolean): Lane =>
    createLane(storage, size, { path: workerPath, lowPriority, ...limits });
  const conversion = lane(2, false);
  const lanes = {
    previews: lane(2, false),
    reading: lane(1, true),
    recognition: lane(RECOGNITION_PROCESSES, true),
  };

  return {
    ...lanes,
    toPhoto: key => conversion.run('photo', key),
    async toPdf(keys) {
      const pages = [];
      // One page at a time, so that other uploads get their turn in between.
      for (const key of keys) {
        pages.push(await conversion.run('photo', key));
      }
      return conversion.run('pdf', found(pages[0]), pages.slice(1));
    },
    async close() {
      await Promise.all([conversion, ...Object.values(lanes)].map(each => each.close()));
    },
  };
}
