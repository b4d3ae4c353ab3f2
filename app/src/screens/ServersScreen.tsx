import { ListFrame } from '@components';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useAppSelector } from '@store/hooks';
import { selectProfiles } from '@store/session.selectors';
import { FirstServer } from './parts/connect/FirstServer';
import { SavedServer } from './parts/connect/SavedServer';

export function ServersScreen({ navigation }: ScreenProps<'Servers'>) {
  const t = useT();
  const profiles = useAppSelector(selectProfiles);
  if (profiles.length === 0) {
    return <FirstServer />;
  }
  return (
    <ListFrame
      title={t('servers.title')}
      subtitle={t('servers.subtitle')}
      actions={[
        {
          icon: 'email-open-outline',
          label: t('signIn.haveInvitation'),
          onPress: () => navigation.navigate('Invitation'),
        },
      ]}
      items={profiles}
      keyOf={profile => profile.id}
      renderItem={profile => <SavedServer profile={profile} />}
      empty={{ icon: 'server', title: t('servers.empty') }}
      add={{ label: t('servers.add'), onPress: () => navigation.navigate('ServerForm') }}
    />
  );
}
