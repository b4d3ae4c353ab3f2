import { FormText } from '@components';
import { MIN_PASSWORD_LENGTH } from '@ecm/core/accounts';
import { useInvitationForm } from '@hooks/useSignInForms';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { CodeFrame } from './parts/connect/CodeFrame';

export function InvitationScreen({ route }: ScreenProps<'Invitation'>) {
  const t = useT();
  const { form, server } = useInvitationForm(route.params);
  return (
    <CodeFrame
      kind="invite"
      form={form}
      server={server}
      tag={t('joining.tag')}
      heading={t('joining.heading')}
      highlight={t('joining.highlight')}
      submitLabel={t('joining.action')}
    >
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        label={t('password.new')}
        hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
        onSubmit={form.submit}
      />
    </CodeFrame>
  );
}
