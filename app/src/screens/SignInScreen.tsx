import { Button, Column, EntryFrame, FormText, Note, Text } from '@components';
import { useSession } from '@hooks/useSession';
import { useSignInForm } from '@hooks/useSignInForms';
import { errorText, useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import type { ScreenProps } from '@navigation/types';
import type { ServerProfile } from '@services/profiles.service';
import { useEffect, useState } from 'react';
import { ProfileVerdict } from './parts/connect/ProfileVerdict';

interface SignInFormProps {
  profile: ServerProfile;
  hasExpired: boolean;
}

function SignInForm({ profile, hasExpired }: SignInFormProps) {
  const t = useT();
  const navigation = useNavigation();
  const form = useSignInForm(profile);
  const [needsHelp, setNeedsHelp] = useState(false);
  const { reason } = profile.lastVerdict;
  const isExplained = reason && form.failure === errorText({ code: reason });
  return (
    <EntryFrame
      tag={profile.label}
      heading={t('signIn.heading')}
      highlight={t('signIn.highlight')}
      note={{
        icon: 'server',
        title: t('signIn.changeServer'),
        text: profile.baseUrl,
        onPress: () => navigation.navigate('Servers', undefined, { pop: true }),
      }}
    >
      {hasExpired && !reason && <Note icon="timer-lock-outline" text={t('signIn.expired')} />}
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('signIn.email')}
        onSubmit={() => form.setFocus('password')}
      />
      <FormText
        form={form}
        name="password"
        kind="password"
        label={t('signIn.password')}
        onSubmit={form.submit}
      />
      {reason && <ProfileVerdict profile={profile} />}
      {form.failure && !isExplained ? <Note tone="danger" text={form.failure} /> : null}
      <Button variant="gold" label={t('signIn.action')} busy={form.busy} onPress={form.submit} />
      <Column gap="none">
        {needsHelp ? (
          <Text variant="meta" center>
            {t('signIn.forgotHint')}
          </Text>
        ) : (
          <Button variant="plain" label={t('signIn.forgot')} onPress={() => setNeedsHelp(true)} />
        )}
        <Button
          variant="plain"
          label={t('signIn.haveInvitation')}
          onPress={() => navigation.navigate('Invitation')}
        />
      </Column>
    </EntryFrame>
  );
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { profile, status } = useSession();
  useEffect(() => {
    if (!profile) {
      navigation.popTo('Servers');
    }
  }, [profile, navigation]);
  // The key drops a typed password when the server changes.
  return (
    profile && (
      <SignInForm
        key={`${profile.id} ${profile.baseUrl}`}
        profile={profile}
        hasExpired={status === 'expired'}
      />
    )
  );
}
