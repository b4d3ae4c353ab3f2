import {
  Button,
  FailureView,
  FormFrame,
  FormSwitch,
  FormText,
  PageFrame,
  QueryView,
  Section,
  useDialogs,
  useField,
  useSchemaForm,
} from '@components';
import { SetRights } from '@components/accounts/SetRights';
import { ANY_RECORD_SET, newRoleSchema, type NewRole, type Role } from '@ecm/core/accounts';
import { useOffline } from '@hooks/useOffline';
import { useRoleName } from '@hooks/useRoleName';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import {
  useChangeRoleMutation,
  useCreateRoleMutation,
  useDeleteRoleMutation,
  useRolesQuery,
} from '@store/api/accounts.api';
import { useRecordSetsQuery } from '@store/api/records.api';
import { useState } from 'react';

const BLANK: NewRole = {
  name: '',
  isAdmin: false,
  managesFiles: false,
  permissions: [{ recordSetId: ANY_RECORD_SET, canRead: false, canWrite: false }],
};

function RoleForm({ role, onDone }: { role?: Role; onDone: () => void }) {
  const t = useT();
  const dialogs = useDialogs();
  const offline = useOffline();
  const roleName = useRoleName();
  const sets = useRecordSetsQuery();
  const [createRole] = useCreateRoleMutation();
  const [changeRole] = useChangeRoleMutation();
  const [deleteRole] = useDeleteRoleMutation();

  const [initial] = useState<NewRole>(role ? { ...role, name: roleName(role) } : BLANK);
  const form = useSchemaForm(newRoleSchema, initial, async values => {
    // Saving a built-in name's translation would fix it in one language for everyone.
    const name = values.name === initial.name ? undefined : values.name;
    await (role ? changeRole({ id: role.id, ...values, name }) : createRole(values)).unwrap();
    onDone();
  });
  const isAdmin = useField(form, 'isAdmin').value;
  const permissions = useField(form, 'permissions');

  async function remove(id: string): Promise<void> {
    const question = {
      title: t('roles.deleteTitle', { name: initial.name }),
      consequences: [t('roles.deleteHint')],
      confirmLabel: t('common.delete'),
    };
    if (
      await dialogs.confirm({ ...question, danger: true, action: () => deleteRole(id).unwrap() })
    ) {
      form.reset();
      onDone();
    }
  }

  return (
    <FormFrame title={t(role ? 'roles.edit' : 'roles.add')} form={form}>
      <Section caption={t('users.role')}>
        <FormText form={form} name="name" label={t('common.name')} />
        <FormSwitch
          form={form}
          name="isAdmin"
          label={t('roles.isAdmin')}
          hint={t('roles.isAdminHint')}
        />
        {!isAdmin && (
          <FormSwitch
            form={form}
            name="managesFiles"
            label={t('roles.managesFiles')}
            hint={t('roles.managesFilesHint')}
          />
        )}
      </Section>
      {!isAdmin && (
        <Section caption={t('menu.recordSets')}>
          <QueryView query={sets}>
            <SetRights {...permissions} sets={sets.data ?? []} />
          </QueryView>
        </Section>
      )}
      {role && (
        <Button
          variant="dangerOutline"
          icon="trash-can-outline"
          label={t('roles.delete')}
          disabled={offline}
          onPress={() => remove(role.id)}
        />
      )}
    </FormFrame>
  );
}

export function RoleFormScreen({ navigation, route }: ScreenProps<'RoleForm'>) {
  const t = useT();
  const query = useRolesQuery();
  const roleId = route.params?.roleId;
  const found = query.data?.find(({ id }) => id === roleId);
  // The form stays while its role is being deleted.
  const [role, setRole] = useState(found);
  if (found && !role) {
    setRole(found);
  }
  if (roleId && !role) {
    return (
      <PageFrame title={t('roles.edit')} query={query}>
        <FailureView error={{ code: 'not_found' }} />
      </PageFrame>
    );
  }
  return <RoleForm role={role} onDone={navigation.goBack} />;
}
