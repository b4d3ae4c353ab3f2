import { useItemQuery } from '@store/api/records.api';
import { joinQueries } from '@utils/joinQueries';
import { useRecordSet } from './useRecordSet';

/** An entry with its record set. */
export function useEntry(itemId: string) {
  const item = useItemQuery(itemId, { refetchOnMountOrArgChange: true });
  const set = useRecordSet(item.currentData?.recordSetId);
  return joinQueries({ ...item, data: item.currentData }, set);
}
