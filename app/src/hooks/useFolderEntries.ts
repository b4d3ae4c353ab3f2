import { fold, searchWords } from '@ecm/core/common';
import {
  childrenOf,
  type FileSort,
  type Folder,
  type FolderEntry,
  type Tree,
} from '@ecm/core/files';
import { skipToken } from '@reduxjs/toolkit/query';
import { useFileListInfiniteQuery } from '@store/api/files.api';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useFolderTree } from './useFolderTree';

export interface Browsing {
  /** `null` is the top level, which holds no files. */
  folderId: string | null;
  sort: FileSort;
  search: string;
  /** Whether a search leaves the folder. At the top level it always does. */
  everywhere: boolean;
}

function matchingFolders(
  tree: Tree<Folder>,
  { folderId, sort, search, everywhere }: Browsing,
): Folder[] {
  const words = searchWords(search);
  const folders = [...(everywhere ? tree.byId.values() : childrenOf(tree, folderId))].filter(
    folder => words.every(word => fold(folder.name).includes(word)),
  );
  return sort === '-name' ? folders.reverse() : folders;
}

/** A folder's subfolders and then its files, as far as they have been loaded, or a search's hits. */
export function useFolderEntries({ folderId, sort, ...browsing }: Browsing) {
  const search = browsing.search.trim();
  const everywhere = search !== '' && (browsing.everywhere || folderId === null);
  const { tree, query: folderQuery } = useFolderTree();
  const listing = everywhere
    ? { sort, search }
    : folderId && { folderId, sort, search: search || undefined };
  const fileQuery = useFileListInfiniteQuery(listing || skipToken, {
    refetchOnMountOrArgChange: true,
  });
  const pages = fileQuery.currentData?.pages;

  const folders = useMemo(
    () => matchingFolders(tree, { folderId, sort, search, everywhere }),
    [tree, folderId, sort, search, everywhere],
  );
  const entries = useMemo((): FolderEntry[] => {
    // A file that others push onto the next page in the meantime arrives twice.
    const files = new Map(pages?.flatMap(page => page.items).map(file => [file.id, file]));
    return [...folders, ...files.values()];
  }, [folders, pages]);

  // A total that the tree does not show means that someone else has been at work.
  const total = pages?.at(-1)?.total;
  const renewTree = useEffectEvent(() => {
    if (
      folderId &&
      !search &&
      !folderQuery.isFetching &&
      total !== tree.byId.get(folderId)?.fileCount
    ) {
      void folderQuery.refetch();
    }
  });
  useEffect(() => {
    if (total !== undefined) {
      renewTree();
    }
  }, [total]);

  const refetch = () => Promise.all([folderQuery.refetch(), fileQuery.refetch()]);
  return {
    query: listing ? { ...fileQuery, data: pages, refetch } : folderQuery,
    entries,
    everywhere,
    folderCount: folders.length,
    fileCount: total ?? 0,
    isLoadingMore: fileQuery.isFetchingNextPage,
    moreFailure: fileQuery.isFetchNextPageError ? fileQuery.error : undefined,
    loadMore(): void {
      if (listing && fileQuery.hasNextPage && !fileQuery.isFetching) {
        void fileQuery.fetchNextPage();
      }
    },
    /** Loads pages until there are `limit` entries or no more, and returns those entries. */
    async loadUpTo(limit: number): Promise<FolderEntry[]> {
      let files = pages?.flatMap(page => page.items) ?? [];
      let hasMore = Boolean(listing) && fileQuery.hasNextPage;
      while (hasMore && folders.length + files.length < limit) {
        const next = (await fileQuery.fetchNextPage().unwrap()).pages;
        const before = files.length;
        files = next.flatMap(page => page.items);
        hasMore = files.length > before && files.length < (next.at(-1)?.total ?? 0);
      }
      return [...folders, ...files].slice(0, limit);
    },
  };
}

export type FolderEntries = ReturnType<typeof useFolderEntries>;
