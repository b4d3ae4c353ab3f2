import type { Credentials, PasswordChange, Session } from '@ecm/core/accounts';
import { found, Problem } from '@ecm/core/problems';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/route';
import { findPerson, updateUser, type PersonRow } from '../users/users.repository';
import { hashPassword, isRightPassword } from './secrets';
import { endSessionsOf, openSession } from './sessions.repository';
import { liftThrottle, throttled } from './throttle';

export async function signIn(
  context: Context,
  { email, password }: Credentials,
  address: string,
): Promise<Session> {
  const checked = await findPerson(context.database.read, 'email', email);
  const guess = (): Promise<boolean> => isRightPassword(password, checked?.passwordHash);
  if (!(await throttled(context, email, address, guess))) {
    throw new Problem('wrong_credentials');
  }
  return context.database.write(async trx => {
    // The password or the status may have changed while the hash was compared.
    const user = await findPerson(trx, 'email', email);
    if (!user || user.passwordHash !== checked?.passwordHash) {
      throw new Problem('wrong_credentials');
    }
    if (user.status !== 'active') {
      throw new Problem('account_deactivated');
    }
    return openSession(trx, user.id, context.now());
  });
}

/** A new password ends the user's other sessions, any open code and any lock-out. */
export async function setPassword(
  trx: Db,
  user: PersonRow,
  passwordHash: string,
  keptSession?: string,
): Promise<void> {
  await updateUser(trx, user.id, { passwordHash, inviteHash: null, inviteExpiresAt: null });
  await endSessionsOf(trx, user.id, keptSession);
  await liftThrottle(trx, user.email);
}

export async function changePassword(
  { context, db, actor, write }: Caller,
  { currentPassword, newPassword }: PasswordChange,
  address: string,
): Promise<void> {
  const user = found(await findPerson(db, 'id', actor.userId));
  const guess = (): Promise<boolean> => isRightPassword(currentPassword, user.passwordHash);
  if (!(await throttled(context, user.email, address, guess))) {
    throw Problem.at('currentPassword', 'wrong_password');
  }
  const passwordHash = await hashPassword(newPassword);
  await write(trx => setPassword(trx, user, passwordHash, actor.tokenHash));
}
