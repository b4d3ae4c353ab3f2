import { FormFrame, FormText, Note, Section, useField, useSchemaForm } from '@components';
import { newApiTokenSchema } from '@ecm/core/accounts';
import { API_PATH } from '@ecm/core/common';
import { useSession } from '@hooks/useSession';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useCreateApiTokenMutation } from '@store/api/accounts.api';
import { RoleSelect } from './parts/accounts/RoleSelect';
import { SecretDialog } from './parts/accounts/SecretDialog';

export function ApiTokenFormScreen({ navigation }: ScreenProps<'ApiTokenForm'>) {
  const t = useT();
  const { profile } = useSession();
  const [createToken, { data: issued }] = useCreateApiTokenMutation();
  const form = useSchemaForm(newApiTokenSchema, { name: '', roleId: 'member' }, token =>
    createToken(token).unwrap(),
  );
  const role = useField(form, 'roleId');
  return (
    <FormFrame title={t('tokens.add')} form={form} saveLabel={t('common.create')}>
      <Section caption={t('tokens.system')}>
        <FormText form={form} name="name" label={t('common.name')} onSubmit={form.submit} />
        <RoleSelect {...role} />
      </Section>
      <Note tone="brand" text={t('tokens.explanation')} />
      {issued && (
        <SecretDialog
          icon="key-outline"
          title={issued.name}
          message={t('tokens.shownOnce')}
          values={[
            { label: t('tokens.token'), value: issued.token },
            { label: t('tokens.address'), value: `${profile?.baseUrl}${API_PATH}` },
          ]}
          text={issued.token}
          onClosed={navigation.goBack}
        />
      )}
    </FormFrame>
  );
}
