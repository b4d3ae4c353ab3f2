import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { Context } from '../../context';
import { ownedName } from '../../storage/owner';

/**
 * A mark lies here from before an object is written until just before its upload is answered.
 * The sweep deletes marked objects only. Marks live beside the objects and not in the database,
 * so an acknowledged file is unmarked whichever database the server is given.
 */
export const MARK_PREFIX = 'incoming/';

export const originalKey = (id: string): string => `files/${id}`;

/** The objects that one upload writes. */
export interface Staging {
  put(source: Readable | Buffer): Promise<string>;
  /** From here on a row may point at this object. */
  keep(key: string): void;
  /** Deletes the other objects, and then every mark. */
  finish(): Promise<void>;
  /** Leaves the kept object marked: whether its row was committed is for the sweep to find out. */
  abort(): Promise<void>;
}

export function startStaging({ storage, log }: Context): Staging {
  const marks = new Map<string, string>();
  let kept: string | undefined;

  async function dropOthers(): Promise<void> {
    const others = [...marks].filter(([key]) => key !== kept);
    await Promise.all(
      others.map(([key, mark]) => storage.delete(key).then(() => storage.delete(mark))),
    ).catch(err => log.warn({ err }, 'The leftovers of an upload wait for the sweep.'));
  }

  return {
    async put(source) {
      const id = randomUUID();
      const key = originalKey(id);
      const mark = MARK_PREFIX + ownedName(id);
      marks.set(key, mark);
      await storage.touch(mark);
      await storage.put(key, source);
      return key;
    },
    keep(key) {
      kept = key;
    },
    async finish() {
      await dropOthers();
      const mark = kept && marks.get(kept);
      if (mark) {
        // The file is stored, so its upload must not fail now. The sweep removes the mark.
        await storage.delete(mark).catch(err => log.warn({ err }, 'A stored file stays marked.'));
      }
    },
    abort: dropOthers,
  };
}
