import {
  AddButton,
  FilterSelect,
  Frame,
  PageFrame,
  Pager,
  QueryView,
  SearchBand,
  StaleNote,
  StateView,
  useRefresh,
  type QueryState,
} from '@components';
import { ResultTable } from '@components/records/ResultTable';
import { useValueText } from '@components/records/valueText';
import { PAGE_SIZE } from '@ecm/core/common';
import type { RecordSet } from '@ecm/core/records';
import { useMayWriteSet } from '@hooks/useMayWriteSet';
import { useOffline } from '@hooks/useOffline';
import { useRecordSet } from '@hooks/useRecordSet';
import { useResultList } from '@hooks/useResultList';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { space } from '@theme';
import { joinQueries } from '@utils/joinQueries';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

function Results({ set, setQuery }: { set: RecordSet; setQuery: QueryState }) {
  const t = useT();
  const navigation = useNavigation();
  const textOf = useValueText();
  const offline = useOffline();
  const mayWrite = useMayWriteSet()(set.id);
  const list = useResultList(set);
  const query = joinQueries(list.query, setQuery);
  const refreshControl = useRefresh(query);
  const { items = [], total } = list.query.data ?? {};
  const open = useCallback(
    (itemId: string) => navigation.navigate('RecordDetail', { itemId }),
    [navigation],
  );

  const empty = list.isNarrowed ? (
    <StateView
      icon="magnify"
      title={t('common.noMatches')}
      action={{ label: t('results.showAll'), onPress: list.clear }}
    />
  ) : (
    <StateView
      icon="table"
      title={t('results.empty')}
      hint={t(mayWrite ? 'results.emptyForWriter' : 'results.emptyForReader')}
    />
  );
  const isPaged = total === undefined ? list.page > 1 : total > PAGE_SIZE;
  return (
    <Frame
      title={set.name}
      subtitle={total === undefined ? set.category : t('results.count', { count: total })}
      footer={
        isPaged && (
          <Pager page={list.page} total={total ?? list.page * PAGE_SIZE} onChange={list.setPage} />
        )
      }
    >
      <SearchBand full label={t('results.search')} {...list.search}>
        {list.selects.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filters}
          >
            {list.selects.map(field => (
              <FilterSelect
                key={field.key}
                label={field.label}
                options={[...field.options, ...field.retiredOptions].map(value => ({
                  value,
                  label: textOf(field, value),
                }))}
                value={list.filter[field.key] ?? ''}
                onChange={option => list.setFilter(field.key, option)}
              />
            ))}
          </ScrollView>
        )}
      </SearchBand>
      <QueryView query={query}>
        <StaleNote query={query} />
        {items.length === 0 ? (
          empty
        ) : (
          <ResultTable
            label={set.name}
            fields={list.columns}
            items={items}
            sort={list.sort}
            view={list.view}
            onSort={list.toggleSort}
            onOpen={open}
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
      {mayWrite && (
        <AddButton
          label={t('entry.add')}
          disabled={offline}
          onPress={() => navigation.navigate('RecordAdd', { recordSetId: set.id })}
        />
      )}
    </Frame>
  );
}

export function ResultListScreen({ route }: ScreenProps<'ResultList'>) {
  const t = useT();
  const query = useRecordSet(route.params.recordSetId);
  return query.data ? (
    <Results key={query.data.id} set={query.data} setQuery={query} />
  ) : (
    <PageFrame title={t('menu.recordSets')} query={query} />
  );
}

const styles = StyleSheet.create({ filters: { gap: space.sm } });
