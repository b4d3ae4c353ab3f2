import { join } from 'node:path';
import { runChores } from '../background';
import { openDatabase } from '../db/open';
import { IN_MEMORY } from '../db/sqlite';
import { openSession } from '../modules/sessions/sessions.repository';
import { createFirstAdministrator } from '../modules/store/setup';
import { updateStore } from '../modules/store/store.repository';
import { createServer } from '../server';
import { openStorage } from '../storage/open';
import { createClient, ok } from './client';
import { scratchFolder, scratchPostgres } from './places';

export const PASSWORD = 'correct horse battery';
export const ADMIN_EMAIL = 'admin@office.example';

/** Stands still until a test moves it. */
export function createClock(start: string) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (ms: number) => void (time += ms),
  };
}

async function findPlaces(inMemory: boolean) {
  if (inMemory) {
    return { database: IN_MEMORY, storage: IN_MEMORY, remove: async () => undefined };
  }
  const folder = await scratchFolder();
  const serverUrl = process.env.ECM_TEST_DATABASE;
  const postgres = serverUrl ? await scratchPostgres(serverUrl) : undefined;
  return {
    database: postgres?.location ?? join(folder.location, 'ecm.db'),
    storage: join(folder.location, 'objects'),
    remove: () => Promise.all([folder.remove(), postgres?.remove()]),
  };
}

/**
 * The real server with no socket and no background work, on SQLite or on the PostgreSQL server in
 * `ECM_TEST_DATABASE`. Unless `setUp` is false it has one administrator, in Berlin.
 */
export async function openTestServer({
  inMemory = false,
  setUp = true,
  now = '2026-03-02T08:00:00Z',
  timeZone = 'Europe/Berlin',
  options = {},
} = {}) {
  const clock = createClock(now);
  const places = await findPlaces(inMemory);
  const database = await openDatabase(places.database, clock.now());
  const { app, context } = createServer({
    database,
    storage: await openStorage(places.storage),
    documentWorker: join(__dirname, '../documents/worker.ts'),
    now: clock.now,
    logger: process.env.ECM_TEST_LOG ? { level: 'warn' } : false,
    checkReplies: true,
    ...options,
  });

  const guest = createClient(app);
  /** A new session, as a test needs after moving the clock by a month. */
  const signInAs = async (userId: string) =>
    createClient(app, await database.write(trx => openSession(trx, userId, clock.now())));
  const first = { email: ADMIN_EMAIL, displayName: 'Admin', password: PASSWORD, currency: 'EUR' };
  const admin = setUp
    ? await signInAs(await createFirstAdministrator(context, { ...first, timeZone }))
    : guest;

  let added = 0;
  return {
    app,
    context,
    clock,
    places,
    guest,
    admin,
    signInAs,
    /** Invites a user, who accepts with `PASSWORD`. */
    async addUser(roleId: string, displayName = `User ${added + 1}`) {
      const email = `user${++added}@office.example`;
      const { inviteCode } = await ok(admin.post('/users', { email, displayName, roleId }));
      const accepted = guest.post('/invitations/accept', { code: inviteCode, password: PASSWORD });
      return { ...createClient(app, await ok(accepted)), email };
    },
    setLicence: (limits: { userLimit?: number; itemLimit?: number }) =>
      database.write(trx => updateStore(trx, limits)),
    runChores: () => runChores(context),
    async close() {
      await app.close();
      await database.close();
      await places.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof openTestServer>>;
