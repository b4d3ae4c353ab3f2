import { API_VERSION } from '@ecm/core/common';
import { cacheStorage } from '@platform/key-value';

/** Raise it when a cached reply changes shape within one API version. */
const CACHE_VERSION = `${API_VERSION}.1`;

/** Sizes count characters of JSON. The limits hold for each user at each server. */
export const CACHE_LIMITS = { entries: 500, entrySize: 1_000_000, totalSize: 5_000_000 };

/** Keys and sizes, the oldest first. */
type Index = [key: string, size: number][];

const indexKey = (scope: string): string => `${scope}/${CACHE_VERSION}`;
const entryKey = (scope: string, key: string): string => `${indexKey(scope)}/${key}`;

let turn: Promise<unknown> = Promise.resolve();

/** One step at a time, so that a wipe ends after every write before it. A failed step is a miss. */
function inTurn<T>(step: () => Promise<T>): Promise<T | undefined> {
  const result = turn.then(step).catch(() => undefined);
  turn = result;
  return result;
}

async function wipe(scope: string): Promise<void> {
  const keys = await cacheStorage.getAllKeys();
  await cacheStorage.removeMany(keys.filter(key => key.startsWith(`${scope}/`)));
}

async function readIndex(scope: string): Promise<Index> {
  const saved = await cacheStorage.getItem(indexKey(scope));
  if (saved === null) {
    // Whatever is there was written by another version.
    await wipe(scope);
  }
  return JSON.parse(saved ?? '[]');
}

/** The newest entries that fit. */
function trim(index: Index): Index {
  let size = index.reduce((sum, entry) => sum + entry[1], 0);
  let start = 0;
  while (index.length - start > CACHE_LIMITS.entries || size > CACHE_LIMITS.totalSize) {
    size -= index[start++]?.[1] ?? 0;
  }
  return index.slice(start);
}

async function replace(scope: string, key: string, json?: string): Promise<void> {
  const before = await readIndex(scope);
  const others = before.filter(([other]) => other !== key);
  const fits = json !== undefined && json.length <= CACHE_LIMITS.entrySize;
  const index = fits ? trim([...others, [key, json.length]]) : others;
  const kept = new Set(index.map(([name]) => name));
  const dropped = before.filter(([name]) => !kept.has(name));
  if (dropped.length > 0) {
    await cacheStorage.removeMany(dropped.map(([name]) => entryKey(scope, name)));
  }
  await cacheStorage.setMany({
    [indexKey(scope)]: JSON.stringify(index),
    ...(fits && { [entryKey(scope, key)]: json }),
  });
}

/** Replies kept for reading offline. */
export const cacheService = {
  read: <T>(scope: string, key: string) =>
    inTurn(async () => {
      const saved = await cacheStorage.getItem(entryKey(scope, key));
      return saved === null ? undefined : { data: JSON.parse(saved) as T };
    }),
  write: (scope: string, key: string, data: unknown) =>
    inTurn(() => replace(scope, key, JSON.stringify(data))),
  drop: (scope: string, key: string) => inTurn(() => replace(scope, key)),
  wipe: (scope: string) => inTurn(() => wipe(scope)),
};
