import type { Socket } from 'node:net';
import { SECOND_MS } from '@ecm/core/common';
import pg from 'pg';

const SILENCE_MS = 3 * SECOND_MS;
const PROBE_MS = 3 * SECOND_MS;
const TOO_MANY_CONNECTIONS = '53300';

/** What node-postgres keeps on a client, but leaves out of its types. */
interface Session {
  processID: number;
  readyForQuery: boolean;
  connection: { stream: Socket };
}

/** Asks on a new connection whether the server is still working for this session. */
async function isWorkingFor(url: string, { processID }: Session): Promise<boolean> {
  const limits = { connectionTimeoutMillis: PROBE_MS, query_timeout: PROBE_MS };
  const probe = new pg.Client({ connectionString: url, ...limits }).on('error', () => undefined);
  try {
    await probe.connect();
    const active = "select from pg_stat_activity where pid = $1 and state = 'active'";
    return (await probe.query(active, [processID])).rowCount === 1;
  } catch (error) {
    return (error as pg.DatabaseError).code === TOO_MANY_CONNECTIONS;
  } finally {
    void probe.end();
  }
}

/**
 * Ends a connection whose server has gone silent, which fails its query. A plain time limit would
 * also end a long migration, and would hand the stuck connection back to the pool.
 */
export function dropSilentConnections(pool: pg.Pool, url: string): void {
  pool.on('connect', client => {
    const session = client as unknown as Session;
    const socket = session.connection.stream;
    const check = async (): Promise<void> => {
      const { bytesRead } = socket;
      if (!session.readyForQuery && !socket.destroyed) {
        const isWorking = await isWorkingFor(url, session);
        if (!isWorking && socket.bytesRead === bytesRead) {
          socket.destroy();
        } else {
          socket.setTimeout(SILENCE_MS);
        }
      }
    };
    socket.setTimeout(SILENCE_MS).on('timeout', check);
  });
}
