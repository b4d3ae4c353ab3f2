import { centredColumn, space } from '@theme';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  ADD_BUTTON_CLEARANCE,
  AddButton,
  type AddButtonProps,
} from '@components/buttons/IconButton';
import {
  isShowable,
  QueryView,
  StaleNote,
  useRefresh,
  type QueryState,
} from '@components/common/QueryView';
import { StateView, type StateViewProps } from '@components/common/States';
import { Frame, type BarProps } from './Frame';
import { keyboardScrolling } from './PageFrame';

export interface ItemListProps<Item> {
  query?: QueryState;
  items: readonly Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement | null;
  empty: StateViewProps;
  /** Scrolls with the rows, before them. */
  header?: ReactNode;
  /** Scrolls with the rows, after them. */
  footer?: ReactNode;
  add?: AddButtonProps;
  onEndReached?: () => void;
}

export function ItemList<Item>({
  query,
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  add,
  onEndReached,
}: ItemListProps<Item>) {
  const refreshControl = useRefresh(query);
  const paddingBottom = useSafeAreaInsets().bottom + (add ? ADD_BUTTON_CLEARANCE : space.lg);
  const shown = !query || isShowable(query);
  return (
    <View style={styles.body}>
      <FlatList
        {...keyboardScrolling}
        data={shown ? items : undefined}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <View style={[styles.header, header || query?.error ? styles.row : undefined]}>
            <StaleNote query={query} />
            {header}
          </View>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            <StateView {...empty} />
          </QueryView>
        }
        ListFooterComponent={shown ? <View style={styles.header}>{footer}</View> : undefined}
        onEndReached={onEndReached}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.column, { paddingBottom }]}
      />
      {add && <AddButton {...add} />}
    </View>
  );
}

export interface ListFrameProps<Item> extends BarProps, ItemListProps<Item> {
  /** Stays in place under the bar. */
  band?: ReactNode;
}

export function ListFrame<Item>({ title, subtitle, actions, band, ...list }: ListFrameProps<Item>) {
  return (
    <Frame title={title} subtitle={subtitle} actions={actions}>
      {band}
      <ItemList {...list} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  column: { ...centredColumn, flexGrow: 1, padding: space.gutter },
  header: { gap: space.gap },
  row: { paddingBottom: space.md },
});
