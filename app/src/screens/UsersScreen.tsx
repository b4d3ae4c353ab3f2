import { Card, Column, Divider, ListFrame, MenuRow } from '@components';
import { UserRow } from '@components/accounts/UserRow';
import type { InvitedUser } from '@ecm/core/accounts';
import { useOffline } from '@hooks/useOffline';
import { useRoleOptions } from '@hooks/useRoleOptions';
import { useSession } from '@hooks/useSession';
import { useUserActions } from '@hooks/useUserActions';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useDataStoreQuery, useUsersQuery } from '@store/api/accounts.api';
import { useState } from 'react';
import { InvitationDialog } from './parts/accounts/InvitationDialog';

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  const t = useT();
  const offline = useOffline();
  const { me } = useSession();
  const query = useUsersQuery();
  const { data: store } = useDataStoreQuery();
  const roles = useRoleOptions();
  const [invited, setInvited] = useState<InvitedUser>();
  const offerActions = useUserActions(setInvited);

  const related = (
    <Card flush>
      <MenuRow
        icon="shield-account-outline"
        label={t('roles.title')}
        hint={t('roles.hint')}
        onPress={() => navigation.navigate('Roles')}
      />
      <Divider />
      <MenuRow
        icon="key-outline"
        label={t('tokens.title')}
        hint={t('tokens.hint')}
        onPress={() => navigation.navigate('ApiTokens')}
      />
    </Card>
  );
  return (
    <Column grow gap="none">
      <ListFrame
        title={t('menu.users')}
        subtitle={
          store && t('users.seats', { count: store.userCount, limit: store.licenceLimits.users })
        }
        query={query}
        items={query.data}
        keyOf={user => user.id}
        renderItem={user => (
          <UserRow
            user={user}
            role={roles.find(role => role.value === user.roleId)?.label}
            isMe={user.id === me?.id}
            onPress={() => offerActions(user)}
          />
        )}
        header={related}
        empty={{ icon: 'account-group-outline', title: t('common.noMatches') }}
        add={{
          icon: 'account-plus',
          label: t('users.invite'),
          disabled: offline,
          onPress: () => navigation.navigate('InviteUser'),
        }}
      />
      {invited && <InvitationDialog user={invited} onClosed={() => setInvited(undefined)} />}
    </Column>
  );
}
