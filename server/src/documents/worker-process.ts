import { fork } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { dirname } from 'node:path';
import { Problem } from '@ecm/core/problems';
import type { TaskReply, TaskRequest } from './protocol';

export interface WorkerOptions {
  path: string;
  lowPriority: boolean;
  timeLimitMs: number;
  memoryLimitBytes: number;
}

export interface WorkerProcess {
  /** The stored object whose bytes the process still holds. */
  heldKey?: string;
  isAlive(): boolean;
  /** Takes one request at a time. */
  ask(request: TaskRequest): Promise<unknown>;
  end(): Promise<void>;
}

/** Decoders run in a process of their own, so no file can crash, hang or bloat the server. */
export function startWorker(options: WorkerOptions): WorkerProcess {
  const child = fork(options.path, [String(options.memoryLimitBytes)], {
    cwd: dirname(options.path),
    execArgv: options.path.endsWith('.ts') ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  if (options.lowPriority && child.pid) {
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  }

  let alive = true;
  let waiting: { resolve(reply: TaskReply): void; reject(error: Error): void } | undefined;
  const stop = (cause: Error): void => {
    alive = false;
    waiting?.reject(cause);
    child.kill('SIGKILL');
  };
  const closed = new Promise(resolve => child.once('close', resolve));
  child.on('message', (reply: TaskReply) => waiting?.resolve(reply));
  child.on('error', stop);
  // A process kills itself at its memory limit, as the system does when memory runs out.
  child.on('exit', (code, signal) =>
    stop(
      signal === 'SIGKILL'
        ? new Problem('document_too_complex')
        : new Error(`The document worker ended with ${signal ?? code}.`),
    ),
  );

  return {
    isAlive: () => alive,
    async ask(request) {
      if (!alive) {
        throw new Problem('unavailable');
      }
      const timer = setTimeout(
        () => stop(new Problem('document_too_complex')),
        options.timeLimitMs,
      );
      const reply = await new Promise<TaskReply>((resolve, reject) => {
        waiting = { resolve, reject };
        // A failed send means that the process is gone, and its exit tells why.
        child.send(request, () => undefined);
      }).finally(() => clearTimeout(timer));
      if ('result' in reply) {
        return reply.result;
      }
      throw 'problem' in reply
        ? new Problem(reply.problem, reply.params)
        : new Error(reply.failure);
    },
    async end() {
      stop(new Problem('unavailable'));
      await closed;
    },
  };
}
