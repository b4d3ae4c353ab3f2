import { createHash, randomBytes } from 'node:crypto';
import { hostname } from 'node:os';

const HOST = createHash('sha256').update(hostname()).digest('hex').slice(0, 12);

/** Tells this process from an earlier one with its id, as in a restarted container. */
const RUN = randomBytes(4).toString('hex');

/** A name for unfinished work that says which process is doing it. `id` holds no dot. */
export const ownedName = (id: string): string => [id, HOST, process.pid, RUN].join('.');

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Of a process on another host nothing is known, so it does not count as ended. */
export function readOwnedName(name: string): { id: string; ownerEnded: boolean } {
  const [id = '', host, pid, run] = name.split('.');
  const ownerEnded =
    host === HOST && (Number(pid) === process.pid ? run !== RUN : !isRunning(Number(pid)));
  return { id, ownerEnded };
}
