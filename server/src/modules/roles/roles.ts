import { randomUUID } from 'node:crypto';
import { MAX_ROLES, type NewRole, type Role, type RoleChange } from '@ecm/core/accounts';
import { fold } from '@ecm/core/common';
import { found, Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import type { Actor } from '../sessions/actor';
import { keepingSeatRules } from '../users/seat-rules';
import { findRole, listRoles, saveRole } from './roles.repository';

/** Everyone sees the roles' names, since folders show who has access, but only their own rights. */
export async function visibleRoles(db: Db, actor: Actor): Promise<Role[]> {
  return (await listRoles(db)).map(role =>
    actor.role.isAdmin || role.id === actor.role.id ? role : { ...role, permissions: [] },
  );
}

async function checkAndSave(trx: Db, role: Role): Promise<Role> {
  const others = (await listRoles(trx)).filter(other => other.id !== role.id);
  if (others.length >= MAX_ROLES) {
    throw new Problem('role_limit', { limit: MAX_ROLES });
  }
  if (others.some(other => fold(other.name) === fold(role.name))) {
    throw Problem.at('name', 'role_name_taken');
  }
  return keepingSeatRules(trx, () => saveRole(trx, role));
}

export const createRole = (trx: Db, role: NewRole): Promise<Role> =>
  checkAndSave(trx, { id: randomUUID(), ...role });

export const changeRole = async (trx: Db, id: string, change: RoleChange): Promise<Role> =>
  checkAndSave(trx, { ...found(await findRole(trx, id)), ...change });

export async function deleteRole(trx: Db, id: string): Promise<void> {
  found(await findRole(trx, id));
  if (await trx.selectFrom('users').select('id').where('roleId', '=', id).executeTakeFirst()) {
    throw new Problem('role_in_use');
  }
  await trx.deleteFrom('roles').where('id', '=', id).execute();
}
