import { setImmediate } from 'node:timers/promises';
import { searchTextOf, type StoredValues } from '@ecm/core/records';
import type { Db } from '../../db/database';
import type { StoredSet } from '../record-sets/record-sets.repository';
import { valuesOfMatches, without, type Selection } from './item-selection';

/** Entries that are looked at between two turns of other requests. */
const STRETCH = 2000;

/**
 * Until a set's search text is rewritten, it still holds the values of removed fields. This leaves
 * out the entries that only such a value has matched.
 */
export async function withoutStaleMatches(
  db: Db,
  set: StoredSet,
  selection: Selection,
  words: string[],
): Promise<Selection> {
  if (set.searchStaleAfter === null || words.length === 0) {
    return selection;
  }
  const excluded: number[] = [];
  for (let after = set.searchStaleAfter; after < set.lastItemNo; after += STRETCH) {
    const rows = await valuesOfMatches(db, selection, { after, before: after + STRETCH + 1 });
    for (const { no, data } of rows) {
      const text = searchTextOf(set.fields, JSON.parse(data) as StoredValues);
      if (!words.every(word => text.includes(word))) {
        excluded.push(no);
      }
    }
    if (rows.length > STRETCH / 10) {
      await setImmediate();
    }
  }
  return without(selection, excluded);
}
