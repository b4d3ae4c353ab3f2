import { fold } from '@ecm/core/common';
import type { RecordSet } from '@ecm/core/records';
import { useRecordSetsQuery } from '@store/api/records.api';
import { useMemo } from 'react';

export interface RecordSetGroup {
  /** Empty for the sets that have none. */
  category: string;
  sets: RecordSet[];
}

/** The record sets that the user may open, by category. Spellings of one category share a group. */
export function useRecordSetMenu() {
  const query = useRecordSetsQuery();
  const groups = useMemo(() => {
    const byCategory = new Map<string, RecordSetGroup>();
    for (const set of query.data ?? []) {
      const group = byCategory.get(fold(set.category)) ?? { category: set.category, sets: [] };
      group.sets.push(set);
      byCategory.set(fold(set.category), group);
    }
    return [...byCategory.values()];
  }, [query.data]);
  return { groups, query };
}
