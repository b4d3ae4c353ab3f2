import { useDialogs, type SheetAction } from '@components';
import { INBOX_ID, isFile, parentOf, type FolderEntry } from '@ecm/core/files';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import type { FileActions } from './useFileActions';

export const isChangeable = (entry: FolderEntry): boolean =>
  entry.canWrite && entry.id !== INBOX_ID;

/** Opens the sheet of what the user may do with one file or folder. */
export function useEntryMenu(
  actions: FileActions,
  folderId: string | null,
  onOpen: (folderId: string | null) => void,
): (entry: FolderEntry) => void {
  const t = useT();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const offline = useOffline();
  const online = offline ? { disabled: true, hint: t('common.needsConnection') } : {};

  return entry => {
    const { id } = entry;
    const isOpenFolder = id === folderId;
    const leave = () => onOpen(parentOf(entry));
    const changeable = isChangeable(entry);
    const offered: Array<SheetAction | false> = [
      !isOpenFolder &&
        parentOf(entry) !== folderId && {
          icon: 'folder-open-outline',
          label: t('files.showInFolder'),
          onPress: leave,
        },
      changeable && {
        ...online,
        icon: 'pencil-outline',
        label: t('common.rename'),
        onPress: () => actions.rename(entry),
      },
      changeable && {
        ...online,
        icon: 'folder-move-outline',
        label: t('common.move'),
        onPress: () => actions.move([entry]),
      },
      !isFile(entry) && {
        ...online,
        icon: 'download',
        label: t('files.zip'),
        onPress: () => actions.download([entry]),
      },
      !isFile(entry) && {
        icon: 'account-key-outline',
        label: t('access.title'),
        onPress: () => navigation.navigate('FolderAccess', { folderId: id }),
      },
      isFile(entry) && {
        icon: 'information-outline',
        label: t('common.open'),
        onPress: () => navigation.navigate('FileDetail', { fileId: id }),
      },
      changeable && {
        ...online,
        icon: 'trash-can-outline',
        label: t('common.delete'),
        danger: true,
        onPress: () => actions.remove([entry], isOpenFolder ? leave : undefined),
      },
    ];
    dialogs.actions({ title: entry.name, actions: offered.filter(action => action !== false) });
  };
}
