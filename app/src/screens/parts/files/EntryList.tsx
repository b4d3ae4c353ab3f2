import { IconTile, ItemList, LoadingView, Note, Row, type ItemListProps } from '@components';
import { countsText } from '@components/files/countsText';
import { EntryCard } from '@components/files/EntryCard';
import { folderLook } from '@components/files/fileLook';
import { childrenOf, isFile, parentOf, type FolderEntry } from '@ecm/core/files';
import type { FolderEntries } from '@hooks/useFolderEntries';
import { useFolderTree } from '@hooks/useFolderTree';
import { useFormat } from '@hooks/useFormat';
import { useStable } from '@hooks/useStable';
import { errorText, useT } from '@i18n';
import { COLUMN_WIDTH, u } from '@theme';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilePicture } from './FilePicture';

type Handler = (entry: FolderEntry) => void;

export interface EntryListProps extends Pick<ItemListProps<unknown>, 'empty' | 'header' | 'add'> {
  listing: FolderEntries;
  isGrid?: boolean;
  /** `undefined` for an entry that is no check box. */
  isChecked: (entry: FolderEntry) => boolean | undefined;
  onPress: Handler;
  onLongPress?: Handler;
  onMenu?: Handler;
}

interface CellProps extends Pick<EntryListProps, 'onPress' | 'onLongPress' | 'onMenu'> {
  entry: FolderEntry;
  meta: string;
  upright: boolean;
  checked?: boolean;
}

const TILE_WIDTH = u(130);

const Cell = memo(function Cell({ entry, onPress, onLongPress, onMenu, ...card }: CellProps) {
  const picture = isFile(entry) ? (
    <FilePicture file={entry} large={card.upright} />
  ) : (
    <IconTile {...folderLook(entry.id)} />
  );
  return (
    <EntryCard
      {...card}
      name={entry.name}
      picture={picture}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress && (() => onLongPress(entry))}
      onMenu={onMenu && (() => onMenu(entry))}
    />
  );
});

/** A folder has a line to itself, and files share one `columns` at a time. */
function intoLines(
  entries: FolderEntry[],
  columns: number,
): Array<[FolderEntry, ...FolderEntry[]]> {
  const lines: Array<[FolderEntry, ...FolderEntry[]]> = [];
  for (const entry of entries) {
    const last = lines.at(-1);
    if (last && isFile(last[0]) && last.length < columns) {
      last.push(entry);
    } else {
      lines.push([entry]);
    }
  }
  return lines;
}

export function EntryList({
  listing,
  isGrid = false,
  isChecked,
  onPress,
  onLongPress,
  onMenu,
  ...list
}: EntryListProps) {
  const t = useT();
  const format = useFormat();
  const { tree, pathText } = useFolderTree();
  const [width, setWidth] = useState(0);
  const columns = isGrid ? Math.max(2, Math.floor(Math.min(width, COLUMN_WIDTH) / TILE_WIDTH)) : 1;
  const lines = useMemo(() => intoLines(listing.entries, columns), [listing.entries, columns]);
  const press = useStable(onPress);
  const longPress = useStable((entry: FolderEntry) => onLongPress?.(entry));
  const menu = useStable((entry: FolderEntry) => onMenu?.(entry));

  function metaOf(entry: FolderEntry): string {
    const facts = isFile(entry)
      ? [format.bytes(entry.sizeBytes), format.day(entry.uploadedAt)]
      : [
          countsText(t, {
            folderCount: childrenOf(tree, entry.id).length,
            fileCount: entry.fileCount,
          }),
        ];
    return [listing.everywhere && pathText(parentOf(entry)), ...facts].filter(Boolean).join(' · ');
  }

  const cell = (entry: FolderEntry) => (
    <Cell
      entry={entry}
      meta={metaOf(entry)}
      upright={isGrid && isFile(entry)}
      checked={isChecked(entry)}
      onPress={press}
      onLongPress={onLongPress && longPress}
      onMenu={onMenu && menu}
    />
  );
  const gridLine = (line: FolderEntry[]) => (
    <Row style={styles.line}>
      {Array.from({ length: columns }, (_, index) => (
        <View key={line[index]?.id ?? index} style={styles.share}>
          {line[index] && cell(line[index])}
        </View>
      ))}
    </Row>
  );
  const failure = listing.moreFailure && (
    <Note
      tone="danger"
      text={errorText(listing.moreFailure)}
      action={{ label: t('common.retry'), onPress: listing.loadMore }}
    />
  );

  return (
    <View style={styles.share} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ItemList
        {...list}
        query={listing.query}
        items={lines}
        keyOf={([first]) => first.id}
        renderItem={line => (isGrid && isFile(line[0]) ? gridLine(line) : cell(line[0]))}
        onEndReached={listing.moreFailure ? undefined : listing.loadMore}
        footer={listing.isLoadingMore ? <LoadingView /> : failure}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1, minWidth: 0 },
  line: { alignItems: 'stretch' },
});
