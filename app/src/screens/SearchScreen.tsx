import { useState } from 'react';
import { MAX_SEARCH_LENGTH, searchWords } from '@ecm/core/common';
import { ListFrame, SearchBand } from '@components';
import { MarkedText } from '@components/documents/MarkedText';
import { FileRow } from '@components/files/FileRow';
import { useDebounced } from '@hooks/useDebounced';
import { useFolderTree } from '@hooks/useFolderTree';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { FilePicture } from '@screens/parts/files/FilePicture';
import { useFileSearchInfiniteQuery } from '@store/api/documents.api';

/** Until something is typed, it lists the newest files. */
export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim().slice(0, MAX_SEARCH_LENGTH);
  const { pathText } = useFolderTree();
  const query = useFileSearchInfiniteQuery(search, { refetchOnMountOrArgChange: true });
  const pages = (query.isError ? query.currentData : query.data)?.pages;
  const count = pages?.[0]?.total;

  return (
    <ListFrame
      title={t('find.title')}
      subtitle={count === undefined ? undefined : t('find.count', { count })}
      band={<SearchBand label={t('find.label')} value={typed} onChange={setTyped} />}
      query={query.isError ? { ...query, data: query.currentData } : query}
      items={pages?.flatMap(page => page.items)}
      keyOf={hit => hit.id}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      empty={{ icon: 'magnify', title: t('common.noMatches'), hint: t('find.hint') }}
      renderItem={hit => (
        <FileRow
          file={hit}
          leading={<FilePicture file={hit} />}
          meta={pathText(hit.folderId)}
          onPress={() => navigation.navigate('FileDetail', { fileId: hit.id })}
        >
          {hit.passage !== null && <MarkedText text={hit.passage} words={searchWords(search)} />}
        </FileRow>
      )}
    />
  );
}
