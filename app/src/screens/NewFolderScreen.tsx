import { FormFrame, FormText, Section, useField, useToast } from '@components';
import { folderNameSchema, startingLists, type RoleLists } from '@ecm/core/files';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { AccessFields, INHERITED } from '@screens/parts/files/AccessFields';
import { FolderFacts, type Facts } from '@screens/parts/files/FolderFacts';
import { useCreateFolderMutation } from '@store/api/files.api';
import { z } from 'zod';

const formSchema = z.object({ name: folderNameSchema, lists: z.custom<RoleLists>() });

function NewFolderForm({ path, pathText, roles, me }: Facts) {
  const t = useT();
  const toast = useToast();
  const navigation = useNavigation();
  const [create] = useCreateFolderMutation();
  const parentId = path.at(-1)?.id;
  const { isAdmin } = me.role;
  const initial = { name: '', lists: parentId ? INHERITED : (startingLists(me.role) as RoleLists) };
  const form = useSchemaForm(formSchema, initial, async ({ name, lists }) => {
    await create({ name, parentId, ...(isAdmin && lists) }).unwrap();
    toast.show(t('files.created', { name }));
    navigation.goBack();
  });
  const { value, onChange } = useField(form, 'lists');
  return (
    <FormFrame
      title={t('files.newFolder')}
      subtitle={pathText || t('files.top')}
      form={form}
      saveLabel={t('common.create')}
    >
      <Section caption={t('files.folder')}>
        <FormText
          autoFocus
          form={form}
          name="name"
          label={t('common.name')}
          onSubmit={form.submit}
        />
      </Section>
      <AccessFields
        caption={t('access.whoWill')}
        above={path}
        roles={roles}
        value={value}
        onChange={isAdmin ? onChange : undefined}
      />
    </FormFrame>
  );
}

export function NewFolderScreen({ route }: ScreenProps<'NewFolder'>) {
  const t = useT();
  return (
    <FolderFacts title={t('files.newFolder')} folderId={route.params?.parentId ?? null}>
      {facts => <NewFolderForm {...facts} />}
    </FolderFacts>
  );
}
