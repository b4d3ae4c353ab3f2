import type { InvitedUser, NewUser, User, UserChange } from '@ecm/core/accounts';
import { found, Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import type { UserRow } from '../../db/tables/accounts';
import { requireRole } from '../roles/roles.repository';
import { endSessionsOf } from '../sessions/sessions.repository';
import { reopenShiftsOf } from '../shifts/staffing';
import { issueInvitation } from './invitations';
import { keepingSeatRules } from './seat-rules';
import { findPerson, insertUser, toUser, updateUser } from './users.repository';

async function checkUser(trx: Db, { email, roleId }: UserChange, ownId?: string): Promise<void> {
  if (roleId !== undefined) {
    await requireRole(trx, roleId);
  }
  const namesake = email === undefined ? undefined : await findPerson(trx, 'email', email);
  if (namesake && namesake.id !== ownId) {
    throw Problem.at('email', 'email_taken');
  }
}

export async function inviteUser(trx: Db, user: NewUser, now: Date): Promise<InvitedUser> {
  await checkUser(trx, user);
  const id = await keepingSeatRules(trx, () =>
    insertUser(trx, { ...user, status: 'invited' }, now),
  );
  return issueInvitation(trx, id, now);
}

function statusChange(user: UserRow, status: UserChange['status']): Partial<UserRow> {
  if (status === 'deactivated') {
    return { status, inviteHash: null, inviteExpiresAt: null };
  }
  // Someone who never chose a password cannot sign in, and so is not active.
  return status ? { status: user.passwordHash ? 'active' : 'invited' } : {};
}

export async function changeUser(
  trx: Db,
  id: string,
  change: UserChange,
  now: Date,
): Promise<User> {
  const user = found(await findPerson(trx, 'id', id));
  await checkUser(trx, change, id);
  if (change.status === 'deactivated') {
    await endSessionsOf(trx, id);
    await reopenShiftsOf(trx, id, now);
  }
  const columns = { ...change, ...statusChange(user, change.status) };
  return toUser(await keepingSeatRules(trx, () => updateUser(trx, id, columns)));
}
