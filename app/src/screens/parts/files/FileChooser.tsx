import { Button, Column, Row, SearchBox, Sheet } from '@components';
import { Breadcrumbs } from '@components/files/Breadcrumbs';
import { isFile, pathTo, type FileItem, type FolderEntry } from '@ecm/core/files';
import { useDebounced } from '@hooks/useDebounced';
import { useEntrySelection } from '@hooks/useEntrySelection';
import { useFolderEntries } from '@hooks/useFolderEntries';
import { useFolderTree } from '@hooks/useFolderTree';
import { useT } from '@i18n';
import { radius, themedStyles } from '@theme';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EntryList } from './EntryList';
import { useSheetAnswer, type ChooserProps } from './useSheetAnswer';

export interface FileChooserProps extends ChooserProps<FileItem[]> {
  title?: string;
  /** Without it, the first tap on a file chooses it. */
  multiple?: boolean;
}

function Choices({
  multiple,
  onDone,
}: {
  multiple?: boolean;
  onDone: (files: FileItem[]) => void;
}) {
  const t = useT();
  const styles = useStyles();
  const { tree } = useFolderTree();
  const selection = useEntrySelection();
  const [folderId, setFolderId] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const settled = useDebounced(typed);
  const search = typed && settled;
  const listing = useFolderEntries({ folderId, sort: '-uploadedAt', search, everywhere: true });
  const count = selection.entries.length;

  function open(id: string | null): void {
    setFolderId(id);
    setTyped('');
  }

  function press(entry: FolderEntry): void {
    if (!isFile(entry)) {
      open(entry.id);
    } else if (multiple) {
      selection.toggle(entry);
    } else {
      onDone([entry]);
    }
  }

  return (
    <Column gap="xs" style={[styles.shrinking, { height: useWindowDimensions().height * 0.75 }]}>
      <SearchBox label={t('files.searchNames')} value={typed} onChange={setTyped} />
      <Row>
        <Breadcrumbs path={pathTo(tree, folderId)} onOpen={open} />
      </Row>
      <View style={styles.well}>
        <EntryList
          key={folderId}
          listing={listing}
          isChecked={entry => (multiple && isFile(entry) ? selection.has(entry.id) : undefined)}
          onPress={press}
          empty={{
            icon: 'folder-open-outline',
            title: t(search ? 'common.noMatches' : 'files.empty'),
          }}
        />
      </View>
      {multiple && (
        <Button
          variant="gold"
          label={count > 0 ? t('files.chooseCount', { count }) : t('common.choose')}
          disabled={count === 0}
          onPress={() => onDone(selection.entries.filter(isFile))}
        />
      )}
    </Column>
  );
}

export function FileChooser(props: FileChooserProps) {
  const t = useT();
  const { give, sheet } = useSheetAnswer(props);
  return (
    <Sheet {...sheet} title={props.title ?? t('files.chooseFile')}>
      <Choices multiple={props.multiple} onDone={give} />
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  shrinking: { flexShrink: 1 },
  well: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.page },
}));
