import type { ApiToken, IssuedApiToken, NewApiToken } from '@ecm/core/accounts';
import { found } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { requireRole } from '../roles/roles.repository';
import { requirePerson, type Actor } from '../sessions/actor';
import { endSessionsOf, issueToken } from '../sessions/sessions.repository';
import { insertUser, listUsers, updateUser } from '../users/users.repository';

export async function listApiTokens(db: Db): Promise<ApiToken[]> {
  return (await listUsers(db, 'token')).flatMap(({ id, displayName, roleId, createdAt }) =>
    roleId === null ? [] : { id, name: displayName, roleId, createdAt },
  );
}

export async function createApiToken(
  trx: Db,
  actor: Actor,
  { name, roleId }: NewApiToken,
  now: Date,
): Promise<IssuedApiToken> {
  // A token that made further tokens would outlive its own revocation.
  requirePerson(actor);
  await requireRole(trx, roleId);
  const user = { kind: 'token', displayName: name, roleId, status: 'active' } as const;
  const id = await insertUser(trx, user, now);
  return { id, name, roleId, createdAt: now.toISOString(), token: await issueToken(trx, id, null) };
}

/** The token's name stays, as the author of what it stored. */
export async function revokeApiToken(trx: Db, id: string): Promise<void> {
  found((await listApiTokens(trx)).find(token => token.id === id));
  await endSessionsOf(trx, id);
  await updateUser(trx, id, { status: 'deactivated', roleId: null });
}
