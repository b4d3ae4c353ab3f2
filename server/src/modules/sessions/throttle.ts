import { instantAfter, MINUTE_MS } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { hashSecret } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;

const accountKey = (email: string): string => `account ${hashSecret(email)}`;

/**
 * Failed tries allowed in one window. The tight limit is for one account from one address, so that
 * a stranger does not easily lock the owner out.
 */
const allowances = (email: string, address: string): Map<string, number> =>
  new Map([
    [`${accountKey(email)} ${address}`, 10],
    [accountKey(email), 100],
    [`address ${address}`, 100],
  ]);

async function countTry(trx: Db, limits: Map<string, number>, now: Date): Promise<void> {
  for (const [key, limit] of limits) {
    const open = await trx
      .selectFrom('failedTries')
      .selectAll()
      .where('key', '=', key)
      .where('expiresAt', '>', now.toISOString())
      .executeTakeFirst();
    const { count = 0, expiresAt = instantAfter(now, WINDOW_MS) } = open ?? {};
    if (count >= limit) {
      const minutes = Math.ceil((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS);
      throw new Problem('too_many_attempts', { minutes });
    }
    const next = { count: count + 1, expiresAt };
    await trx
      .insertInto('failedTries')
      .values({ key, ...next })
      .onConflict(conflict => conflict.column('key').doUpdateSet(next))
      .execute();
  }
}

/** Counts a try before it is made, so that parallel guesses count too, and takes back a right one. */
async function counted(
  { database, now }: Context,
  email: string,
  address: string,
  guess: () => Promise<boolean>,
): Promise<boolean> {
  const limits = allowances(email, address);
  await database.write(trx => countTry(trx, limits, now()));
  const isRight = await guess();
  if (isRight) {
    await database.write(trx =>
      trx
        .updateTable('failedTries')
        .set(row => ({ count: row('count', '-', 1) }))
        .where('key', 'in', [...limits.keys()])
        .where('count', '>', 0)
        .execute(),
    );
  }
  return isRight;
}

const lastInLine = new Map<string, Promise<unknown>>();

/** One address tries in turn, so that right passwords sent at once never fill its allowance. */
export const throttled: typeof counted = (context, email, address, guess) => {
  const next = (): Promise<boolean> => counted(context, email, address, guess);
  const turn = (lastInLine.get(address) ?? Promise.resolve()).then(next, next);
  lastInLine.set(address, turn);
  return turn.finally(() => lastInLine.get(address) === turn && lastInLine.delete(address));
};

export async function liftThrottle(trx: Db, email: string): Promise<void> {
  const key = accountKey(email);
  await trx
    .deleteFrom('failedTries')
    .where(row => row(row.fn('substr', ['key', row.lit(1), row.lit(key.length)]), '=', key))
    .execute();
}
