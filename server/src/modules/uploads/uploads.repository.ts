import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { UploadReceiptRow } from '../../db/tables/uploads';

const selectReceipt = prepared((db, { userId, key }: { userId: string; key: string }) =>
  db.selectFrom('uploadReceipts').selectAll().where('userId', '=', userId).where('key', '=', key),
);

const selectAbandoned = prepared((db, { storageKey }: { storageKey: string }) =>
  db.selectFrom('abandonedObjects').select('storageKey').where('storageKey', '=', storageKey),
);

const selectSameContent = prepared((db, { sha256 }: { sha256: string }) =>
  db.selectFrom('files').select('id').where('sha256', '=', sha256).limit(1),
);

export const findReceipt = async (
  db: Db,
  userId: string,
  key: string | undefined,
): Promise<UploadReceiptRow | undefined> =>
  key === undefined ? undefined : (await selectReceipt(db, { userId, key }))[0];

export async function saveReceipt(trx: Db, receipt: UploadReceiptRow): Promise<void> {
  await trx.insertInto('uploadReceipts').values(receipt).execute();
}

export const isContentStored = async (db: Db, sha256: string): Promise<boolean> =>
  (await selectSameContent(db, { sha256 })).length > 0;

export const isAbandoned = async (db: Db, storageKey: string): Promise<boolean> =>
  (await selectAbandoned(db, { storageKey })).length > 0;

/** Says whether the object is now barred from getting a row, and so may be deleted. */
export async function abandonUnlessStored(
  trx: Db,
  storageKey: string,
  now: Date,
): Promise<boolean> {
  const file = await trx
    .selectFrom('files')
    .select('id')
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  if (!file) {
    await trx
      .insertInto('abandonedObjects')
      .values({ storageKey, abandonedAt: now.toISOString() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return !file;
}

export async function forgetAbandonedBefore(trx: Db, instant: string): Promise<void> {
  await trx.deleteFrom('abandonedObjects').where('abandonedAt', '<', instant).execute();
}
