import { DAY_MS, HOUR_MS, instantAfter } from '@ecm/core/common';
import type { Context } from '../../context';
import { readOwnedName } from '../../storage/owner';
import { TEMPORARY_PREFIX } from '../../storage/storage';
import { MARK_PREFIX, originalKey } from './staging';
import { abandonUnlessStored, forgetAbandonedBefore } from './uploads.repository';

/** Work of another host, or of a running process, counts as left over after this long. */
const PATIENCE_MS = 6 * HOUR_MS;
const ABANDONED_MEMORY_MS = 30 * DAY_MS;

async function* leftovers(
  context: Context,
  prefix: string,
): AsyncIterable<{ key: string; id: string }> {
  for await (const { key, modifiedAt } of context.storage.list(prefix)) {
    const { id, ownerEnded } = readOwnedName(key.slice(prefix.length));
    if (ownerEnded || context.now().getTime() - modifiedAt.getTime() > PATIENCE_MS) {
      yield { key, id };
    }
  }
}

/**
 * Deletes what broken uploads left. An object that merely has no row is never touched, and taking
 * a running upload for a broken one fails that upload before it is acknowledged.
 */
export async function sweepLeftovers(context: Context): Promise<void> {
  const { database, storage, now } = context;
  for await (const { key } of leftovers(context, TEMPORARY_PREFIX)) {
    await storage.delete(key);
  }
  for await (const { key: mark, id } of leftovers(context, MARK_PREFIX)) {
    const key = originalKey(id);
    if (await database.write(trx => abandonUnlessStored(trx, key, now()))) {
      await storage.delete(key);
    }
    await storage.delete(mark);
  }
  await database.write(trx =>
    forgetAbandonedBefore(trx, instantAfter(now(), -ABANDONED_MEMORY_MS)),
  );
}
