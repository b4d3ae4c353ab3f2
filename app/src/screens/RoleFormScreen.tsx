import {
  Button,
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
import {
  ANY_RECORD_SET,
  newRoleSchema,
  type NewRole,
  type Role,
  type RoleChange,
  withEditedLines,
} from '@ecm/core/accounts';
import { useEdited } from '@hooks/useEdited';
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
  const roles = useRolesQuery();

  /**
   * Only what was edited, so a save undoes no newer change, such as a set that was closed to the
   * role since, and does not fix a built-in name in one language.
   */
  async function editsTo(
    saved: Role,
    { permissions: lines, ...values }: NewRole,
  ): Promise<RoleChange> {
    const current = (await roles.refetch().unwrap()).find(({ id }) => id === saved.id) ?? saved;
    const edited = Object.entries(values).filter(
      ([key, value]) => value !== initial[key as keyof NewRole],
    );
    return {
      ...Object.fromEntries(edited),
      permissions: withEditedLines(initial.permissions, lines, current.permissions),
    };
  }

  const form = useSchemaForm(newRoleSchema, initial, async values => {
    await (
      role ? changeRole({ id: role.id, ...(await editsTo(role, values)) }) : createRole(values)
    ).unwrap();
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
  const { item, waiting } = useEdited(route.params?.roleId, query, query.data);
  return waiting ? (
    <PageFrame title={t('roles.edit')} query={waiting} />
  ) : (
    <RoleForm role={item} onDone={navigation.goBack} />
  );
}
