import {
  Banner,
  Button,
  Card,
  Divider,
  MenuRow,
  PageFrame,
  Section,
  useDialogs,
} from '@components';
import { displayNameSchema } from '@ecm/core/accounts';
import { useLanguagePicker } from '@hooks/useLanguagePicker';
import { useRoleName } from '@hooks/useRoleName';
import { useSession } from '@hooks/useSession';
import { useSignOut } from '@hooks/useSignOut';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useChangeMeMutation, useDataStoreQuery } from '@store/api/accounts.api';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const t = useT();
  const dialogs = useDialogs();
  const roleName = useRoleName();
  const language = useLanguagePicker();
  const signOut = useSignOut();
  const { me, profile } = useSession();
  const { data: store } = useDataStoreQuery();
  const [changeMe] = useChangeMeMutation();

  const rename = () =>
    dialogs.prompt({
      title: t('settings.yourName'),
      label: t('common.name'),
      kind: 'name',
      initial: me?.displayName,
      schema: displayNameSchema,
      action: displayName => changeMe({ displayName }).unwrap(),
    });

  return (
    <PageFrame
      title={t('menu.settings')}
      banner={me && <Banner title={me.displayName} meta={me.email} tag={roleName(me.role)} />}
    >
      <Section flush caption={t('settings.device')}>
        <MenuRow
          icon="translate"
          label={t('settings.language')}
          hint={language.name}
          onPress={language.pick}
        />
        <Divider />
        <MenuRow
          icon="server-outline"
          label={t('settings.server')}
          hint={profile && `${profile.label}\n${profile.baseUrl}`}
          onPress={() => navigation.navigate('Servers')}
        />
      </Section>
      <Section flush caption={t('settings.account')}>
        <MenuRow
          icon="account-edit-outline"
          label={t('settings.yourName')}
          hint={me?.displayName}
          onPress={rename}
        />
        <Divider />
        <MenuRow
          icon="lock-outline"
          label={t('settings.password')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Section>
      {me?.role.isAdmin && (
        <Section flush caption={t('settings.organisation')}>
          <MenuRow
            icon="office-building-outline"
            tone="gold"
            label={t('settings.store')}
            hint={store && [store.name, store.timeZone, store.currency].join(' · ')}
            onPress={() => navigation.navigate('StoreForm')}
          />
        </Section>
      )}
      <Card flush>
        <MenuRow
          icon="information-outline"
          label={t('about.title')}
          hint={t('about.hint')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Button
        variant="dangerOutline"
        icon="logout"
        label={t('menu.signOut')}
        onPress={() => void signOut()}
      />
    </PageFrame>
  );
}
