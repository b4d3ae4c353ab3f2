import { Button, SearchBox, Segments, type StateViewProps } from '@components';
import { acceptsFiles, INBOX_ID, isFile, type FolderEntry } from '@ecm/core/files';
import { useBackStep } from '@hooks/useBackStep';
import { useDebounced } from '@hooks/useDebounced';
import { useEntrySelection } from '@hooks/useEntrySelection';
import { useFileView } from '@hooks/useFileView';
import { useFolderEntries } from '@hooks/useFolderEntries';
import { useFolderTree } from '@hooks/useFolderTree';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { DropArea } from '@screens/parts/uploads/DropArea';
import { UploadLauncher } from '@screens/parts/uploads/UploadLauncher';
import { UploadSummary } from '@screens/parts/uploads/UploadSummary';
import { useState } from 'react';
import { EntryList } from './EntryList';
import { ListTools } from './ListTools';
import { PathBar } from './PathBar';
import { SelectionBar } from './SelectionBar';
import { useEntryMenu } from './useEntryMenu';
import { useFileActions } from './useFileActions';

export interface FolderPaneProps {
  /** `null` is the top level. */
  folderId: string | null;
  onOpen: (folderId: string | null) => void;
}

const SCOPES = ['here', 'everywhere'] as const;

/** One folder's path, subfolders and files, with all that can be done to them. */
export function FolderPane({ folderId, onOpen }: FolderPaneProps) {
  const t = useT();
  const navigation = useNavigation();
  const offline = useOffline();
  const folder = useFolderTree().tree.byId.get(folderId ?? '');
  const { sort, isGrid } = useFileView();
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('here');
  const [isUploading, setUploading] = useState(false);
  const settled = useDebounced(typed.trim());
  const search = typed && settled;
  const listing = useFolderEntries({ folderId, sort, search, everywhere: scope === 'everywhere' });
  const selection = useEntrySelection();
  const actions = useFileActions();
  const showMenu = useEntryMenu(actions, folderId, onOpen);
  const goUp = folder?.parentId ? () => onOpen(folder.parentId) : undefined;
  useBackStep(selection.isActive ? selection.end : goUp);

  const takesFiles = folder !== undefined && acceptsFiles(folder);
  const upload = { label: t('files.upload'), disabled: offline, onPress: () => setUploading(true) };
  const searchEverywhere = {
    label: t('files.searchEverywhere'),
    onPress: () => setScope('everywhere'),
  };
  const empty: StateViewProps = search
    ? {
        icon: 'magnify',
        title: t('common.noMatches'),
        action: listing.everywhere ? undefined : searchEverywhere,
      }
    : {
        icon: 'folder-open-outline',
        title: t('files.empty'),
        hint: t(takesFiles ? 'files.emptyHint' : 'files.readOnly'),
      };

  function press(entry: FolderEntry): void {
    if (selection.isActive) {
      selection.toggle(entry);
    } else if (isFile(entry)) {
      navigation.navigate('FileDetail', { fileId: entry.id });
    } else {
      setTyped('');
      onOpen(entry.id);
    }
  }

  const header = (
    <>
      <UploadSummary />
      <SearchBox label={t('files.searchNames')} value={typed} onChange={setTyped} />
      {typed !== '' && folder && (
        <Segments
          label={t('files.searchScope')}
          options={SCOPES.map(value => ({ value, label: t(`files.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
      )}
      {folderId === INBOX_ID && listing.fileCount > 0 && !typed && (
        <Button
          icon="inbox-arrow-up-outline"
          label={t('files.fileInbox')}
          onPress={() => navigation.navigate('Inbox')}
        />
      )}
      {listing.entries.length > 0 && (
        <ListTools listing={listing} onSelect={() => selection.set(selection.entries)} />
      )}
    </>
  );

  return (
    <DropArea folderId={folderId ?? INBOX_ID} disabled={!takesFiles}>
      {selection.isActive ? (
        <SelectionBar selection={selection} listing={listing} actions={actions} />
      ) : (
        <PathBar folderId={folderId} onOpen={onOpen} onMenu={showMenu} />
      )}
      <EntryList
        listing={listing}
        isGrid={isGrid}
        header={header}
        empty={empty}
        add={takesFiles && !selection.isActive ? { ...upload, icon: 'tray-arrow-up' } : undefined}
        isChecked={entry => (selection.isActive ? selection.has(entry.id) : undefined)}
        onPress={press}
        onLongPress={selection.toggle}
        onMenu={showMenu}
      />
      {actions.chooser}
      {folder && (
        <UploadLauncher
          folderId={folder.id}
          visible={isUploading}
          onClose={() => setUploading(false)}
        />
      )}
    </DropArea>
  );
}
