import { FormSelect, FormText } from '@components';
import { MIN_PASSWORD_LENGTH } from '@ecm/core/accounts';
import { useSetupForm } from '@hooks/useSignInForms';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { timeZoneOptions } from '@utils/timeZones';
import { useState } from 'react';
import { CodeFrame } from './parts/connect/CodeFrame';

export function SetupScreen({ route }: ScreenProps<'Setup'>) {
  const t = useT();
  const { form, server } = useSetupForm(route.params);
  const [zones] = useState(() => timeZoneOptions(form.getValues('timeZone')));
  return (
    <CodeFrame
      kind="setup"
      form={form}
      server={server}
      tag={t('setup.tag')}
      heading={t('setup.heading')}
      highlight={t('setup.highlight')}
      intro={t('setup.intro')}
      submitLabel={t('setup.action')}
    >
      <FormText form={form} name="storeName" kind="name" label={t('setup.storeName')} />
      <FormText form={form} name="displayName" kind="name" label={t('setup.yourName')} />
      <FormText form={form} name="email" kind="email" label={t('signIn.email')} />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        label={t('signIn.password')}
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
      />
      <FormSelect form={form} name="timeZone" label={t('setup.timeZone')} options={zones} />
      <FormText
        form={form}
        name="currency"
        kind="code"
        label={t('setup.currency')}
        hint={t('setup.currencyHint')}
        onSubmit={form.submit}
      />
    </CodeFrame>
  );
}
