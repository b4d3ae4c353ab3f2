import { Column, Icon, ItemRow, Tap, Text } from '@components';
import type { Collection } from '@ecm/core/common';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useT } from '@i18n';
import { Gradient } from '@platform/Gradient';
import { radius, shadows, space, themedStyles, useColors } from '@theme';
import { View } from 'react-native';

export interface PendingBannerProps {
  requests: Collection<CalendarEvent>;
  onPress: () => void;
}

/** Gold only while a decision is waiting. */
export function PendingBanner({ requests, onPress }: PendingBannerProps) {
  const t = useT();
  const colors = useColors();
  const styles = useStyles();
  if (requests.total === 0) {
    return (
      <ItemRow icon="check" tone="success" title={t('dashboard.nonePending')} onPress={onPress} />
    );
  }
  const names = [...new Set(requests.items.map(request => request.ownerName))].join(', ');
  return (
    <Tap onPress={onPress} style={styles.target}>
      <Gradient colors={[colors.accentLight, colors.accent]} style={styles.banner}>
        <View style={styles.disc}>
          <Icon name="palm-tree" color="accent" />
        </View>
        <Column grow gap="none">
          <Text variant="title" color="onAccent">
            {t('dashboard.pending', { count: requests.total })}
          </Text>
          <Text variant="tag" color="onAccent" numberOfLines={2}>
            {t('dashboard.pendingHint', { names })}
          </Text>
        </Column>
        <Icon name="chevron-right" size={20} color="onAccent" />
      </Gradient>
    </Tap>
  );
}

const useStyles = themedStyles(colors => ({
  target: { borderRadius: radius.card, backgroundColor: colors.accent, ...shadows.golden },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.gutter,
    borderRadius: radius.card,
  },
  disc: { padding: space.md, borderRadius: radius.round, backgroundColor: colors.bar },
}));
