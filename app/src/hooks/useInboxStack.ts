import { INBOX_ID } from '@ecm/core/files';
import { useFileListInfiniteQuery } from '@store/api/files.api';
import { itemsOf } from '@utils/itemsOf';
import { useEffect, useState } from 'react';

/** The Inbox as a stack of paper, oldest first, with the document that lies on top. */
export function useInboxStack() {
  const query = useFileListInfiniteQuery(
    { folderId: INBOX_ID, sort: 'uploadedAt' },
    { refetchOnMountOrArgChange: true },
  );
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [place, setPlace] = useState<{ id?: string; index: number }>({ index: 0 });
  // A document that has left is hidden at once, until the list itself has been read again.
  const [left, setLeft] = useState<{ ids: string[]; from?: unknown }>({ ids: [] });
  const leftIds = left.from === data ? left.ids : [];
  const files = itemsOf(data?.pages).filter(({ id }) => !leftIds.includes(id));

  const found = files.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : place.index < files.length ? place.index : 0;
  const file = files[index];
  if (file && (file.id !== place.id || index !== place.index)) {
    setPlace({ id: file.id, index });
  }

  const needsMore = hasNextPage && !isFetching && !isError && index + 3 >= files.length;
  useEffect(() => {
    if (needsMore) {
      void fetchNextPage();
    }
  }, [needsMore, fetchNextPage]);

  return {
    query,
    file,
    position: index + 1,
    total: (data?.pages[0]?.total ?? 0) - leftIds.length,
    /** After the last document comes the first again. */
    skip: () => setPlace({ index: index + 1 }),
    leave: (id: string) => setLeft({ ids: [...leftIds, id], from: data }),
  };
}

export type InboxStack = ReturnType<typeof useInboxStack>;
