import { ItemRow, ListFrame } from '@components';
import { useOffline } from '@hooks/useOffline';
import { useRoleName } from '@hooks/useRoleName';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useRolesQuery, useUsersQuery } from '@store/api/accounts.api';

export function RolesScreen({ navigation }: ScreenProps<'Roles'>) {
  const t = useT();
  const offline = useOffline();
  const roleName = useRoleName();
  const query = useRolesQuery();
  const { data: users } = useUsersQuery();
  return (
    <ListFrame
      title={t('roles.title')}
      subtitle={t('roles.hint')}
      query={query}
      items={query.data}
      keyOf={role => role.id}
      renderItem={role => (
        <ItemRow
          icon={role.isAdmin ? 'shield-crown-outline' : 'shield-account-outline'}
          tone={role.isAdmin ? 'gold' : 'brand'}
          title={roleName(role)}
          meta={
            users &&
            t('roles.holders', { count: users.filter(user => user.roleId === role.id).length })
          }
          tag={
            role.isAdmin
              ? { label: t('roles.isAdmin'), tone: 'gold' }
              : role.managesFiles
                ? { label: t('roles.managesFiles') }
                : undefined
          }
          onPress={() => navigation.navigate('RoleForm', { roleId: role.id })}
        />
      )}
      empty={{ icon: 'shield-account-outline', title: t('common.noMatches') }}
      add={{
        label: t('roles.add'),
        disabled: offline,
        onPress: () => navigation.navigate('RoleForm'),
      }}
    />
  );
}
