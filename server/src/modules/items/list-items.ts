import { PAGE_SIZE, pageOf, pageOffset, searchWords, type Page } from '@ecm/core/common';
import { Problem } from '@ecm/core/problems';
import {
  readDate,
  sortKeyOf,
  type ItemQuery,
  type NumberedField,
  type RecordItem,
} from '@ecm/core/records';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/route';
import { fieldIdOf, type StoredSet } from '../record-sets/record-sets.repository';
import { requireSet } from '../record-sets/set-access';
import { countMatches, selectionOf, type Selection } from './item-selection';
import {
  blankPage,
  countFilled,
  gatheredPage,
  indexedPage,
  newestPage,
  type Order,
} from './item-pages';
import { readOption, type Option } from './item-keys';
import type { StoredItem } from './items.repository';
import { toRecordItems } from './present-items';
import { withoutStaleMatches } from './stale-matches';

/** Up to this many entries, reading each one's text is quicker than asking the search index. */
const FEW = 500;

/** A step along an index that tests bits alone is about this much quicker than a look-up. */
const STEPS_PER_LOOK_UP = 12;

function requireField(set: StoredSet, key: string, parameter: string): NumberedField {
  const field = set.fields.find(other => other.key === key);
  if (!field) {
    throw Problem.at(parameter, 'unknown_key');
  }
  return field;
}

function filtersOf(set: StoredSet, filter: ItemQuery['filter'] = {}): Option[] {
  return Object.entries(filter).flatMap(([key, option]) => {
    const field = requireField(set, key, `filter.${key}`);
    if (field.type !== 'select') {
      throw Problem.at(`filter.${key}`, 'not_filterable');
    }
    return option ? { fieldId: fieldIdOf(set, field), key: sortKeyOf('select', option) } : [];
  });
}

function orderOf(set: StoredSet, sort: string): Order {
  const field = requireField(set, sort.replace(/^-/, ''), 'sort');
  return {
    fieldId: fieldIdOf(set, field),
    linkKey: field.type === 'fileLink' ? field.key : null,
    direction: sort.startsWith('-') ? 'desc' : 'asc',
  };
}

/** Starts from the rarest condition. The total comes with it where that took no extra query. */
async function select(
  { db, context }: Caller,
  set: StoredSet,
  filters: Option[],
  words: string[],
): Promise<{ selection: Selection; total?: number }> {
  const { dialect } = context.database;
  const rarestFirst = await Promise.all(filters.map(filter => readOption(db, filter)));
  rarestFirst.sort((a, b) => a.count - b.count);
  const fewest = rarestFirst[0]?.count ?? set.itemCount;
  const selection = selectionOf(dialect, set, rarestFirst, words, fewest > FEW);
  return {
    selection: await withoutStaleMatches(db, set, selection, words),
    total: filters.length <= 1 && words.length === 0 ? fewest : undefined,
  };
}

/** Empty fields come last in both directions. */
async function sortedPage(
  db: Db,
  set: StoredSet,
  selection: Selection,
  order: Order,
  { offset, total }: { offset: number; total: number },
): Promise<StoredItem[]> {
  const end = Math.min(offset + PAGE_SIZE, total);
  // Walking the sort index passes about this many entries. Sorting the matches takes `total`.
  const passed = (end * set.itemCount) / total;
  const { byBits, words } = selection.shape;
  const walk = byBits && words === 0 ? passed / STEPS_PER_LOOK_UP : passed;
  if (order.linkKey !== null || walk > total) {
    return gatheredPage(db, selection, order, offset);
  }
  const rows = await indexedPage(db, selection, order, offset);
  if (offset + rows.length >= end) {
    return rows;
  }
  const skipped =
    rows.length > 0 || offset === 0 ? 0 : offset - (await countFilled(db, selection, order));
  return [...rows, ...(await blankPage(db, selection, order, skipped))].slice(0, PAGE_SIZE);
}

async function findPage(
  caller: Caller,
  recordSetId: string,
  { page, search = '', sort, filter }: ItemQuery,
): Promise<Page<RecordItem>> {
  const { db, actor } = caller;
  const set = await requireSet(db, actor, recordSetId, 'read');
  const order = sort ? orderOf(set, sort) : undefined;
  const words = searchWords(search);

  const { selection, total: known } = await select(caller, set, filtersOf(set, filter), words);
  const offset = pageOffset(page);

  let rows: StoredItem[] = [];
  let total = known;
  if (order) {
    total ??= await countMatches(db, selection);
    rows = offset < total ? await sortedPage(db, set, selection, order, { offset, total }) : [];
  } else {
    rows = await newestPage(db, selection, offset);
    const isLastPage = rows.length < PAGE_SIZE && (rows.length > 0 || offset === 0);
    total ??= isLastPage ? offset + rows.length : await countMatches(db, selection);
  }
  return pageOf(await toRecordItems(db, actor, set, rows), total, page);
}

/** A search that finds nothing as text and reads as a date, such as "5 Jan 2027", looks for that date. */
export async function listItems(
  caller: Caller,
  recordSetId: string,
  query: ItemQuery,
): Promise<Page<RecordItem>> {
  const page = await findPage(caller, recordSetId, query);
  const { search = '' } = query;
  const date =
    page.total === 0 && /\D/.test(search) && readDate(search, caller.actor.language).value;
  return date ? findPage(caller, recordSetId, { ...query, search: date }) : page;
}
