import { Chip, Column, Note, QueryView, Row, Text } from '@components';
import { mayUseTopLevel } from '@ecm/core/files';
import type { Filing } from '@hooks/useFiling';
import { isFilingTarget } from '@hooks/useFilingTargets';
import { useSession } from '@hooks/useSession';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { FolderChooser } from '@screens/parts/files/FolderChooser';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

function NoTargets() {
  const t = useT();
  const { me } = useSession();
  const navigation = useNavigation();
  return me && mayUseTopLevel(me.role) ? (
    <Note
      tone="brand"
      text={t('inbox.noFolders')}
      action={{ label: t('files.newFolder'), onPress: () => navigation.navigate('NewFolder') }}
    />
  ) : (
    <Note tone="neutral" text={t('inbox.othersFile')} />
  );
}

export function FilingTargets({ targets, folderId, setFolderId }: Filing) {
  const t = useT();
  const [isChoosing, setChoosing] = useState(false);
  const { offeredIds, labelOf, query } = targets;
  const ids = folderId && !offeredIds.includes(folderId) ? [folderId, ...offeredIds] : offeredIds;
  return (
    <QueryView query={query}>
      {ids.length === 0 ? (
        <NoTargets />
      ) : (
        <Column gap="none">
          <Text variant="label">{t('files.folder')}</Text>
          <Row wrap gap="sm" style={styles.chips}>
            {ids.map(id => (
              <Chip
                key={id}
                icon={id === folderId ? 'check' : 'folder-outline'}
                label={labelOf(id)}
                selected={id === folderId}
                onPress={() => setFolderId(id)}
              />
            ))}
            <Chip
              icon="file-tree-outline"
              label={t('inbox.otherFolder')}
              onPress={() => setChoosing(true)}
            />
          </Row>
        </Column>
      )}
      <FolderChooser<string>
        visible={isChoosing}
        title={t('inbox.chooseFolder')}
        initialId={folderId}
        isAllowed={isFilingTarget}
        onChoose={setFolderId}
        onClose={() => setChoosing(false)}
      />
    </QueryView>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
