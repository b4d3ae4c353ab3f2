import { FormFrame, FormText, Note, Section, useField, useSchemaForm } from '@components';
import { newUserSchema } from '@ecm/core/accounts';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useInviteUserMutation } from '@store/api/accounts.api';
import { InvitationDialog } from './parts/accounts/InvitationDialog';
import { RoleSelect } from './parts/accounts/RoleSelect';

export function InviteUserScreen({ navigation }: ScreenProps<'InviteUser'>) {
  const t = useT();
  const [invite, { data: invited }] = useInviteUserMutation();
  const form = useSchemaForm(
    newUserSchema,
    { email: '', displayName: '', roleId: 'member' },
    user => invite(user).unwrap(),
  );
  const role = useField(form, 'roleId');
  return (
    <FormFrame title={t('users.invite')} form={form} saveLabel={t('users.inviteAction')}>
      <Section caption={t('users.person')}>
        <FormText form={form} name="email" kind="email" label={t('users.email')} />
        <FormText
          form={form}
          name="displayName"
          kind="name"
          label={t('common.name')}
          onSubmit={form.submit}
        />
        <RoleSelect {...role} />
      </Section>
      <Note tone="brand" text={t('users.inviteHint')} />
      {invited && <InvitationDialog user={invited} onClosed={navigation.goBack} />}
    </FormFrame>
  );
}
