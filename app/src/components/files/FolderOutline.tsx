import { outline, type Folder, type Tree } from '@ecm/core/files';
import { useT } from '@i18n';
import { TARGET } from '@theme';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStable } from '@hooks/useStable';
import { TreeRow } from './TreeRow';

export interface FolderOutlineProps {
  tree: Tree<Folder>;
  openIds: readonly string[];
  onOpenIdsChange: (openIds: string[]) => void;
  currentId?: string | null;
  onPress: (folderId: string) => void;
  isEnabled?: (folder: Folder) => boolean;
}

/** The collapsible tree. It draws only the rows near the eye, and keeps the current one in view. */
export function FolderOutline({
  tree,
  openIds,
  onOpenIdsChange,
  currentId,
  onPress,
  isEnabled,
}: FolderOutlineProps) {
  const t = useT();
  const rows = useMemo(() => outline(tree, new Set(openIds)), [tree, openIds]);
  const height = Math.max(TARGET, Math.round(26 * useWindowDimensions().fontScale));
  const list = useRef<FlatList<(typeof rows)[number]>>(null);
  const scrolled = useRef(0);
  const [viewport, setViewport] = useState(0);
  const press = useStable(onPress);
  const toggle = useStable((id: string) =>
    onOpenIdsChange(
      openIds.includes(id) ? openIds.filter(other => other !== id) : [...openIds, id],
    ),
  );

  const index = rows.findIndex(row => row.folder.id === currentId);
  const reveal = useEffectEvent(() => {
    const top = index * height;
    if (top < scrolled.current || top + height > scrolled.current + viewport) {
      list.current?.scrollToOffset({ offset: Math.max(0, top - viewport / 3), animated: false });
    }
  });
  const canReveal = index >= 0 && viewport > 0;
  useEffect(() => {
    if (canReveal) {
      reveal();
    }
  }, [canReveal, currentId]);

  return (
    <View role="navigation" aria-label={t('files.folders')} style={styles.shrinking}>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={row => row.folder.id}
        getItemLayout={(_, at) => ({ index: at, length: height, offset: at * height })}
        renderItem={({ item }) => (
          <TreeRow
            {...item}
            height={height}
            current={item.folder.id === currentId}
            disabled={isEnabled?.(item.folder) === false}
            onPress={press}
            onToggle={toggle}
          />
        )}
        initialNumToRender={16}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => (scrolled.current = event.nativeEvent.contentOffset.y)}
        onLayout={event => setViewport(event.nativeEvent.layout.height)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ shrinking: { flexGrow: 1, flexShrink: 1 } });
