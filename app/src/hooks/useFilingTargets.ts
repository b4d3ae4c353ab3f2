import { INBOX_ID, pathTo, type Folder } from '@ecm/core/files';
import { useMemo } from 'react';
import { useFileView } from './useFileView';
import { useFolderTree } from './useFolderTree';

const OFFERED = 4;

export const isFilingTarget = (folder: Folder | null): boolean =>
  folder !== null && folder.canWrite && folder.id !== INBOX_ID;

/** The folders to offer for filing: those used last, and then the fullest. */
export function useFilingTargets() {
  const { tree, query } = useFolderTree();
  const { recentFolderIds, change } = useFileView();
  const offeredIds = useMemo(() => {
    const fullestFirst = [...tree.byId.values()]
      .filter(isFilingTarget)
      .sort((a, b) => b.fileCount - a.fileCount)
      .map(folder => folder.id);
    const recent = recentFolderIds.filter(id => fullestFirst.includes(id));
    return [...new Set([...recent, ...fullestFirst])].slice(0, OFFERED);
  }, [tree, recentFolderIds]);

  return {
    query,
    offeredIds,
    /** With its parent, since many folders are named alike, such as by year. */
    labelOf: (id: string): string =>
      pathTo(tree, id)
        .slice(-2)
        .map(folder => folder.name)
        .join(' / '),
    remember: (id: string): void =>
      change({ recentFolderIds: [...new Set([id, ...recentFolderIds])].slice(0, OFFERED) }),
  };
}
