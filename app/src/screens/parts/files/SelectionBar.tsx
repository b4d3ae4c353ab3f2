import { Column, IconButton, NavyPanel, Text, useToast } from '@components';
import { MAX_SELECTION } from '@ecm/core/files';
import type { EntrySelection } from '@hooks/useEntrySelection';
import type { FolderEntries } from '@hooks/useFolderEntries';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import { space } from '@theme';
import { StyleSheet } from 'react-native';
import { isChangeable } from './useEntryMenu';
import type { FileActions } from './useFileActions';

export interface SelectionBarProps {
  selection: EntrySelection;
  listing: FolderEntries;
  actions: FileActions;
}

/** Takes the path's place while entries are being selected. */
export function SelectionBar({ selection, listing, actions }: SelectionBarProps) {
  const t = useT();
  const toast = useToast();
  const { entries } = selection;
  const isIdle = useOffline() || entries.length === 0;
  const isLocked = isIdle || !entries.every(isChangeable);
  const endIf = (done: boolean) => done && selection.end();

  async function selectAll(): Promise<void> {
    selection.set(await listing.loadUpTo(MAX_SELECTION));
    if (listing.folderCount + listing.fileCount > MAX_SELECTION) {
      toast.show(t('files.selectedFirst', { max: MAX_SELECTION }));
    }
  }

  return (
    <NavyPanel style={styles.bar}>
      <IconButton
        color="onBar"
        icon="close"
        label={t('files.endSelection')}
        onPress={selection.end}
      />
      <Column grow>
        <Text variant="strong" color="onBar" aria-live="polite">
          {t('files.selected', { count: entries.length })}
        </Text>
      </Column>
      <IconButton
        color="onBar"
        icon="select-all"
        label={t('files.selectAll')}
        onPress={() => selectAll().catch(toast.fail)}
      />
      <IconButton
        color="onBar"
        icon="download"
        label={t('files.zip')}
        disabled={isIdle}
        onPress={() => actions.download(entries)}
      />
      <IconButton
        color="onBar"
        icon="folder-move-outline"
        label={t('common.move')}
        disabled={isLocked}
        onPress={() => actions.move(entries).then(endIf)}
      />
      <IconButton
        color="onBar"
        icon="trash-can-outline"
        label={t('common.delete')}
        disabled={isLocked}
        onPress={() => actions.remove(entries).then(endIf)}
      />
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
});
