import { useToast } from '@components';
import { MAX_SELECTION, type FolderEntry } from '@ecm/core/files';
import { errorText } from '@i18n';
import { useState } from 'react';

/** Entries that stay selected through searching and sorting. `isActive` shows the check boxes. */
export function useEntrySelection() {
  const toast = useToast();
  const [selected, setSelected] = useState<ReadonlyMap<string, FolderEntry>>();
  const set = (entries: readonly FolderEntry[]): void =>
    setSelected(new Map(entries.map(entry => [entry.id, entry])));
  const entries = [...(selected?.values() ?? [])];

  return {
    entries,
    isActive: selected !== undefined,
    has: (id: string): boolean => selected?.has(id) ?? false,
    set,
    end: (): void => setSelected(undefined),
    toggle(entry: FolderEntry): void {
      if (selected?.has(entry.id)) {
        set(entries.filter(other => other.id !== entry.id));
      } else if (entries.length < MAX_SELECTION) {
        set([...entries, entry]);
      } else {
        toast.show(errorText({ code: 'selection_too_large', params: { max: MAX_SELECTION } }));
      }
    },
  };
}

export type EntrySelection = ReturnType<typeof useEntrySelection>;
