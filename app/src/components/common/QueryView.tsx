import { errorText, useT } from '@i18n';
import { useFocusEffect } from '@react-navigation/native';
import { useColors } from '@theme';
import { useCallback, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { FrameContext } from '@components/frames/FrameContext';
import { Note } from './Note';
import { FailureView, LoadingView } from './States';

/** The part of an RTK Query result that the frames read. */
export interface QueryState {
  data?: unknown;
  error?: unknown;
  isFetching?: boolean;
  isUninitialized?: boolean;
  refetch: () => unknown;
}

const WITHDRAWN = ['forbidden', 'not_found'];

/** Data that the server has since withdrawn is hidden, even though it is still in the cache. */
export const isShowable = ({ data, error }: QueryState): boolean =>
  data !== undefined && !WITHDRAWN.includes((error as { code?: string } | undefined)?.code ?? '');

export interface QueryViewProps {
  query?: QueryState;
  children?: ReactNode;
}

export function QueryView({ query, children }: QueryViewProps) {
  if (!query || isShowable(query)) {
    return children;
  }
  return query.error && !query.isFetching ? (
    <FailureView error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <LoadingView />
  );
}

/** Says that the data on show could not be renewed, unless the offline banner already does. */
export function StaleNote({ query }: QueryViewProps) {
  const t = useT();
  const { offline } = useContext(FrameContext);
  if (!query?.error || query.isFetching || offline || !isShowable(query)) {
    return null;
  }
  return (
    <Note
      text={errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Refetches whenever the screen comes back into view, and returns its pull-to-refresh control. */
export function useRefresh(query?: QueryState) {
  const colors = useColors();
  const [pulled, setPulled] = useState(false);
  const latest = useRef(query);
  const wasFocused = useRef(false);
  useEffect(() => {
    latest.current = query;
  });

  const refetch = useCallback(async () => {
    if (!latest.current?.isUninitialized) {
      await latest.current?.refetch();
    }
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) {
        void refetch();
      }
      wasFocused.current = true;
    }, [refetch]),
  );

  const pull = () => {
    setPulled(true);
    void refetch().finally(() => setPulled(false));
  };
  return query && <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.accent} />;
}
