import { PAGE_SIZE } from '@ecm/core/common';
import { listFields, type RecordSet } from '@ecm/core/records';
import { useItemsQuery } from '@store/api/records.api';
import { useMemo, useState } from 'react';
import { useDebounced } from './useDebounced';

/** A set's entries, with the search, filters, order and page that the user has chosen. */
export function useResultList({ id, fields }: RecordSet) {
  const [typed, setSearch] = useState('');
  const [chosenSort, setSort] = useState('');
  const [chosenOptions, setOptions] = useState<Record<string, string>>({});
  const [place, setPlace] = useState({ within: '', page: 1 });

  const columns = useMemo(() => listFields(fields), [fields]);
  const selects = fields.filter(field => field.type === 'select');
  // A field may have been removed since it was chosen.
  const sort = columns.some(({ key }) => [key, `-${key}`].includes(chosenSort)) ? chosenSort : '';
  const filter: Record<string, string> = Object.fromEntries(
    selects.flatMap(({ key }) => (chosenOptions[key] ? [[key, chosenOptions[key]]] : [])),
  );
  const search = useDebounced(typed).trim();

  const view = JSON.stringify([search, sort, filter]);
  if (place.within !== view) {
    setPlace({ within: view, page: 1 });
  }
  const { page } = place;
  const setPage = (next: number) => setPlace({ within: view, page: next });

  const result = useItemsQuery(
    {
      recordSetId: id,
      page,
      search: search || undefined,
      sort: sort || undefined,
      filter,
    },
    { refetchOnMountOrArgChange: true },
  );
  const { currentData, isFetching } = result;
  const lastPage = currentData && Math.max(Math.ceil(currentData.total / PAGE_SIZE), 1);
  if (lastPage && page > lastPage) {
    setPage(lastPage);
  }

  return {
    // The earlier rows stay while the next ones load, but never stand in for a failed query.
    query: { ...result, data: isFetching ? result.data : currentData },
    columns,
    selects,
    isNarrowed: search !== '' || Object.keys(filter).length > 0,
    view: `${view}${page}`,
    search: { value: typed, onChange: setSearch },
    sort,
    toggleSort: (key: string) => setSort(sort === key ? `-${key}` : sort === `-${key}` ? '' : key),
    filter,
    setFilter: (key: string, option: string) => setOptions({ ...filter, [key]: option }),
    clear() {
      setSearch('');
      setOptions({});
    },
    page,
    setPage,
  };
}
