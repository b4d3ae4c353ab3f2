import { canReadSet, canWriteSet } from '@ecm/core/accounts';
import { found, Problem } from '@ecm/core/problems';
import type { SetAccess } from '@ecm/core/records';
import type { Db } from '../../db/database';
import { listRoles, saveRole } from '../roles/roles.repository';
import type { Actor } from '../sessions/actor';
import { findSet, listSets, type StoredSet } from './record-sets.repository';

export type Right = 'read' | 'write';

const MAY = { read: canReadSet, write: canWriteSet };

export async function requireSet(
  db: Db,
  actor: Actor,
  id: string,
  right: Right,
): Promise<StoredSet> {
  const set = found(await findSet(db, id));
  if (!MAY[right](actor.role, id)) {
    throw new Problem('forbidden');
  }
  return set;
}

export const readableSets = async (db: Db, actor: Actor): Promise<StoredSet[]> =>
  (await listSets(db)).filter(set => canReadSet(actor.role, set.id));

/** A role that is shut out gets a line of its own, so that a wider "*" later leaves it out still. */
export async function grantAccess(
  trx: Db,
  recordSetId: string,
  access: SetAccess[],
): Promise<void> {
  const roles = await listRoles(trx);
  for (const [index, { roleId, canRead, canWrite }] of access.entries()) {
    const role = roles.find(other => other.id === roleId);
    if (!role) {
      throw Problem.at(`access.${index}.roleId`, 'unknown_role');
    }
    const holdsAlready =
      canRead && canReadSet(role, recordSetId) && canWrite === canWriteSet(role, recordSetId);
    if (!role.isAdmin && !holdsAlready) {
      const permissions = [...role.permissions, { recordSetId, canRead, canWrite }];
      await saveRole(trx, { ...role, permissions });
    }
  }
}

export async function forgetAccess(trx: Db, recordSetId: string): Promise<void> {
  for (const role of await listRoles(trx)) {
    const permissions = role.permissions.filter(line => line.recordSetId !== recordSetId);
    if (permissions.length < role.permissions.length) {
      await saveRole(trx, { ...role, permissions });
    }
  }
}
