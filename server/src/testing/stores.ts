import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { backUp } from '../backup/backup';
import { checkArchive, restoreInto } from '../backup/restore';
import { openDatabase, openEngine } from '../db/open';
import { dataTables, pagesOf } from '../db/whole-tables';
import { createServer } from '../server';
import { openStorage } from '../storage/open';
import { createClient, ok } from './client';
import { scratchFolder, scratchPostgres } from './places';
import { ADMIN_EMAIL, PASSWORD } from './test-server';

export const quietly = () => undefined;

export async function testFolder(): Promise<string> {
  const folder = await scratchFolder();
  onTestFinished(folder.remove);
  return folder.location;
}

export async function testPostgres(): Promise<string> {
  const postgres = await scratchPostgres(process.env.ECM_TEST_DATABASE!);
  onTestFinished(postgres.remove);
  return postgres.location;
}

/** Where a new store can go, on the database that the tests run on. */
export async function emptyPlaces() {
  const folder = await testFolder();
  return {
    database: process.env.ECM_TEST_DATABASE ? await testPostgres() : join(folder, 'ecm.db'),
    storage: join(folder, 'objects'),
    tls: join(folder, 'tls'),
  };
}

/** A store as the operator's commands open it. */
export async function openPlaces(places) {
  const engine = await openEngine(places.database);
  onTestFinished(engine.close);
  const tls = places.tls ?? join(places.storage, '../tls');
  return { engine, storage: await openStorage(places.storage), tls };
}

export async function backedUp(source) {
  const file = join(await testFolder(), 'backup.tar');
  return { file, summary: await backUp(source, createWriteStream(file), quietly) };
}

export async function restored(file: string) {
  const places = await emptyPlaces();
  const target = await openPlaces(places);
  await restoreInto(target, file, await checkArchive(file, quietly), quietly);
  return { ...target, places };
}

export async function allRows({ engine: { read, dialect } }) {
  const tables: Record<string, object[]> = {};
  for (const table of await dataTables(read, dialect)) {
    tables[table] = [];
    for await (const rows of pagesOf(read, dialect, table)) {
      tables[table].push(...rows);
    }
  }
  return tables;
}

/** Serves an existing store, and signs in as its administrator. */
export async function administratorOf(places) {
  const now = () => new Date('2026-03-02T08:00:00Z');
  const database = await openDatabase(places.database, now());
  const storage = await openStorage(places.storage);
  const documentWorker = join(__dirname, '../documents/worker.ts');
  const { app } = createServer({ database, storage, documentWorker, now, checkReplies: true });
  onTestFinished(() => app.close().then(database.close));
  const signIn = createClient(app).post('/sessions', { email: ADMIN_EMAIL, password: PASSWORD });
  return createClient(app, await ok(signIn));
}
