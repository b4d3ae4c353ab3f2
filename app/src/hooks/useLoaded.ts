import { useFocusEffect } from '@react-navigation/native';
import { isWithdrawn, toApiError, type ApiError } from '@services/api-error';
import { checkConnection } from '@store/reconnect';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

interface QueryResult<T> {
  data?: T;
  currentData?: T;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): PromiseLike<unknown>;
}

export interface Loaded<T> {
  data: T | undefined;
  /** There is nothing to show yet. */
  loading: boolean;
  /** The user asked for a refresh, and it is under way. */
  refreshing: boolean;
  /** Why there is nothing to show. */
  error: ApiError | undefined;
  /** Why what is shown could not be brought up to date. */
  refreshError: ApiError | undefined;
  /** For pull to refresh and Retry. */
  refresh(): void;
}

/**
 * A query as a screen needs it, loaded again whenever the screen or the app comes to the front.
 * With `keepPrevious`, the last argument's data stays while the next loads, as in a search.
 */
export function useLoaded<T>(query: QueryResult<T>, { keepPrevious = false } = {}): Loaded<T> {
  const [refreshing, setRefreshing] = useState(false);
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  });

  const reload = useCallback(async () => {
    const { isUninitialized, isFetching, refetch } = latest.current;
    if (!isUninitialized && !isFetching) {
      await refetch();
    }
  }, []);

  useFocusEffect(
    useCallback(() => {
      reload();
      const watch = AppState.addEventListener('change', state => state === 'active' && reload());
      return () => watch.remove();
    }, [reload]),
  );

  const refresh = useCallback(() => {
    setRefreshing(true);
    Promise.all([checkConnection(), reload()]).finally(() => setRefreshing(false));
  }, [reload]);

  const failure = query.error ? toApiError(query.error) : undefined;
  const mayKeep = keepPrevious && query.isFetching && !(failure && isWithdrawn(failure));
  const data = query.currentData ?? (mayKeep ? query.data : undefined);
  const error = query.isFetching ? undefined : failure;
  const isEmpty = data === undefined;
  return {
    data,
    loading: isEmpty && query.isFetching,
    refreshing: refreshing && !isEmpty,
    error: isEmpty ? error : undefined,
    refreshError: isEmpty ? undefined : error,
    refresh,
  };
}
