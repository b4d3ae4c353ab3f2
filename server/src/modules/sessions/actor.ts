import type { Role } from '@ecm/core/accounts';
import type { Language } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { UserKind } from '../../db/tables/accounts';
import type { Access } from '../../http/route';
import { toRole } from '../roles/roles.repository';

/** The user behind a request, with the role as it is now. */
export interface Actor {
  userId: string;
  kind: UserKind;
  displayName: string;
  language: Language;
  role: Role;
  tokenHash: string;
}

const selectActor = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('roles', 'roles.id', 'users.roleId')
    .select(['userId', 'expiresAt', 'kind', 'displayName', 'language'])
    .select(['roles.id', 'name', 'isAdmin', 'managesFiles', 'permissions'])
    .where('tokenHash', '=', tokenHash)
    .where('status', '=', 'active'),
);

export function requireAdmin(actor: Actor): void {
  if (!actor.role.isAdmin) {
    throw new Problem('forbidden');
  }
}

export function requirePerson(actor: Actor): void {
  if (actor.kind !== 'person') {
    throw new Problem('person_only');
  }
}

/** Finds the actor for a token, and refuses one who may not make this kind of call. */
export async function authorise(
  db: Db,
  tokenHash: string,
  access: Access,
  now: Date,
): Promise<Actor> {
  const [row] = await selectActor(db, { tokenHash });
  if (!row || (row.expiresAt !== null && Date.parse(row.expiresAt) <= now.getTime())) {
    throw new Problem('unauthorized');
  }
  const { userId, kind, displayName, language } = row;
  const actor = { userId, kind, displayName, language, role: toRole(row), tokenHash };
  if (access === 'admin') {
    requireAdmin(actor);
  } else if (access === 'person') {
    requirePerson(actor);
  }
  return actor;
}
