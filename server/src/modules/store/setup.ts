import type { FirstAdministrator, Session, Setup } from '@ecm/core/accounts';
import { DAY_MS, instantAfter } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { hashCode, hashPassword, newCode } from '../sessions/secrets';
import { openSession } from '../sessions/sessions.repository';
import { countPeople, insertUser } from '../users/users.repository';
import { updateStore } from './store.repository';

export const isSetUp = async (db: Db): Promise<boolean> => (await countPeople(db)).seats > 0;

async function requireEmptyStore(db: Db): Promise<void> {
  if (await isSetUp(db)) {
    throw new Problem('store_limit');
  }
}

/** Each start of an empty store makes a code. All of them end when one is used. */
export async function issueSetupCode(context: Context): Promise<string> {
  const code = newCode();
  const row = { codeHash: hashCode(code), expiresAt: instantAfter(context.now(), 7 * DAY_MS) };
  await context.database.write(trx => trx.insertInto('setupCodes').values(row).execute());
  return code;
}

export async function createFirstAdministrator(
  context: Context,
  { password, storeName, timeZone, currency, ...person }: FirstAdministrator,
): Promise<string> {
  const passwordHash = await hashPassword(password);
  return context.database.write(async trx => {
    await requireEmptyStore(trx);
    await trx.deleteFrom('setupCodes').execute();
    await updateStore(trx, { name: storeName, timeZone, currency });
    const role = await trx
      .selectFrom('roles')
      .select('id')
      .where('isAdmin', '=', 1)
      .executeTakeFirstOrThrow();
    const user = { ...person, roleId: role.id, status: 'active', passwordHash } as const;
    return insertUser(trx, user, context.now());
  });
}

export async function setUp(context: Context, { code, ...first }: Setup): Promise<Session> {
  const { database } = context;
  await requireEmptyStore(database.read);
  const issued = await database.read
    .selectFrom('setupCodes')
    .select('codeHash')
    .where('codeHash', '=', hashCode(code))
    .where('expiresAt', '>', context.now().toISOString())
    .executeTakeFirst();
  if (!issued) {
    throw Problem.at('code', 'invalid_code');
  }
  const userId = await createFirstAdministrator(context, first);
  return database.write(trx => openSession(trx, userId, context.now()));
}
