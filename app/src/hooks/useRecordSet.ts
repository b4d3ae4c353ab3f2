import { skipToken } from '@reduxjs/toolkit/query';
import { useRecordSetQuery, useRecordSetsQuery } from '@store/api/records.api';

/** A design seldom changes, so screens opened in quick succession share one reading of it. */
const FRESH_SECONDS = 30;

/**
 * A record set, taken from the menu's list, which is at hand offline too. One that the list lacks
 * is asked for, so that the server says whether it is closed or gone.
 */
export function useRecordSet(id: string | undefined) {
  const menu = useRecordSetsQuery(undefined, { refetchOnMountOrArgChange: FRESH_SECONDS });
  const listed = menu.data?.find(set => set.id === id);
  const single = useRecordSetQuery(id && !listed && !menu.isLoading ? id : skipToken);
  const { error, isFetching, refetch } = single.isUninitialized ? menu : single;
  return { data: listed ?? single.currentData, error, isFetching, refetch };
}
