import type { Zone } from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import { readStore } from '../store/store.repository';

let zones: Promise<typeof import('@ecm/core/zone')> | undefined;

/** The data store's time zone. The zone data loads on first use, which keeps the start quick. */
export async function storeZone(db: Db): Promise<Zone> {
  const { zoneOf } = await (zones ??= import('@ecm/core/zone'));
  return zoneOf((await readStore(db)).timeZone);
}
