import { CompiledQuery } from 'kysely';
import type { Database, Db, Engine } from './database';

const MAX_BATCH = 64;

interface Waiting {
  work(trx: Db): Promise<unknown>;
  resolve(value: never): void;
  reject(error: unknown): void;
}

const run = (db: Db, statement: string): Promise<unknown> =>
  db.executeQuery(CompiledQuery.raw(statement));

/** Runs one write under a savepoint, and returns how to tell its caller after the commit. */
async function attempt(trx: Db, write: Waiting): Promise<() => void> {
  await run(trx, 'savepoint one');
  try {
    const value = await write.work(trx);
    await run(trx, 'release savepoint one');
    return () => write.resolve(value as never);
  } catch (error) {
    // A full disk or a lost connection ends the whole transaction; its cause is the first error.
    await run(trx, 'rollback to savepoint one').catch(() => Promise.reject(error));
    await run(trx, 'release savepoint one');
    return () => write.reject(error);
  }
}

async function commit(trx: Db, begin: string[], batch: Waiting[]): Promise<Array<() => void>> {
  try {
    for (const statement of begin) {
      await run(trx, statement);
    }
    const answers = [];
    for (const write of batch) {
      answers.push(await attempt(trx, write));
    }
    await run(trx, 'commit');
    return answers;
  } catch (error) {
    await run(trx, 'rollback').catch(() => undefined);
    throw error;
  }
}

/** Writes that wait at the same time share one commit, and so one sync to disk. */
export function createWriteQueue(engine: Engine): Pick<Database, 'write' | 'close'> {
  const waiting: Waiting[] = [];
  let draining: Promise<void> | undefined;

  async function drain(): Promise<void> {
    do {
      await new Promise(resolve => setImmediate(resolve));
      const batch = waiting.splice(0, MAX_BATCH);
      try {
        const answers = await engine.withWriter(trx => commit(trx, engine.begin, batch));
        answers.forEach(answer => answer());
      } catch (error) {
        batch.forEach(write => write.reject(error));
      }
    } while (waiting.length > 0);
    draining = undefined;
  }

  return {
    write: work =>
      new Promise((resolve, reject) => {
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      await engine.close();
    },
  };
}
