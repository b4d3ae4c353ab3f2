import { FormFrame, FormText, Section, useField, useToast } from '@components';
import { PeriodFields } from '@components/schedule/PeriodFields';
import { useZone } from '@components/schedule/useZone';
import { checkEvent } from '@ecm/core/schedule';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useCreateEventMutation } from '@store/api/schedule.api';
import { vacationFormSchema } from '@utils/schedule-forms';

export function VacationRequestScreen({ navigation }: ScreenProps<'VacationRequest'>) {
  const t = useT();
  const toast = useToast();
  const { today } = useZone();
  const [create] = useCreateEventMutation();
  const form = useSchemaForm(
    vacationFormSchema,
    { start: today, end: today, note: '' },
    async typed => {
      const request = { type: 'vacation', ...typed } as const;
      checkEvent(request);
      await create(request).unwrap();
      toast.show(t('vacation.sent'));
      navigation.goBack();
    },
  );
  const days = { start: useField(form, 'start'), end: useField(form, 'end') };
  return (
    <FormFrame title={t('vacation.request')} form={form} saveLabel={t('vacation.send')}>
      <Section caption={t('vacation.title')}>
        <PeriodFields {...days} />
        <FormText
          form={form}
          name="note"
          kind="multiline"
          label={t('common.note')}
          hint={t('vacation.noteHint')}
        />
      </Section>
    </FormFrame>
  );
}
