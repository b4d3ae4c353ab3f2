import { IconButton } from '@components';
import { Breadcrumbs } from '@components/files/Breadcrumbs';
import { INBOX_ID, mayUseTopLevel, pathTo, type Folder } from '@ecm/core/files';
import { useFileView } from '@hooks/useFileView';
import { useFolderTree } from '@hooks/useFolderTree';
import { useOffline } from '@hooks/useOffline';
import { useSession } from '@hooks/useSession';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { space, themedStyles, useWide } from '@theme';
import { View } from 'react-native';

export interface PathBarProps {
  folderId: string | null;
  onOpen: (folderId: string | null) => void;
  onMenu: (folder: Folder) => void;
}

export function PathBar({ folderId, onOpen, onMenu }: PathBarProps) {
  const t = useT();
  const styles = useStyles();
  const navigation = useNavigation();
  const isWide = useWide();
  const offline = useOffline();
  const { me } = useSession();
  const { isTreeShown, change } = useFileView();
  const path = pathTo(useFolderTree().tree, folderId);
  const folder = path.at(-1);
  // The Inbox is a passage, so a folder that is made from there starts at the top level.
  const parent = folder?.id === INBOX_ID ? undefined : folder;
  const mayCreate = parent?.canWrite ?? (me !== undefined && mayUseTopLevel(me.role));
  return (
    <View style={styles.bar}>
      <Breadcrumbs path={path} onOpen={onOpen} />
      {mayCreate && (
        <IconButton
          icon="folder-plus-outline"
          label={t('files.newFolder')}
          disabled={offline}
          onPress={() => navigation.navigate('NewFolder', parent && { parentId: parent.id })}
        />
      )}
      {!isWide && (
        <IconButton
          icon={isTreeShown ? 'chevron-double-up' : 'file-tree'}
          label={t(isTreeShown ? 'files.hideTree' : 'files.showTree')}
          onPress={() => change({ isTreeShown: !isTreeShown })}
        />
      )}
      {folder && (
        <IconButton
          icon="dots-vertical"
          label={t('files.actionsFor', { name: folder.name })}
          onPress={() => onMenu(folder)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    backgroundColor: colors.tones.brand.fill,
  },
}));
