import { tidyPermissions, type Permission, type Role } from '@ecm/core/accounts';
import { fold } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import { toFlag, type Db } from '../../db/database';
import type { RoleRow } from '../../db/tables/accounts';

export const toRole = (row: Omit<RoleRow, 'nameKey'>): Role => ({
  id: row.id,
  name: row.name,
  isAdmin: row.isAdmin === 1,
  managesFiles: row.managesFiles === 1,
  permissions: JSON.parse(row.permissions) as Permission[],
});

export const listRoles = async (db: Db): Promise<Role[]> =>
  (await db.selectFrom('roles').selectAll().orderBy('nameKey').execute()).map(toRole);

export async function findRole(db: Db, id: string): Promise<Role | undefined> {
  const row = await db.selectFrom('roles').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toRole(row);
}

/** Refuses a role id that a request names in `field` and that does not exist. */
export async function requireRole(db: Db, id: string, field = 'roleId'): Promise<void> {
  if (!(await findRole(db, id))) {
    throw Problem.at(field, 'unknown_role');
  }
}

/** Inserts or replaces a role, and returns it as stored. */
export async function saveRole(trx: Db, role: Role): Promise<Role> {
  const row: RoleRow = {
    id: role.id,
    name: role.name,
    nameKey: fold(role.name),
    isAdmin: toFlag(role.isAdmin),
    managesFiles: toFlag(role.managesFiles),
    permissions: JSON.stringify(tidyPermissions(role.permissions)),
  };
  await trx
    .insertInto('roles')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  return toRole(row);
}
