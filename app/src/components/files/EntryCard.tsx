import { IconButton } from '@components/buttons/IconButton';
import { Tap } from '@components/buttons/Tap';
import { Card } from '@components/common/Card';
import { Icon } from '@components/common/Icon';
import { Column } from '@components/common/Layout';
import { Text } from '@components/common/Text';
import { useT } from '@i18n';
import { radius, space, TARGET, themedStyles } from '@theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface EntryCardProps {
  name: string;
  meta: string;
  picture: ReactNode;
  /** Puts the picture above the words, for a grid. */
  upright?: boolean;
  /** Makes the card a check box. */
  checked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  onMenu?: () => void;
}

/** A file or folder in a list or grid. */
export function EntryCard({
  name,
  meta,
  picture,
  upright,
  checked,
  onPress,
  onLongPress,
  onMenu,
}: EntryCardProps) {
  const t = useT();
  const styles = useStyles();
  const isChoice = checked !== undefined;
  const corner = [styles.corner, upright ? styles.cornerUpright : styles.cornerLevel];
  return (
    <Card flush style={[styles.card, checked && styles.checked]}>
      <Tap
        role={isChoice ? 'checkbox' : 'button'}
        aria-checked={checked}
        aria-label={`${name}, ${meta}`}
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.main, !upright && styles.level]}
      >
        {picture}
        <Column gap="none" style={upright ? styles.below : styles.beside}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="meta" numberOfLines={2}>
            {meta}
          </Text>
        </Column>
        {isChoice && (
          <View style={corner}>
            <View style={upright && styles.plate}>
              <Icon
                name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={20}
                color={checked ? 'text' : 'quiet'}
              />
            </View>
          </View>
        )}
      </Tap>
      {onMenu && !isChoice && (
        <View pointerEvents="box-none" style={corner}>
          {upright && <View style={[styles.plate, styles.disc]} />}
          <IconButton
            icon="dots-vertical"
            label={t('files.actionsFor', { name })}
            onPress={onMenu}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: { flexGrow: 1 },
  checked: { backgroundColor: colors.tones.gold.fill },
  main: { flexGrow: 1, outlineOffset: -2 },
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.md,
    paddingLeft: space.gap,
    paddingRight: TARGET,
  },
  beside: { flex: 1 },
  below: { padding: space.md },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET,
  },
  cornerLevel: { bottom: 0 },
  cornerUpright: { height: TARGET },
  plate: { borderRadius: radius.tile, padding: space.xs, backgroundColor: colors.card },
  disc: { position: 'absolute', width: TARGET * 0.66, height: TARGET * 0.66 },
}));
