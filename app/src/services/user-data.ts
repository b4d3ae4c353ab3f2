import { cacheService } from './cache.service';

/** An area that keeps files of a user on the device. `scope` need not be the active one. */
export interface UserDataKeeper {
  wipe(scope: string): Promise<unknown> | void;
  /** Files that exist only here, about which the user is asked before a wipe. */
  countUnsent?(scope: string): Promise<number> | number;
}

const keepers: UserDataKeeper[] = [cacheService];

export function registerUserData(keeper: UserDataKeeper): void {
  keepers.push(keeper);
}

export const scopeOf = (profileId: string, userId: string): string =>
  `${profileId}_${userId.replace(/[^\w-]/g, '')}`;

export async function countUnsent(scopes: string[]): Promise<number> {
  const counts = await Promise.all(
    scopes.flatMap(scope => keepers.map(async keeper => keeper.countUnsent?.(scope) ?? 0)),
  );
  return counts.reduce((sum, count) => sum + count, 0);
}

/** One keeper's failure does not stop the others. */
export async function wipeUserData(scopes: string[]): Promise<void> {
  await Promise.allSettled(
    scopes.flatMap(scope => keepers.map(async keeper => keeper.wipe(scope))),
  );
}

export const scopesOf = ({ id, userIds }: { id: string; userIds: string[] }): string[] =>
  userIds.map(userId => scopeOf(id, userId));
