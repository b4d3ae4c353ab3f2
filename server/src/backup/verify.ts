import { sql } from 'kysely';
import type { Engine } from '../db/database';
import type { Storage } from '../storage/storage';
import { describeFault, listOriginals, readOriginals, type Progress } from './originals';

async function databaseFaults({ dialect, read }: Engine): Promise<string[]> {
  if (dialect !== 'sqlite') {
    return [];
  }
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(read);
  return rows
    .filter(row => row.integrity_check !== 'ok')
    .map(row => `The database: ${row.integrity_check}`);
}

/** Checks every file against its hash, and SQLite's own structure. It changes nothing. */
export async function verifyStore(
  engine: Engine,
  storage: Storage,
  progress: Progress,
): Promise<{ fileCount: number; faults: string[] }> {
  const faults = await databaseFaults(engine);
  const originals = await listOriginals(engine.read);
  let done = 0;
  for await (const reading of readOriginals(storage, originals)) {
    const line = reading.fault && (await describeFault(engine.read, reading));
    if (line) {
      faults.push(line);
    }
    progress('Checking files', ++done, originals.length);
  }
  return { fileCount: originals.length, faults: faults.sort() };
}
