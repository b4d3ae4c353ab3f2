import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { connect } from '../../e2e/support/api';
import { runProgram } from '../../e2e/support/program';
import { startServer } from '../../e2e/support/server';
import { scratchPostgres } from '../../server/src/testing/places';

/** An empty PostgreSQL database and an empty S3 prefix, for the length of one test. */
export async function sharedPlaces() {
  const { ECM_TEST_DATABASE, ECM_TEST_S3 } = process.env;
  if (!ECM_TEST_DATABASE || !ECM_TEST_S3) {
    throw new Error('Set ECM_TEST_DATABASE and ECM_TEST_S3, or run: bash .ci/run system');
  }
  const postgres = await scratchPostgres(ECM_TEST_DATABASE);
  onTestFinished(postgres.remove);
  const storage = new URL(ECM_TEST_S3);
  storage.pathname = randomUUID();
  return { database: postgres.location, storage: storage.href };
}

export async function startOn({ database, storage }) {
  const server = await startServer({ env: { ECM_DATABASE: database, ECM_STORAGE: storage } });
  onTestFinished(server.close);
  return server;
}

/** Two server processes, started at the same moment on one empty database and one bucket. */
export async function startCluster() {
  const places = await sharedPlaces();
  const servers = await Promise.all([startOn(places), startOn(places)]);
  const [one, two] = servers;
  const command = (...args: string[]) =>
    runProgram([...args, '--data', one.data], {
      env: { ECM_DATABASE: places.database, ECM_STORAGE: places.storage },
    });

  return {
    one,
    two,
    servers,
    command,
    /** Makes `count` calls at once with one session, at the two processes in turn. */
    race: (count: number, call, session = one.admin) =>
      Promise.all(
        Array.from({ length: count }, (_, index) =>
          call(connect(servers[index % 2], session), index),
        ),
      ),
    async query(statement: string) {
      const client = new pg.Client(places.database);
      await client.connect();
      return (await client.query(statement).finally(() => client.end())).rows;
    },
  };
}

/** How many answers worked (`ok`), and how many each problem code refused. */
export function tally(answers) {
  const counts = {};
  for (const { status, body } of answers) {
    const outcome = status < 300 ? 'ok' : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
