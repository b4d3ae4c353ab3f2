import { Card, IconTile, Row, Text, type IconName } from '@components';
import { LicenceUsage } from '@components/accounts/LicenceUsage';
import type { DataStore } from '@ecm/core/accounts';
import { useFormat, useT } from '@i18n';
import type { Tone } from '@theme';
import { StyleSheet } from 'react-native';

interface CountTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  remark: string;
  onPress: () => void;
}

function CountTile({ icon, tone, label, count, remark, onPress }: CountTileProps) {
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="sm">
        <IconTile icon={icon} tone={tone} size={26} />
        <Text variant="label">{label}</Text>
      </Row>
      <Text variant="hero">{format.number(count)}</Text>
      <Text variant="tag" color="gold">
        {remark}
      </Text>
    </Card>
  );
}

export interface AdministrationProps {
  store: DataStore;
  inboxCount: number;
  onOpen: (screen: 'Inbox' | 'Users' | 'About') => void;
}

export function Administration({ store, inboxCount, onOpen }: AdministrationProps) {
  const t = useT();
  return (
    <>
      <Row gap="gap" style={styles.tiles}>
        <CountTile
          icon="inbox-arrow-down-outline"
          tone="gold"
          label={t('dashboard.inbox')}
          count={inboxCount}
          remark={t(inboxCount > 0 ? 'dashboard.unfiled' : 'dashboard.allFiled')}
          onPress={() => onOpen('Inbox')}
        />
        <CountTile
          icon="account-group-outline"
          tone="brand"
          label={t('menu.users')}
          count={store.userCount}
          remark={t('dashboard.seats', { limit: store.licenceLimits.users })}
          onPress={() => onOpen('Users')}
        />
      </Row>
      <Card onPress={() => onOpen('About')}>
        <Text variant="caption">{t('licence.title')}</Text>
        <LicenceUsage store={store} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 2 },
});
