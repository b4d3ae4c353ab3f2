import { Button, FormFrame, FormText, PageFrame, Section, Text, useDialogs } from '@components';
import type { Role } from '@ecm/core/accounts';
import type { RecordSet, SetTemplate } from '@ecm/core/records';
import { designValues, useDesignForm, type DesignForm } from '@hooks/useDesignForm';
import { useLastLoaded } from '@hooks/useLastLoaded';
import { useOffline } from '@hooks/useOffline';
import { useRecordSet } from '@hooks/useRecordSet';
import { errorText, useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { DesignAccess } from '@screens/parts/records/DesignAccess';
import { DesignFields } from '@screens/parts/records/DesignFields';
import { TemplateButton } from '@screens/parts/records/TemplateButton';
import { useRolesQuery } from '@store/api/accounts.api';
import { useDeleteRecordSetMutation } from '@store/api/records.api';
import { joinQueries } from '@utils/joinQueries';

function DeleteSet({ set, form }: { set: RecordSet; form: DesignForm }) {
  const t = useT();
  const dialogs = useDialogs();
  const offline = useOffline();
  const navigation = useNavigation();
  const [remove] = useDeleteRecordSetMutation();

  async function confirmDelete() {
    const deleted = await dialogs.confirm({
      title: t('designer.deleteTitle', { name: set.name }),
      consequences: [t('entry.deleteIsFinal')],
      confirmLabel: t('common.delete'),
      icon: 'delete-outline',
      danger: true,
      action: async () => {
        await remove(set.id).unwrap();
        // Changes to a deleted set are nothing to ask about on leaving.
        form.reset(form.getValues());
      },
    });
    if (deleted) {
      navigation.goBack();
    }
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        label={t('designer.delete')}
        disabled={offline || set.itemCount > 0}
        onPress={confirmDelete}
      />
      {set.itemCount > 0 && (
        <Text variant="meta" center>
          {errorText({ code: 'record_set_not_empty' })}
        </Text>
      )}
    </>
  );
}

function Design({ title, roles, set }: { title: string; roles: Role[]; set?: RecordSet }) {
  const t = useT();
  const navigation = useNavigation();
  const form = useDesignForm(roles, set, () => navigation.goBack());
  const startFrom = (template: SetTemplate) =>
    form.reset(designValues(roles, template), { keepDefaultValues: true });
  return (
    <FormFrame title={title} subtitle={set?.name} form={form}>
      {!set && <TemplateButton replaces={form.dirty} onChoose={startFrom} />}
      <Section caption={t('designer.set')}>
        <FormText form={form} name="name" label={t('common.name')} />
        <FormText
          form={form}
          name="category"
          label={t('designer.category')}
          hint={t('designer.categoryHint')}
        />
      </Section>
      <DesignAccess form={form} roles={roles} />
      <DesignFields form={form} hasEntries={Boolean(set?.itemCount)} />
      {set && <DeleteSet set={set} form={form} />}
    </FormFrame>
  );
}

export function RecordSetEditScreen({ route }: ScreenProps<'RecordSetEdit'>) {
  const t = useT();
  const recordSetId = route.params?.recordSetId;
  const rolesQuery = useRolesQuery();
  const setQuery = useRecordSet(recordSetId);
  const roles = useLastLoaded(rolesQuery.data);
  const set = useLastLoaded(setQuery.data);
  const title = t(recordSetId ? 'designer.edit' : 'designer.new');

  return roles && (set || !recordSetId) ? (
    <Design title={title} roles={roles} set={set} />
  ) : (
    <PageFrame title={title} query={recordSetId ? joinQueries(rolesQuery, setQuery) : rolesQuery} />
  );
}
