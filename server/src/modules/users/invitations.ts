import {
  INVITATION_LIFETIME_MS,
  type Acceptance,
  type InvitedUser,
  type Session,
} from '@ecm/core/accounts';
import { instantAfter } from '@ecm/core/common';
import { found, Problem } from '@ecm/core/problems';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { hashCode, hashPassword, newCode } from '../sessions/secrets';
import { openSession } from '../sessions/sessions.repository';
import { setPassword } from '../sessions/sign-in';
import { findPerson, toUser, updateUser, type PersonRow } from './users.repository';

/** Makes a code that replaces any earlier one. For an active user it resets the password. */
export async function issueInvitation(trx: Db, id: string, now: Date): Promise<InvitedUser> {
  if (found(await findPerson(trx, 'id', id)).status === 'deactivated') {
    throw new Problem('user_deactivated');
  }
  const inviteCode = newCode();
  const row = await updateUser(trx, id, {
    inviteHash: hashCode(inviteCode),
    inviteExpiresAt: instantAfter(now, INVITATION_LIFETIME_MS),
  });
  return { ...toUser(row), inviteCode };
}

/** Ends the open code. Someone who never signed in is removed, which frees the seat. */
export async function withdrawInvitation(trx: Db, id: string): Promise<void> {
  if (found(await findPerson(trx, 'id', id)).passwordHash === null) {
    await trx.deleteFrom('users').where('id', '=', id).execute();
  } else {
    await updateUser(trx, id, { inviteHash: null, inviteExpiresAt: null });
  }
}

async function requireInvited(db: Db, code: string, now: Date): Promise<PersonRow> {
  const user = await findPerson(db, 'inviteHash', hashCode(code));
  if (!user?.inviteExpiresAt || user.inviteExpiresAt <= now.toISOString()) {
    throw Problem.at('code', 'invalid_code');
  }
  return user;
}

export async function acceptInvitation(
  { database, now }: Context,
  { code, password }: Acceptance,
): Promise<Session> {
  // Checked before the costly hash, and again under the write lock.
  await requireInvited(database.read, code, now());
  const passwordHash = await hashPassword(password);
  return database.write(async trx => {
    const user = await requireInvited(trx, code, now());
    await setPassword(trx, user, passwordHash);
    await updateUser(trx, user.id, { status: 'active' });
    return openSession(trx, user.id, now());
  });
}
