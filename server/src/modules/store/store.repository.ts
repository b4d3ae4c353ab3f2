import { FREE_LICENCE, type DataStore } from '@ecm/core/accounts';
import { found } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { StoreRow } from '../../db/tables/accounts';
import { countPeople } from '../users/users.repository';

const selectStore = prepared(db => db.selectFrom('store').selectAll());

/** The one row that holds the store's settings, limits and item count. */
export const readStore = async (db: Db): Promise<StoreRow> => found((await selectStore(db, {}))[0]);

export async function describeStore(db: Db): Promise<DataStore> {
  const { userLimit, itemLimit, ...store } = await readStore(db);
  return {
    ...store,
    userCount: (await countPeople(db)).seats,
    licenceLimits: { stores: FREE_LICENCE.stores, users: userLimit, items: itemLimit },
  };
}

export async function updateStore(trx: Db, change: Partial<StoreRow>): Promise<void> {
  if (Object.values(change).some(value => value !== undefined)) {
    await trx.updateTable('store').set(change).execute();
  }
}
