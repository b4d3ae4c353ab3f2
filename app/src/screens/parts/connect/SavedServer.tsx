import { useDialogs } from '@components';
import { ServerCard } from '@components/connect/ServerCard';
import { useLatestRun } from '@hooks/useLatestRun';
import { useProfileActions } from '@hooks/useProfileActions';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import type { ServerProfile } from '@services/profiles.service';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { testProfile } from '@store/profiles.thunks';
import { statusAt } from '@store/session.selectors';
import { useState } from 'react';
import { ProfileVerdict } from './ProfileVerdict';

export function SavedServer({ profile }: { profile: ServerProfile }) {
  const t = useT();
  const dialogs = useDialogs();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(state => statusAt(state, profile) === 'signedIn');
  const { choose, edit, remove } = useProfileActions(profile, isSignedIn);
  const test = useLatestRun();
  const [wasTested, setWasTested] = useState(false);

  const runTest = () =>
    test.run(async cancel => {
      await dispatch(testProfile(profile, cancel));
      setWasTested(true);
    });

  const showMore = () =>
    dialogs.actions({
      title: profile.label,
      actions: [
        { icon: 'pencil-outline', label: t('common.edit'), onPress: edit },
        {
          icon: 'qrcode',
          label: t('servers.connectDevice'),
          onPress: () => navigation.navigate('ConnectDevice', { profileId: profile.id }),
        },
        {
          icon: 'certificate-outline',
          label: t('verdict.certificateSteps'),
          onPress: () => navigation.navigate('Certificate', { address: profile.baseUrl }),
        },
        { icon: 'delete-outline', label: t('common.delete'), danger: true, onPress: remove },
      ],
    });

  return (
    <ServerCard
      profile={profile}
      isSignedIn={isSignedIn}
      testing={test.running}
      onChoose={choose}
      onTest={runTest}
      onCancelTest={test.cancel}
      onMore={showMore}
    >
      {(wasTested || profile.lastVerdict.reason) && <ProfileVerdict profile={profile} />}
    </ServerCard>
  );
}
