import {
  FormFrame,
  FormSelect,
  FormText,
  PageFrame,
  Section,
  useSchemaForm,
  useToast,
} from '@components';
import { storeChangeSchema, type DataStore } from '@ecm/core/accounts';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useChangeStoreMutation, useDataStoreQuery } from '@store/api/accounts.api';
import { timeZoneOptions } from '@utils/timeZones';
import { useMemo } from 'react';

function StoreForm({
  store: { name, timeZone, currency },
  onDone,
}: {
  store: DataStore;
  onDone: () => void;
}) {
  const t = useT();
  const toast = useToast();
  const [changeStore] = useChangeStoreMutation();
  const zones = useMemo(() => timeZoneOptions(timeZone), [timeZone]);
  const form = useSchemaForm(storeChangeSchema, { name, timeZone, currency }, async change => {
    await changeStore(change).unwrap();
    toast.show(t('settings.saved'));
    onDone();
  });
  return (
    <FormFrame title={t('settings.store')} form={form}>
      <Section caption={t('settings.organisation')}>
        <FormText form={form} name="name" kind="name" label={t('common.name')} />
        <FormSelect
          form={form}
          name="timeZone"
          label={t('settings.timeZone')}
          hint={t('settings.timeZoneHint')}
          options={zones}
        />
        <FormText
          form={form}
          name="currency"
          kind="code"
          label={t('settings.currency')}
          hint={t('settings.currencyHint')}
          onSubmit={form.submit}
        />
      </Section>
    </FormFrame>
  );
}

export function StoreFormScreen({ navigation }: ScreenProps<'StoreForm'>) {
  const t = useT();
  const query = useDataStoreQuery();
  return query.data ? (
    <StoreForm store={query.data} onDone={navigation.goBack} />
  ) : (
    <PageFrame title={t('settings.store')} query={query} />
  );
}
