import { FormFrame, FormText, Note, Section, useToast } from '@components';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@ecm/core/accounts';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useChangePasswordMutation } from '@store/api/session.api';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const t = useT();
  const toast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm(
    passwordChangeSchema,
    { currentPassword: '', newPassword: '' },
    async change => {
      await changePassword(change).unwrap();
      toast.show(t('password.changed'));
      navigation.goBack();
    },
  );
  return (
    <FormFrame title={t('password.title')} form={form}>
      <Section caption={t('signIn.password')}>
        <FormText
          form={form}
          name="currentPassword"
          kind="password"
          label={t('password.current')}
          onSubmit={() => form.setFocus('newPassword')}
        />
        <FormText
          form={form}
          name="newPassword"
          kind="newPassword"
          label={t('password.new')}
          hint={t('password.hint', { min: MIN_PASSWORD_LENGTH })}
          onSubmit={form.submit}
        />
      </Section>
      <Note tone="brand" text={t('password.endsOthers')} />
    </FormFrame>
  );
}
