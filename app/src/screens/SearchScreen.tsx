import { ListFrame, SearchBand, Text, type StateViewProps } from '@components';
import { HitRow } from '@components/documents/HitRow';
import { searchWords } from '@ecm/core/common';
import { useDebounced } from '@hooks/useDebounced';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { FilePicture } from '@screens/parts/files/FilePicture';
import { useSearchHitsInfiniteQuery } from '@store/api/documents.api';
import { itemsOf } from '@utils/itemsOf';
import { useState } from 'react';

export function SearchScreen({ navigation }: ScreenProps<'Search'>) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed).trim();
  const words = searchWords(search);
  const isBlank = words.length === 0;
  const result = useSearchHitsInfiniteQuery(search, {
    skip: isBlank,
    refetchOnMountOrArgChange: true,
  });
  // The last hits stay while the next are on their way, but never stand in for a failed search.
  const data = isBlank ? undefined : result.isError ? result.currentData : result.data;
  const total = data?.pages[0]?.total;
  const empty: StateViewProps = isBlank
    ? { icon: 'text-search', title: t('search.intro'), hint: t('search.introHint') }
    : { icon: 'magnify', title: t('common.noMatches'), hint: t('search.noneHint') };

  return (
    <ListFrame
      title={t('common.search')}
      band={<SearchBand autoFocus label={t('search.box')} value={typed} onChange={setTyped} />}
      query={isBlank ? undefined : { ...result, data }}
      items={itemsOf(data?.pages)}
      keyOf={hit => hit.id}
      renderItem={hit => (
        <HitRow
          hit={hit}
          words={words}
          picture={<FilePicture file={hit} />}
          onPress={() => navigation.navigate('FileDetail', { fileId: hit.id })}
        />
      )}
      header={
        total ? (
          <Text variant="meta" aria-live="polite">
            {t('files.fileCount', { count: total })}
          </Text>
        ) : undefined
      }
      empty={empty}
      onEndReached={() => result.hasNextPage && !result.isFetching && result.fetchNextPage()}
    />
  );
}
