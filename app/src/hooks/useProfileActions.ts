import { useDialogs, useToast } from '@components';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import type { ServerProfile } from '@services/profiles.service';
import { scopesOf } from '@services/user-data';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { deleteProfile } from '@store/profiles.thunks';
import { selectProfiles } from '@store/session.selectors';
import { profileChosen } from '@store/slices/profiles.slice';
import { useSession } from './useSession';
import { useWipeWarning } from './useWipeWarning';

export function useProfileActions(profile: ServerProfile, isSignedInThere: boolean) {
  const t = useT();
  const dialogs = useDialogs();
  const toast = useToast();
  const warn = useWipeWarning();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isGuest = useSession().status !== 'signedIn';
  const others = useAppSelector(selectProfiles).filter(({ id }) => id !== profile.id);

  /** Every other case replaces the stack, which the shell does. */
  function choose(): void {
    dispatch(profileChosen(profile.id));
    if (isGuest && !isSignedInThere) {
      navigation.navigate('SignIn');
    } else if (profile.isActive) {
      navigation.goBack();
    }
  }

  async function remove(): Promise<void> {
    const isSure = await dialogs.confirm({
      title: t('servers.deleteTitle', { label: profile.label }),
      icon: 'delete-outline',
      consequences: await warn(scopesOf(profile)),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isSure) {
      return;
    }
    const needsSuccessor = profile.isActive && others.length > 0;
    const successorId = needsSuccessor
      ? await dialogs.choose({
          title: t('servers.pickAnother'),
          message: t('servers.pickAnotherHint', { label: profile.label }),
          icon: 'swap-horizontal',
          options: others.map(({ id, label, baseUrl }) => ({
            value: id,
            label,
            hint: baseUrl,
            icon: 'server',
          })),
        })
      : undefined;
    if (successorId || !needsSuccessor) {
      await dispatch(deleteProfile(profile, successorId)).catch(toast.fail);
    }
  }

  return {
    choose,
    remove,
    edit: () => navigation.navigate('ServerForm', { profileId: profile.id }),
  };
}
