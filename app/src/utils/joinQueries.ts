import type { QueryState } from '@components';

type Loading<Data> = QueryState & { data?: Data };

/** Two queries as one, for a screen that needs both. The second may wait for the first. */
export const joinQueries = <First, Second>(
  first: Loading<First>,
  second: Loading<Second>,
): Loading<readonly [First, Second]> => ({
  data:
    first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
  error: first.error ?? second.error,
  isFetching: first.isFetching || second.isFetching,
  refetch: () =>
    Promise.all([first, second].map(query => query.isUninitialized || query.refetch())),
});
