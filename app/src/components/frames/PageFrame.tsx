import { centredColumn, space } from '@theme';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  isShowable,
  QueryView,
  StaleNote,
  useRefresh,
  type QueryState,
} from '@components/common/QueryView';
import { Frame, type FrameProps } from './Frame';

export interface PageFrameProps extends FrameProps {
  query?: QueryState;
  banner?: ReactNode;
}

/** A browser scrolls a region by keyboard only if it can take the focus. */
export const keyboardScrolling = Platform.select({ web: { tabIndex: 0 as const } });

export function PageFrame({ query, banner, footer, children, ...frame }: PageFrameProps) {
  const refreshControl = useRefresh(query);
  const { bottom } = useSafeAreaInsets();
  return (
    <Frame {...frame} footer={!query || isShowable(query) ? footer : undefined}>
      <ScrollView
        {...keyboardScrolling}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.column, { paddingBottom: space.lg + (footer ? 0 : bottom) }]}
      >
        <QueryView query={query}>
          <StaleNote query={query} />
          {banner}
          {children}
        </QueryView>
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: { ...centredColumn, flexGrow: 1, gap: space.gap, padding: space.gutter },
});
