import { INBOX_ID, pathTo } from '@ecm/core/files';
import type { ScreenProps } from '@navigation/types';
import { useEffect, useEffectEvent } from 'react';
import { useFileView } from './useFileView';
import { useFolderTree } from './useFolderTree';

/** Stands for the top level in the screen's address. */
const TOP = 'all';

/** The folder that the address names, else the one that was open last, else the Inbox. */
export function useOpenFolder({ route, navigation }: ScreenProps<'Files'>) {
  const { tree, query } = useFolderTree({ isFresh: true });
  const { isRestored, lastFolderId, openIds, change } = useFileView();
  const isLoaded = query.data !== undefined;
  const isGone = isLoaded && lastFolderId !== null && !tree.byId.has(lastFolderId);
  const named = route.params?.folderId ?? (isGone ? INBOX_ID : lastFolderId);
  const folderId = named === TOP ? null : named;

  const withPathOpen = (id: string | null, isItselfOpen: boolean): string[] => {
    const path = pathTo(tree, id).slice(0, isItselfOpen ? undefined : -1);
    const ids = new Set([...openIds, ...path.map(folder => folder.id)]);
    return [...ids].filter(each => tree.byId.has(each));
  };

  // A folder that a link leads to is shown in the tree as well.
  const remember = useEffectEvent(() => {
    if (folderId !== lastFolderId) {
      change({ lastFolderId: folderId, openIds: withPathOpen(folderId, false) });
    }
  });
  const addressed = route.params?.folderId;
  useEffect(() => {
    if (isRestored && isLoaded) {
      remember();
    }
  }, [isRestored, isLoaded, addressed]);

  return {
    /** `undefined` until the user's last view has been read. */
    folderId: isRestored ? folderId : undefined,
    open(id: string | null): void {
      change({ lastFolderId: id, openIds: withPathOpen(id, true) });
      navigation.setParams({ folderId: id ?? TOP });
    },
  };
}
