import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { readStore } from '../store/store.repository';
import { countPeople } from './users.repository';

/**
 * Makes a change to users or roles, and refuses it if it takes a seat past the licence or leaves no
 * active administrator. Judging the outcome covers every path by which either can happen.
 */
export async function keepingSeatRules<T>(trx: Db, change: () => Promise<T>): Promise<T> {
  const before = await countPeople(trx);
  const result = await change();
  const after = await countPeople(trx);
  const { userLimit } = await readStore(trx);
  if (after.seats > before.seats && after.seats > userLimit) {
    throw new Problem('user_limit', { limit: userLimit });
  }
  if (after.administrators === 0) {
    throw new Problem('last_administrator');
  }
  return result;
}
