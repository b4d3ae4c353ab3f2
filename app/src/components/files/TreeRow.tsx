import { Tap } from '@components/buttons/Tap';
import { Icon } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import type { Folder, OutlineRow } from '@ecm/core/files';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import { space, TARGET, themedStyles, u } from '@theme';
import { memo } from 'react';
import { View } from 'react-native';
import { folderLook } from './fileLook';

export interface TreeRowProps extends OutlineRow<Folder> {
  height: number;
  current: boolean;
  disabled: boolean;
  onPress: (id: string) => void;
  onToggle: (id: string) => void;
}

/** Past this depth the rows stop moving right, which leaves room for their names. */
const MAX_INDENTS = 9;

export const TreeRow = memo(function TreeRow(props: TreeRowProps) {
  const { folder, depth, isOpen, height, current, disabled, onPress, onToggle } = props;
  const { id, name, fileCount } = folder;
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const hasOwnRights = depth > 0 && (folder.readRoleIds ?? folder.writeRoleIds) !== null;
  const spoken = [
    name,
    t('files.fileCount', { count: fileCount }),
    hasOwnRights && t('access.own'),
  ];
  const paddingLeft = Math.min(depth, MAX_INDENTS) * u(12);
  return (
    <View style={[styles.row, current && !disabled && styles.current, { height, paddingLeft }]}>
      {isOpen === undefined ? (
        <View style={styles.twist} />
      ) : (
        <Tap
          aria-label={t('files.subfoldersOf', { name })}
          aria-expanded={isOpen}
          onPress={() => onToggle(id)}
          style={styles.twist}
        >
          <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} color="quiet" />
        </Tap>
      )}
      <Tap
        aria-label={spoken.filter(Boolean).join(', ')}
        current={current}
        disabled={disabled}
        onPress={() => onPress(id)}
        style={styles.main}
      >
        <Icon name={hasOwnRights ? 'folder-key' : folderLook(id).icon} color="gold" />
        <Text variant={current ? 'strong' : 'body'} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {fileCount > 0 && (
          <Text variant="meta" style={styles.count}>
            {format.number(fileCount)}
          </Text>
        )}
      </Tap>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', borderLeftWidth: u(3), borderLeftColor: colors.card },
  current: { borderLeftColor: colors.accent, backgroundColor: colors.tones.gold.fill },
  twist: { alignItems: 'center', justifyContent: 'center', width: TARGET, outlineOffset: -2 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: space.gutter,
    outlineOffset: -2,
  },
  name: { flex: 1 },
  count: { flexShrink: 0 },
}));
