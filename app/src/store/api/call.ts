import { isPlainObject } from '@reduxjs/toolkit';
import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import { apiError, isWithdrawn, toApiError, type ApiError } from '@services/api-error';
import { cacheService } from '@services/cache.service';
import { whenOverdue } from '@services/connection';
import { selectOffline, selectScope, type SessionRoot } from '@store/session.selectors';

type Answer<Result> = QueryReturnValue<Result, ApiError, never>;
type ArgOf<Args extends unknown[]> = Args extends [] ? void : Args[0];

async function settle<Result>(run: () => Promise<Result>): Promise<Answer<Result>> {
  try {
    return { data: await run() };
  } catch (thrown) {
    return { error: toApiError(thrown) };
  }
}

async function throughCache<Result>(
  run: () => Promise<Result>,
  key: string,
  getState: () => SessionRoot,
): Promise<Answer<Result>> {
  const scope = selectScope(getState());
  if (!scope) {
    return settle(run);
  }
  const cancelled = { error: apiError('cancelled') };
  const hasLeft = (): boolean => scope !== selectScope(getState());
  // A copy that is read just as the server comes back would miss the reload that follows.
  const offlineCopy = async (): Promise<Answer<Result> | undefined> => {
    const copy = selectOffline(getState())
      ? await cacheService.read<Result>(scope, key)
      : undefined;
    return selectOffline(getState()) ? copy : undefined;
  };
  const load = async (): Promise<Answer<Result>> => {
    const answer = await settle(run);
    if (hasLeft()) {
      return cancelled;
    }
    if (!answer.error) {
      void cacheService.write(scope, key, answer.data);
    } else if (isWithdrawn(answer.error)) {
      void cacheService.drop(scope, key);
    } else if (answer.error.code === 'offline') {
      return (await cacheService.read<Result>(scope, key)) ?? answer;
    }
    return answer;
  };

  const copy = await offlineCopy();
  if (hasLeft()) {
    return cancelled;
  }
  if (copy) {
    return copy;
  }
  const loaded = load();
  const early = whenOverdue()?.then(async () => (await offlineCopy()) ?? loaded);
  return Promise.race([loaded, early ?? loaded]);
}

/** Makes a service call an endpoint's `queryFn`. A query's reply is kept for reading offline. */
export const call =
  <Result, Args extends [arg?: unknown]>(
    serviceCall: (...args: Args) => Promise<Result>,
    { keepOffline = true } = {},
  ) =>
  (arg: ArgOf<Args>, { type, endpoint, getState }: BaseQueryApi): Promise<Answer<Result>> => {
    const run = (): Promise<Result> => serviceCall(...([arg] as unknown[] as Args));
    return type === 'query' && keepOffline
      ? throughCache(run, keyOf(endpoint, arg), getState as () => SessionRoot)
      : settle(run);
  };

/** The same for two arguments that differ only in the order of their keys. */
const keyOf = (endpoint: string, arg: unknown): string =>
  endpoint +
  JSON.stringify(arg ?? null, (_, value) =>
    isPlainObject(value)
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
