import { SESSION_LIFETIME_MS, type Session } from '@ecm/core/accounts';
import { instantAfter } from '@ecm/core/common';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { hashSecret, newToken } from './secrets';

/** Stores the hash of a new token and returns the token. API tokens have no expiry. */
export async function issueToken(
  trx: Db,
  userId: string,
  expiresAt: string | null,
): Promise<string> {
  const token = newToken();
  await trx
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, expiresAt })
    .execute();
  return token;
}

export async function openSession(trx: Db, userId: string, now: Date): Promise<Session> {
  const expiresAt = instantAfter(now, SESSION_LIFETIME_MS);
  return { token: await issueToken(trx, userId, expiresAt), userId, expiresAt };
}

export async function endSession(trx: Db, tokenHash: string): Promise<void> {
  await trx.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function endSessionsOf(trx: Db, userId: string, keptHash = ''): Promise<void> {
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptHash)
    .execute();
}

export function forgetExpired({ database, now }: Context): Promise<void> {
  return database.write(async trx => {
    for (const table of ['sessions', 'setupCodes', 'failedTries'] as const) {
      await trx.deleteFrom(table).where('expiresAt', '<=', now().toISOString()).execute();
    }
  });
}
