import { FormFrame, PageFrame, Row, Section, Text, useField } from '@components';
import { PeriodFields } from '@components/schedule/PeriodFields';
import { useZone } from '@components/schedule/useZone';
import { monthOf, type TimeEntry, type TimeReport } from '@ecm/core/schedule';
import { useEdited } from '@hooks/useEdited';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { DeleteButton } from '@screens/parts/schedule/DeleteButton';
import {
  useAddTimeEntryMutation,
  useCorrectTimeEntryMutation,
  useDeleteTimeEntryMutation,
  useTimeReportQuery,
} from '@store/api/schedule.api';
import { timeEntryFormSchema, timeEntryValues, typedInstant } from '@utils/schedule-forms';

function TimeEntryForm({ report, entry }: { report: TimeReport; entry?: TimeEntry }) {
  const t = useT();
  const navigation = useNavigation();
  const { zone, today } = useZone();
  const [add] = useAddTimeEntryMutation();
  const [correct] = useCorrectTimeEntryMutation();
  const [deleteEntry] = useDeleteTimeEntryMutation();
  const { userId, userName, month } = report;
  const isOpen = entry?.clockOut === null;

  const initial = timeEntryValues(zone, monthOf(today) === month ? today : `${month}-01`, entry);
  const form = useSchemaForm(timeEntryFormSchema(isOpen), initial, async typed => {
    const at = (side: 'clockIn' | 'clockOut') =>
      typedInstant(zone, typed[side], typed[`${side}Time`], entry?.[side]);
    const clockIn = at('clockIn');
    const saving = entry
      ? correct({
          id: entry.id,
          clockIn,
          clockOut: typed.clockOutTime ? at('clockOut') : undefined,
        })
      : add({ userId, clockIn, clockOut: at('clockOut') });
    await saving.unwrap();
    navigation.goBack();
  });
  const period = {
    start: useField(form, 'clockIn'),
    startTime: useField(form, 'clockInTime'),
    end: useField(form, 'clockOut'),
    endTime: { ...useField(form, 'clockOutTime'), hint: isOpen ? t('time.stayOpen') : undefined },
  };

  return (
    <FormFrame
      title={t(entry ? 'time.correctEntry' : 'time.addEntry')}
      subtitle={userName}
      form={form}
    >
      <Section caption={t('calendar.when')}>
        <PeriodFields {...period} />
        <Text variant="meta">{t('calendar.zone', { zone: zone.name })}</Text>
      </Section>
      {entry && (
        <Row>
          <DeleteButton
            question={t('time.deleteTitle')}
            remove={() =>
              deleteEntry(entry.id)
                .unwrap()
                .then(() => form.reset())
                .then(navigation.goBack)
            }
          />
        </Row>
      )}
    </FormFrame>
  );
}

export function TimeEntryScreen({ route }: ScreenProps<'TimeEntry'>) {
  const t = useT();
  const { userId, month, entryId } = route.params;
  const query = useTimeReportQuery({ userId, month });
  const entries = query.data?.days.flatMap(day => day.entries);
  const { item, waiting } = useEdited(entryId, query, entries);
  return query.data && !waiting ? (
    <TimeEntryForm report={query.data} entry={item} />
  ) : (
    <PageFrame title={t('time.report')} query={waiting ?? query} />
  );
}
