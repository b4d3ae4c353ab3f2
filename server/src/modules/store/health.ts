import { API_VERSION, MAX_UPLOAD_BYTES, PRODUCT_VERSION, type Health } from '@ecm/core/common';
import type { Context } from '../../context';
import { readStore } from './store.repository';

export async function readHealth(context: Context): Promise<Health> {
  const store = await readStore(context.database.read);
  return {
    product: 'ecm',
    serverId: store.id,
    name: store.name,
    version: PRODUCT_VERSION,
    api: { min: API_VERSION, max: API_VERSION },
    maxUploadBytes: MAX_UPLOAD_BYTES,
    time: context.now().toISOString(),
  };
}
