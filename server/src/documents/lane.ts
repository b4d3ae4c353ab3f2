import { SECOND_MS } from '@ecm/core/common';
import { found, Problem } from '@ecm/core/problems';
import type { Storage } from '../storage/storage';
import type { TaskArguments, TaskName, TaskResult } from './protocol';
import { startWorker, type WorkerOptions, type WorkerProcess } from './worker-process';

const IDLE_MS = 30 * SECOND_MS;

/** A queue of tasks with its own processes, so that it never waits behind another lane. */
export interface Lane {
  /** `source` is a storage key, read only when the task's turn has come, or the bytes. */
  run<T extends TaskName>(
    task: T,
    source: string | Buffer,
    ...args: TaskArguments<T>
  ): Promise<TaskResult<T>>;
  close(): Promise<void>;
}

interface Seat {
  worker?: WorkerProcess;
  idleTimer?: NodeJS.Timeout;
}

export function createLane(storage: Storage, size: number, options: WorkerOptions): Lane {
  const seats = Array.from({ length: size }, (): Seat => ({}));
  const free = [...seats];
  const queue: Array<(seat: Seat) => void> = [];
  let closed = false;

  const take = (): Seat | Promise<Seat> =>
    free.pop() ?? new Promise(resolve => queue.push(resolve));

  function release(seat: Seat): void {
    const next = queue.shift();
    if (next) {
      next(seat);
    } else {
      seat.idleTimer = setTimeout(() => seat.worker?.end(), IDLE_MS).unref();
      free.push(seat);
    }
  }

  async function runOn(seat: Seat, task: TaskName, source: string | Buffer, args: unknown[]) {
    clearTimeout(seat.idleTimer);
    if (closed) {
      throw new Problem('unavailable');
    }
    const worker = seat.worker?.isAlive() ? seat.worker : (seat.worker = startWorker(options));
    if (source === worker.heldKey) {
      return worker.ask({ task, args });
    }
    const isKey = typeof source === 'string';
    const bytes = isKey ? found(await storage.read(source)) : source;
    worker.heldKey = isKey ? source : undefined;
    return worker.ask({ task, bytes, args });
  }

  return {
    async run(task, source, ...args) {
      const seat = await take();
      return runOn(seat, task, source, args).finally(() => release(seat)) as never;
    },
    async close() {
      closed = true;
      seats.forEach(seat => clearTimeout(seat.idleTimer));
      await Promise.all(seats.map(seat => seat.worker?.end()));
    },
  };
}
