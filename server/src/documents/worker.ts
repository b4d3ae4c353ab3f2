import { Worker } from 'node:worker_threads';
import { Problem } from '@ecm/core/problems';
import type { TaskReply, TaskRequest } from './protocol';
import { tasks } from './tasks';

/** Runs on a thread of its own, since a decoder can keep the main one busy for good. */
const WATCHDOG = `
  const { workerData } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData.limit || process.ppid !== workerData.parent) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, 100);
`;

new Worker(WATCHDOG, {
  eval: true,
  execArgv: [],
  workerData: { limit: Number(process.argv[2]), parent: process.ppid },
}).unref();

let held: Buffer | undefined;

async function answer({ task, bytes, args }: TaskRequest): Promise<TaskReply> {
  held = bytes ?? held;
  try {
    return { result: await Reflect.apply(tasks[task], undefined, [held, ...args]) };
  } catch (error) {
    return error instanceof Problem
      ? { problem: error.code, params: error.params }
      : { failure: String(error) };
  }
}

process.on('message', async (request: TaskRequest) => process.send?.(await answer(request)));
process.on('disconnect', () => process.exit());
// Ctrl+C reaches the whole process group, and the server decides when its workers end.
process.on('SIGINT', () => undefined);
