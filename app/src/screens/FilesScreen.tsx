import { Frame, QueryView, useDialogs } from '@components';
import { FolderOutline } from '@components/files/FolderOutline';
import { useFileView } from '@hooks/useFileView';
import { useFolderTree } from '@hooks/useFolderTree';
import { useOpenFolder } from '@hooks/useOpenFolder';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { FolderPane } from '@screens/parts/files/FolderPane';
import { TARGET, themedStyles, u, useWide } from '@theme';
import { View } from 'react-native';

export function FilesScreen(props: ScreenProps<'Files'>) {
  const { navigation } = props;
  const t = useT();
  const styles = useStyles();
  const dialogs = useDialogs();
  const isWide = useWide();
  const { query, tree } = useFolderTree();
  const { openIds, isTreeShown, change } = useFileView();
  const { folderId, open } = useOpenFolder(props);

  const showMore = () =>
    dialogs.actions({
      title: t('files.title'),
      actions: [
        { icon: 'scanner', label: t('files.scan'), onPress: () => navigation.navigate('Scan') },
        {
          icon: 'inbox-arrow-up-outline',
          label: t('files.fileInbox'),
          onPress: () => navigation.navigate('Inbox'),
        },
        {
          icon: 'tray-arrow-up',
          label: t('files.uploads'),
          onPress: () => navigation.navigate('Uploads'),
        },
        {
          icon: 'trash-can-outline',
          label: t('trash.title'),
          onPress: () => navigation.navigate('Trash'),
        },
      ],
    });

  return (
    <Frame
      title={t('files.title')}
      actions={[
        {
          icon: 'text-search',
          label: t('files.searchContent'),
          onPress: () => navigation.navigate('Search'),
        },
        { icon: 'dots-vertical', label: t('common.more'), onPress: showMore },
      ]}
    >
      <QueryView query={query}>
        {folderId !== undefined && (
          <View style={[styles.panes, isWide && styles.sideBySide]}>
            {(isWide || isTreeShown) && (
              <View style={[styles.tree, isWide ? styles.treeBeside : styles.treeAbove]}>
                <FolderOutline
                  tree={tree}
                  openIds={openIds}
                  onOpenIdsChange={ids => change({ openIds: ids })}
                  currentId={folderId}
                  onPress={open}
                />
              </View>
            )}
            <FolderPane key={folderId} folderId={folderId} onOpen={open} />
          </View>
        )}
      </QueryView>
    </Frame>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  tree: { borderColor: colors.line, backgroundColor: colors.card },
  treeAbove: { maxHeight: '32%', minHeight: TARGET, borderBottomWidth: 1 },
  treeBeside: { width: '32%', maxWidth: u(260), borderRightWidth: 1 },
}));
