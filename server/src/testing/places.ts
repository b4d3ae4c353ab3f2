import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface Place {
  location: string;
  remove(): Promise<void>;
}

export async function scratchFolder(): Promise<Place> {
  const location = await mkdtemp(join(tmpdir(), 'ecm-test-'));
  return { location, remove: () => rm(location, { recursive: true, force: true }) };
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function scratchPostgres(serverUrl: string): Promise<Place> {
  const { default: pg } = await import('pg');
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `ecm_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { location: url.href, remove: () => run(`drop database ${name} with (force)`) };
}
