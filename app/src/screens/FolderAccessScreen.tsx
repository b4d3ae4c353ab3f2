import { FormFrame, Note, PageFrame, useField, useToast } from '@components';
import { INBOX_ID, type RoleLists } from '@ecm/core/files';
import { found } from '@ecm/core/problems';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { AccessFields } from '@screens/parts/files/AccessFields';
import { FolderFacts, type Facts } from '@screens/parts/files/FolderFacts';
import { useChangeFolderMutation } from '@store/api/files.api';
import { z } from 'zod';

const formSchema = z.object({ lists: z.custom<RoleLists>() });

function AccessForm({ path, pathText, roles, me }: Facts) {
  const t = useT();
  const toast = useToast();
  const navigation = useNavigation();
  const [changeFolder] = useChangeFolderMutation();
  const { id, readRoleIds, writeRoleIds } = found(path.at(-1));
  // A list can still name a role that has been deleted since.
  const existing = (ids: string[] | null) =>
    ids && ids.filter(each => roles.some(role => role.id === each));
  const initial = {
    lists: { readRoleIds: existing(readRoleIds), writeRoleIds: existing(writeRoleIds) },
  };
  const form = useSchemaForm(formSchema, initial, async ({ lists }) => {
    await changeFolder({ id, ...lists }).unwrap();
    toast.show(t('access.saved'));
    navigation.goBack();
  });
  const { value, onChange } = useField(form, 'lists');
  const { isAdmin } = me.role;

  const page = {
    title: t('access.title'),
    subtitle: pathText,
    children: (
      <>
        {id === INBOX_ID && <Note icon="inbox" text={t('access.inbox')} />}
        <AccessFields
          caption={t('access.who')}
          above={path.slice(0, -1)}
          roles={roles}
          value={value}
          onChange={isAdmin ? onChange : undefined}
        />
      </>
    ),
  };
  return isAdmin ? <FormFrame {...page} form={form} /> : <PageFrame {...page} />;
}

export function FolderAccessScreen({ route }: ScreenProps<'FolderAccess'>) {
  const t = useT();
  return (
    <FolderFacts title={t('access.title')} folderId={route.params.folderId}>
      {facts => <AccessForm {...facts} />}
    </FolderFacts>
  );
}
