import { useDialogs, type IconButtonProps, type SheetAction } from '@components';
import type { FileItem } from '@ecm/core/files';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { useFileActions } from '@screens/parts/files/useFileActions';

/** The bar's button for what else can be done with an open file. The screen renders `chooser`. */
export function useFileMenu(file: FileItem, onDeleted: () => void) {
  const t = useT();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const { rename, move, remove, chooser } = useFileActions();
  const online = useOffline() ? { disabled: true, hint: t('common.needsConnection') } : {};

  const changes: SheetAction[] = [
    { icon: 'pencil-outline', label: t('common.rename'), onPress: () => rename(file) },
    { icon: 'folder-move-outline', label: t('common.move'), onPress: () => move([file]) },
    {
      icon: 'trash-can-outline',
      label: t('common.delete'),
      danger: true,
      onPress: () => remove([file], onDeleted),
    },
  ];
  const actions: SheetAction[] = [
    {
      icon: 'folder-open-outline',
      label: t('files.showInFolder'),
      onPress: () => navigation.navigate('Files', { folderId: file.folderId }, { pop: true }),
    },
    ...(file.canWrite ? changes.map(change => ({ ...change, ...online })) : []),
  ];
  const action: IconButtonProps = {
    icon: 'dots-vertical',
    label: t('files.actionsFor', { name: file.name }),
    onPress: () => dialogs.actions({ title: file.name, actions }),
  };
  return { action, chooser };
}
