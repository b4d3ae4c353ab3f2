import { isPlainObject } from '@reduxjs/toolkit';
import type { BaseQueryApi, QueryReturnValue } from '@reduxjs/toolkit/query';
import { apiError, isWithdrawn, toApiError, type ApiError } from '@services/api-error';
import { cacheService } from '@services/cache.service';
import { selectOffline, selectScope, type SessionRoot } from '@store/session.selectors';

type Answer<Result> = QueryReturnValue<Result, ApiError, never>;
type ArgOf<Args extends unknown[]> = Args extends [] ? void : Args[0];

const settle = <Result>(run: () => Promise<Result>): Promise<Answer<Result>> =>
  Promise.resolve()
    .then(run)
    .then(
      data => ({ data }),
      thrown => ({ error: toApiError(thrown) }),
    );

async function throughCache<Result>(
  run: () => Promise<Result>,
  key: string,
  getState: () => SessionRoot,
): Promise<Answer<Result>> {
  const scope = selectScope(getState());
  if (!scope) {
    return settle(run);
  }
  const cached = selectOffline(getState()) && (await cacheService.read<Result>(scope, key));
  if (cached && selectOffline(getState())) {
    return cached;
  }
  if (scope !== selectScope(getState())) {
    return { error: apiError('cancelled') };
  }
  const answer = await settle(run);
  if (scope !== selectScope(getState())) {
    return { error: apiError('cancelled') };
  }
  if (!answer.error) {
    cacheService.write(scope, key, answer.data);
  } else if (isWithdrawn(answer.error)) {
    cacheService.drop(scope, key);
  } else if (answer.error.code === 'offline') {
    return (await cacheService.read<Result>(scope, key)) ?? answer;
  }
  return answer;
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
