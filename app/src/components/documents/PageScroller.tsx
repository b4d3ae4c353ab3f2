import { keyboardScrolling } from '@components';
import { useDebounced } from '@hooks/useDebounced';
import { COLUMN_WIDTH, TARGET } from '@theme';
import { useMemo, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { PageTools } from './PageTools';
import { useZoom } from './useZoom';

/** The margin around a page, as a share of its width, so that zoom scales everything alike. */
const MARGIN = 0.02;
/** Pages that fly past during a fast scroll are not fetched. */
const SETTLE_MS = 120;
/** A browser keeps scrolling but leaves the pinch to us. The library's type lacks this valid CSS pair. */
const SCROLL_ONLY = 'pan-x pan-y' as 'pan-x';

export interface PageScrollerProps {
  count: number;
  /** A page's height over its width. */
  ratio: number;
  /** `isNear` tells whether the page is in view or about to be. */
  renderPage: (number: number, isNear: boolean) => ReactNode;
}

/** Pages below each other, with zoom. Only those near the view are drawn. */
export function PageScroller({ count, ratio, renderPage }: PageScrollerProps) {
  const window = useWindowDimensions();
  const [{ width, height }, setView] = useState({ width: window.width, height: window.height });
  const zooming = useZoom({ x: width / 2, y: height / 2 });
  const across = useRef<ComponentRef<typeof ScrollView>>(null);
  const down = useRef<FlatList<number>>(null);
  const [page, setPage] = useState(1);
  const settled = useDebounced(page, SETTLE_MS);
  const numbers = useMemo(() => Array.from({ length: count }, (_, index) => index + 1), [count]);

  const slotWidth = Math.min(width, COLUMN_WIDTH) * zooming.zoom;
  const margin = slotWidth * MARGIN;
  const slotHeight = (slotWidth - 2 * margin) * ratio + margin;
  const reach = Math.ceil(height / slotHeight) + 1;
  const scrollDown = (offset: number) => down.current?.scrollToOffset({ offset, animated: false });

  function follow(y: number): void {
    zooming.scrolled('y', y);
    const isAtEnd = y > 0 && y + height >= count * slotHeight;
    const reading = y + Math.min(height, slotHeight) / 2;
    setPage(isAtEnd ? count : Math.max(1, Math.ceil(reading / slotHeight)));
  }

  return (
    <View
      style={styles.view}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setView(layout)}
    >
      <GestureDetector gesture={zooming.pinch} touchAction={SCROLL_ONLY}>
        <Animated.View style={[styles.fill, zooming.pinchStyle]}>
          <ScrollView
            {...keyboardScrolling}
            ref={across}
            horizontal
            bounces={false}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => zooming.scrolled('x', nativeEvent.contentOffset.x)}
            onContentSizeChange={() =>
              zooming.keepFocus('x', x => across.current?.scrollTo({ x, animated: false }))
            }
          >
            <View style={{ width: Math.max(width, slotWidth), height }}>
              <FlatList
                {...keyboardScrolling}
                ref={down}
                data={numbers}
                keyExtractor={String}
                getItemLayout={(_, index) => ({
                  index,
                  length: slotHeight,
                  offset: index * slotHeight,
                })}
                renderItem={({ item }) => (
                  <View
                    style={[styles.slot, { width: slotWidth, height: slotHeight, padding: margin }]}
                  >
                    {renderPage(item, Math.abs(item - settled) <= reach)}
                  </View>
                )}
                initialNumToRender={2}
                windowSize={5}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
                onContentSizeChange={() => zooming.keepFocus('y', scrollDown)}
                contentContainerStyle={styles.pages}
              />
            </View>
          </ScrollView>
        </Animated.View>
      </GestureDetector>
      <PageTools
        page={page}
        count={count}
        zoom={zooming.zoom}
        onZoomBy={zooming.zoomBy}
        onPage={number => {
          scrollDown((number - 1) * slotHeight);
          setPage(number);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  pages: { flexGrow: 1, justifyContent: 'center', paddingBottom: TARGET * 1.25 },
  slot: { alignSelf: 'center', paddingBottom: 0 },
});
