import { useDialogs } from '@components';
import { findTwin, profileFormSchema, type Reachable } from '@ecm/core/connect';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { ownAddress } from '@platform/own-address';
import { apiError } from '@services/api-error';
import type { ServerProfile } from '@services/profiles.service';
import { scopesOf } from '@services/user-data';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { addProfile, moveProfile, renameProfile } from '@store/profiles.thunks';
import { selectProfiles } from '@store/session.selectors';
import { profileChosen } from '@store/slices/profiles.slice';
import { useEffect, useEffectEvent } from 'react';
import { useAddressTest } from './useAddressTest';
import { useSchemaForm } from './useSchemaForm';
import { useSession } from './useSession';
import { useWhileShown } from './useWhileShown';
import { useWipeWarning } from './useWipeWarning';

/** Adds or edits a profile. Saving tests first, unless that address has just passed. */
export function useServerForm({ navigation, route: { params } }: ScreenProps<'ServerForm'>) {
  const t = useT();
  const dialogs = useDialogs();
  const warn = useWipeWarning();
  const dispatch = useAppDispatch();
  const whileShown = useWhileShown();
  const isGuest = useSession().status !== 'signedIn';
  const profiles = useAppSelector(selectProfiles);
  const profile = profiles.find(({ id }) => id === params?.profileId);
  const others = profiles.filter(other => other !== profile);
  const offered = others.some(({ baseUrl }) => baseUrl === ownAddress()) ? undefined : ownAddress();

  const initial = {
    label: profile?.label ?? params?.label ?? '',
    address: params?.address ?? profile?.baseUrl ?? offered ?? '',
  };
  const form = useSchemaForm(profileFormSchema, initial, ({ label, address }): Promise<void> =>
    profile ? update(profile, label || profile.label, address) : add(label, address),
  );
  const test = useAddressTest(form.watch('address'));
  const passed = test.verdict?.result === 'reachable' ? test.verdict : undefined;
  const isOther = (verdict?: Reachable): boolean =>
    Boolean(profile && verdict && verdict.health.serverId !== profile.serverId);

  async function add(label: string, address: string): Promise<void> {
    const { id } = await dispatch(addProfile(passed ?? (await test.pass(address)), label));
    if (isGuest) {
      dispatch(profileChosen(id));
      navigation.replace('SignIn');
    } else {
      navigation.popTo('Servers');
    }
  }

  async function mayReplace(saved: ServerProfile): Promise<boolean> {
    return dialogs.confirm({
      title: t('servers.replaceTitle'),
      message: t('servers.replaceHint'),
      icon: 'server-security',
      consequences: await warn(scopesOf(saved)),
      confirmLabel: t('servers.replace'),
      danger: true,
    });
  }

  async function update(saved: ServerProfile, label: string, address: string): Promise<void> {
    const verdict = passed ?? (address === saved.baseUrl ? undefined : await test.pass(address));
    if (isOther(verdict) && !(await mayReplace(saved))) {
      throw apiError('cancelled');
    }
    const isMoved = verdict && (verdict.baseUrl !== saved.baseUrl || isOther(verdict));
    await dispatch(isMoved ? moveProfile(saved, verdict, label) : renameProfile(saved.id, label));
    whileShown(navigation.goBack);
  }

  // A remedy on a profile's card opens the form with an address, whose result the user needs to see.
  const testRemedy = useEffectEvent(() => {
    if (profile && params?.address && test.baseUrl) {
      void test.run(test.baseUrl);
    }
  });
  useEffect(() => testRemedy(), []);

  const baseUrl = passed?.baseUrl ?? test.baseUrl;
  const isNewAddress = baseUrl !== undefined && baseUrl !== profile?.baseUrl;
  return {
    form,
    test,
    profile,
    baseUrl,
    twin: isNewAddress
      ? findTwin(others, { baseUrl, serverId: passed?.health.serverId })
      : undefined,
    isOtherServer: isOther(passed),
    needsNewSignIn: isNewAddress && profile?.me !== undefined,
    async runTest(): Promise<void> {
      if ((await form.trigger('address')) && test.baseUrl) {
        await test.run(test.baseUrl);
      }
    },
  };
}
