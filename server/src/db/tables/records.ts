import type { Flag } from '../database';
import type { NumberedIndex } from '../search/numbered-index';

export interface RecordSetRow {
  id: string;
  /** Leads the numbers of the set's entries and the ids of its fields. */
  number: number;
  name: string;
  category: string;
  /** JSON: `Design`. */
  design: string;
  itemCount: number;
  lastItemNo: number;
  /** While set, the search text of the entries after this number may hold a removed field. */
  searchStaleAfter: number | null;
  version: number;
  createdAt: string;
}

export interface ItemRow {
  /** Counts up within a range of the set's own, so a set is one stretch of every index. */
  no: number;
  id: string;
  recordSetId: string;
  /** JSON: `StoredValues`, with those of removed fields and without file links. */
  data: string;
  searchText: string;
  version: number;
  createdBy: string;
  createdAt: string;
  updatedBy: string;
  updatedAt: string;
}

export const ITEM_SEARCH: NumberedIndex = { table: 'items', key: 'no', column: 'searchText' };

/** The sort key of one value. An empty field has no row, so adding a field touches no entry. */
export interface ItemKeyRow {
  fieldId: number;
  key: string;
  itemNo: number;
  /** A bit for each of the entry's options, so that a filter tests the sort index alone. */
  options: number;
}

/** An option of a select field that entries hold, by its sort key. */
export interface OptionCountRow {
  fieldId: number;
  key: string;
  /** Counts up from 0 within a set, as its options come into use. */
  number: number;
  count: number;
}

export interface ItemFileRow {
  itemNo: number;
  /** The file link field that holds the file. Empty for an attachment. */
  fieldKey: string;
  fileId: string;
  /** Set once the field is removed. */
  hidden: Flag;
  position: number;
}

export interface RecordsTables {
  recordSets: RecordSetRow;
  items: ItemRow;
  itemKeys: ItemKeyRow;
  optionCounts: OptionCountRow;
  itemFiles: ItemFileRow;
}
