import { credentialsSchema } from '@ecm/core/accounts';
import { invitationFormSchema, likelyCurrency, setupFormSchema } from '@ecm/core/connect';
import { useLanguage } from '@i18n';
import type { CodeParams } from '@navigation/routes/connect.routes';
import { deviceLocales } from '@platform/locale';
import type { ServerProfile } from '@services/profiles.service';
import { sessionsService } from '@services/sessions.service';
import { useAppDispatch } from '@store/hooks';
import { signIn } from '@store/profiles.thunks';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useCodeForm } from './useCodeForm';
import { useSchemaForm } from './useSchemaForm';

export function useSignInForm(profile: ServerProfile) {
  const dispatch = useAppDispatch();
  const initial = { email: profile.me?.email ?? '', password: '' };
  return useSchemaForm(credentialsSchema, initial, credentials =>
    dispatch(signIn(profile, credentials)),
  );
}

export const useInvitationForm = (link: CodeParams) =>
  useCodeForm({
    schema: invitationFormSchema,
    link,
    initial: { password: '' },
    redeem: (baseUrl, { code, password }) =>
      sessionsService.acceptInvitation(baseUrl, { code, password }),
  });

function deviceRegion(): { timeZone: string; currency: string } {
  const timeZone = moment.tz.guess();
  const countries = moment.tz.zone(timeZone)?.countries() ?? [];
  return { timeZone, currency: likelyCurrency(countries, deviceLocales()[0] ?? '') };
}

export function useSetupForm(link: CodeParams) {
  const language = useLanguage();
  const [region] = useState(deviceRegion);
  return useCodeForm({
    schema: setupFormSchema,
    link,
    initial: { storeName: '', displayName: '', email: '', password: '', ...region },
    redeem: (baseUrl, { address: _, ...setup }) =>
      sessionsService.setUp(baseUrl, { ...setup, language }),
  });
}
