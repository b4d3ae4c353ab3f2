import {
  Button,
  Card,
  Column,
  MenuRow,
  Monogram,
  NavyPanel,
  Row,
  Section,
  Tag,
  Text,
  type IconName,
} from '@components';
import { PRODUCT_VERSION } from '@ecm/core/common';
import { useRecordSetMenu } from '@hooks/useRecordSetMenu';
import { useRoleName } from '@hooks/useRoleName';
import { useSession } from '@hooks/useSession';
import { useSignOut } from '@hooks/useSignOut';
import { useT, type StringKey } from '@i18n';
import { radius, space, useColors, useWide } from '@theme';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Destination } from './links';
import type { RouteName } from './types';

export interface DrawerMenuProps {
  current?: Destination;
  onGo: (destination: Destination) => void;
}

interface Entry {
  name: RouteName;
  icon: IconName;
  label: StringKey;
  adminOnly?: boolean;
}

const HOME: Entry[] = [
  { name: 'Dashboard', icon: 'view-dashboard-outline', label: 'menu.dashboard' },
];

const WORK: Entry[] = [
  { name: 'Files', icon: 'folder-outline', label: 'menu.files' },
  { name: 'Calendar', icon: 'calendar-month-outline', label: 'menu.calendar' },
  { name: 'Time', icon: 'clock-outline', label: 'menu.time' },
];

const MANAGE: Entry[] = [
  { name: 'Users', icon: 'account-group-outline', label: 'menu.users', adminOnly: true },
  { name: 'Designer', icon: 'table-edit', label: 'menu.designer', adminOnly: true },
  { name: 'Settings', icon: 'cog-outline', label: 'menu.settings' },
];

function RecordSetGroups({ current, onGo, isAdmin }: DrawerMenuProps & { isAdmin: boolean }) {
  const t = useT();
  const { groups, query } = useRecordSetMenu();
  const shownId =
    current?.name === 'ResultList' && (current.params as { recordSetId: string }).recordSetId;

  if (groups.length === 0 && (query.data || query.error)) {
    return (
      <Section caption={t('menu.recordSets')}>
        <Text color="quiet">{t(query.data ? 'menu.noRecordSets' : 'common.loadFailed')}</Text>
        {!query.data && (
          <Button
            variant="outline"
            label={t('common.retry')}
            onPress={() => void query.refetch()}
          />
        )}
        {query.data && isAdmin && (
          <Button
            variant="outline"
            icon="plus"
            label={t('common.create')}
            onPress={() => onGo({ name: 'RecordSetEdit' })}
          />
        )}
      </Section>
    );
  }
  return groups.map(({ category, sets }) => (
    <Section key={category} flush caption={category || t('menu.recordSets')}>
      {sets.map(({ id, name }) => (
        <MenuRow
          key={id}
          icon="table"
          label={name}
          mark={null}
          selected={id === shownId}
          onPress={() => onGo({ name: 'ResultList', params: { recordSetId: id } })}
        />
      ))}
    </Section>
  ));
}

export function DrawerMenu({ current, onGo }: DrawerMenuProps) {
  const t = useT();
  const roleName = useRoleName();
  const colors = useColors();
  const wide = useWide();
  const signOut = useSignOut();
  const { top, bottom } = useSafeAreaInsets();
  const { me, profile } = useSession();
  if (!me) {
    return null;
  }

  const rows = (entries: Entry[]) =>
    entries
      .filter(({ adminOnly }) => !adminOnly || me.role.isAdmin)
      .map(({ name, icon, label }) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(label)}
          mark={null}
          selected={name === current?.name}
          onPress={() => onGo({ name })}
        />
      ));

  return (
    <View role="navigation" aria-label={t('menu.title')} style={styles.fill}>
      <View style={{ height: top, backgroundColor: colors.bar }} />
      <NavyPanel style={[styles.profile, wide && styles.profileCard]}>
        <Monogram name={me.displayName} />
        <Column grow gap="xs">
          <Text variant="heading" color="onBar" numberOfLines={2}>
            {me.displayName}
          </Text>
          <Text variant="meta" color="onBarQuiet" numberOfLines={1}>
            {profile?.label}
          </Text>
          <Tag onNavy label={roleName(me.role)} />
        </Column>
      </NavyPanel>
      <ScrollView contentContainerStyle={[styles.groups, { paddingBottom: bottom + space.gap }]}>
        <Card flush>{rows(HOME)}</Card>
        <RecordSetGroups current={current} onGo={onGo} isAdmin={me.role.isAdmin} />
        <Section flush caption={t('menu.work')}>
          {rows(WORK)}
        </Section>
        <Section flush caption={t('menu.manage')}>
          {rows(MANAGE)}
        </Section>
        <Button
          variant="dangerOutline"
          icon="logout"
          label={t('menu.signOut')}
          onPress={() => void signOut()}
        />
        <Row style={styles.version}>
          <Tag label={t('menu.version', { version: PRODUCT_VERSION })} />
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  profile: { flexDirection: 'row', alignItems: 'center', gap: space.gap, padding: space.gutter },
  profileCard: { margin: space.gap, marginBottom: 0, borderRadius: radius.card },
  groups: { gap: space.gap, padding: space.gap },
  version: { justifyContent: 'center' },
});
