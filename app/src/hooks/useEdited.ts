import type { QueryState } from '@components';
import { useState } from 'react';

/**
 * Picks the item that a form edits from a list, and holds on to it when the list loses it.
 * Until then, `waiting` is the query to show in the form's place. Without an id, the form is new.
 */
export function useEdited<Item extends { id: string }>(
  id: string | undefined,
  query: QueryState,
  items: Item[] | undefined,
): { item?: Item; waiting?: QueryState } {
  const [held, setHeld] = useState<Item>();
  const item = items?.find(each => each.id === id);
  if (item && !held) {
    setHeld(item);
  }
  if (id === undefined || item || held) {
    return { item: item ?? held };
  }
  return {
    waiting: { ...query, data: undefined, error: items ? { code: 'not_found' } : query.error },
  };
}
