import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createDocumentEngine } from '../../documents/engine';

/** An engine for one test file, over objects held in memory. */
export function useEngine(limits?: Parameters<typeof createDocumentEngine>[2]) {
  const objects = new Map<string, Buffer>();
  const storage: any = { read: async key => objects.get(key) };
  const engine = createDocumentEngine(
    storage,
    join(__dirname, '../../documents/worker.ts'),
    limits,
  );
  afterAll(engine.close);
  const store = (bytes: Buffer) => {
    const key = randomUUID();
    objects.set(key, bytes);
    return key;
  };
  return { engine, store, photoOf: (bytes: Buffer) => engine.toPhoto(store(bytes)) };
}
