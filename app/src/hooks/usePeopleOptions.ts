import type { Person } from '@ecm/core/accounts';
import { usePeopleQuery } from '@store/api/accounts.api';

export function usePeopleOptions(offered: (person: Person) => boolean) {
  const { data = [] } = usePeopleQuery();
  return data.filter(offered).map(({ id, displayName }) => ({ value: id, label: displayName }));
}
