import { keyboardScrolling } from '@components';
import { centredColumn, space } from '@theme';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

export interface PageListProps<Page> {
  pages: Page[];
  renderPage: (page: Page, number: number) => ReactElement;
  footer: ReactElement;
}

/** The pages of a scan. It scrolls to a new one, so that a blurred page is seen at once. */
export function PageList<Page extends { id: string }>({
  pages,
  renderPage,
  footer,
}: PageListProps<Page>) {
  const list = useRef<FlatList<Page>>(null);
  const seen = useRef(pages.length);

  function follow(_width: number, height: number): void {
    if (pages.length > seen.current) {
      list.current?.scrollToOffset({ offset: height });
    }
    seen.current = pages.length;
  }

  return (
    <FlatList
      {...keyboardScrolling}
      ref={list}
      data={pages}
      renderItem={({ item, index }) => renderPage(item, index + 1)}
      ListFooterComponent={footer}
      onContentSizeChange={follow}
      contentContainerStyle={styles.column}
    />
  );
}

const styles = StyleSheet.create({
  column: { ...centredColumn, gap: space.md, padding: space.gutter },
});
