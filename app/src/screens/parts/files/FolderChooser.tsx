import { Button, Column, MenuRow, QueryView, Row, SearchBox, Sheet, StateView } from '@components';
import { FolderOutline } from '@components/files/FolderOutline';
import { fold, searchWords } from '@ecm/core/common';
import { acceptsFiles, buildTree, pathTo, type Folder, type Tree } from '@ecm/core/files';
import { useFolderTree } from '@hooks/useFolderTree';
import { useT } from '@i18n';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { NewFolderLine } from './NewFolderLine';
import { useSheetAnswer, type ChooserProps } from './useSheetAnswer';

interface Choosing {
  confirmLabel?: string;
  /** The folder that the tree opens at. */
  initialId?: string | null;
  /** By default, the folders that take the user's files. `null` stands for the top level. */
  isAllowed?: (folder: Folder | null) => boolean;
}

export interface FolderChooserProps<Id = string> extends Choosing, ChooserProps<Id> {
  title: string;
}

const takesFiles = (folder: Folder | null): boolean => folder !== null && acceptsFiles(folder);

/** The folders whose name holds every word, with the folders above them. */
function narrowed(tree: Tree<Folder>, words: string[]): Tree<Folder> {
  const folders = [...tree.byId.values()];
  const hits = folders.filter(folder => words.every(word => fold(folder.name).includes(word)));
  const kept = new Set(hits.flatMap(folder => pathTo(tree, folder.id)));
  return buildTree(folders.filter(folder => kept.has(folder)));
}

function Choices({
  confirmLabel,
  initialId = null,
  isAllowed = takesFiles,
  onDone,
}: Choosing & { onDone: (id: string | null) => void }) {
  const t = useT();
  const { query, tree } = useFolderTree();
  const [search, setSearch] = useState('');
  const [chosenId, setChosenId] = useState<string | null | undefined>(initialId ?? undefined);
  const [openIds, setOpenIds] = useState(() => pathTo(tree, initialId).map(folder => folder.id));
  const shown = useMemo(
    () => (search ? narrowed(tree, searchWords(search)) : tree),
    [tree, search],
  );
  const chosen = chosenId === null ? null : tree.byId.get(chosenId ?? '');

  function find(text: string): void {
    setSearch(text);
    const folders = text
      ? [...narrowed(tree, searchWords(text)).byId.values()]
      : pathTo(tree, chosenId ?? null);
    setOpenIds(folders.map(folder => folder.id));
  }

  function choose(id: string): void {
    setChosenId(id);
    setOpenIds(ids => [...new Set([...ids, ...pathTo(tree, id).map(folder => folder.id)])]);
  }

  return (
    <Column gap="md" style={[styles.shrinking, { height: useWindowDimensions().height * 0.7 }]}>
      <SearchBox label={t('files.findFolder')} value={search} onChange={find} />
      <View style={styles.tree}>
        <QueryView query={query}>
          {isAllowed(null) && (
            <MenuRow
              icon="home-outline"
              label={t('files.top')}
              selected={chosenId === null}
              mark={null}
              onPress={() => setChosenId(null)}
            />
          )}
          {shown.byId.size === 0 ? (
            <StateView icon="magnify" title={t('common.noMatches')} />
          ) : (
            <FolderOutline
              tree={shown}
              openIds={openIds}
              onOpenIdsChange={setOpenIds}
              currentId={chosenId}
              onPress={choose}
              isEnabled={isAllowed}
            />
          )}
        </QueryView>
      </View>
      <NewFolderLine
        parent={chosen?.canWrite ? chosen : undefined}
        onCreated={folder => {
          find('');
          setChosenId(folder.id);
        }}
      >
        <Row grow>
          <Button
            grow
            variant="gold"
            label={confirmLabel ?? t('common.choose')}
            disabled={chosen === undefined || !isAllowed(chosen)}
            onPress={() => onDone(chosenId ?? null)}
          />
        </Row>
      </NewFolderLine>
    </Column>
  );
}

/** Answers with a folder's id, or with `null` where `isAllowed` lets the top level be chosen. */
export function FolderChooser<Id extends string | null = string>(props: FolderChooserProps<Id>) {
  const { give, sheet } = useSheetAnswer(props);
  return (
    <Sheet {...sheet} title={props.title}>
      <Choices {...props} onDone={id => give(id as Id)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 }, tree: { flex: 1 } });
