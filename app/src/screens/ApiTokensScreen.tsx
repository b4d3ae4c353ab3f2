import { IconButton, ItemRow, ListFrame, useDialogs } from '@components';
import type { ApiToken } from '@ecm/core/accounts';
import { useOffline } from '@hooks/useOffline';
import { useRoleOptions } from '@hooks/useRoleOptions';
import { useFormat, useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useApiTokensQuery, useRevokeApiTokenMutation } from '@store/api/accounts.api';

export function ApiTokensScreen({ navigation }: ScreenProps<'ApiTokens'>) {
  const t = useT();
  const format = useFormat();
  const dialogs = useDialogs();
  const offline = useOffline();
  const query = useApiTokensQuery();
  const roles = useRoleOptions();
  const [revokeToken] = useRevokeApiTokenMutation();

  function renderToken({ id, name, roleId, createdAt }: ApiToken) {
    const title = t('tokens.revokeNamed', { name });
    const revoke = () =>
      dialogs.confirm({
        title,
        consequences: [t('tokens.revokeHint')],
        confirmLabel: t('tokens.revoke'),
        danger: true,
        action: () => revokeToken(id).unwrap(),
      });
    return (
      <ItemRow
        icon="key-outline"
        title={name}
        meta={[roles.find(role => role.value === roleId)?.label, format.day(createdAt)]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={title}
            disabled={offline}
            onPress={revoke}
          />
        }
      />
    );
  }

  return (
    <ListFrame
      title={t('tokens.title')}
      subtitle={t('tokens.hint')}
      query={query}
      items={query.data}
      keyOf={token => token.id}
      renderItem={renderToken}
      empty={{ icon: 'key-outline', title: t('tokens.empty'), hint: t('tokens.explanation') }}
      add={{
        label: t('tokens.add'),
        disabled: offline,
        onPress: () => navigation.navigate('ApiTokenForm'),
      }}
    />
  );
}
