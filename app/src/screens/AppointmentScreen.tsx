import {
  FormFrame,
  FormMultiSelect,
  FormSwitch,
  FormText,
  PageFrame,
  Section,
  Text,
  useField,
} from '@components';
import { PeriodFields } from '@components/schedule/PeriodFields';
import { useZone } from '@components/schedule/useZone';
import { checkEvent, type CalendarEvent } from '@ecm/core/schedule';
import { usePeopleOptions } from '@hooks/usePeopleOptions';
import { useSchemaForm } from '@hooks/useSchemaForm';
import { useShownDate } from '@hooks/useShownDate';
import { useViewer } from '@hooks/useViewer';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  useChangeEventMutation,
  useCreateEventMutation,
  useEventQuery,
} from '@store/api/schedule.api';
import {
  appointmentFormSchema,
  appointmentValues,
  movedEnd,
  toAppointment,
} from '@utils/schedule-forms';

function AppointmentForm({ date, event }: { date: string; event?: CalendarEvent }) {
  const t = useT();
  const navigation = useNavigation();
  const { zone } = useZone();
  const { userId } = useViewer();
  const [create] = useCreateEventMutation();
  const [change] = useChangeEventMutation();
  const people = usePeopleOptions(
    ({ id, status }) => event?.assigneeIds.includes(id) || (status === 'active' && id !== userId),
  );
  const form = useSchemaForm(
    appointmentFormSchema,
    appointmentValues(zone, date, event),
    async typed => {
      const fields = toAppointment(typed, zone, event);
      const appointment = { type: 'appointment', ...fields } as const;
      checkEvent(appointment);
      await (event ? change({ id: event.id, ...fields }) : create(appointment)).unwrap();
      navigation.goBack();
    },
  );
  const allDay = useField(form, 'allDay').value;
  const days = { start: useField(form, 'start'), end: useField(form, 'end') };
  const startTime = useField(form, 'startTime');
  const endTime = useField(form, 'endTime');

  function moveStart(time: string): void {
    const from = { date: days.start.value, time: startTime.value };
    const end = movedEnd(from, { ...from, time }, { date: days.end.value, time: endTime.value });
    startTime.onChange(time);
    days.end.onChange(end.date);
    endTime.onChange(end.time);
  }
  const times = { startTime: { ...startTime, onChange: moveStart }, endTime };

  return (
    <FormFrame title={t(event ? 'calendar.edit' : 'calendar.add')} form={form}>
      <Section caption={t('calendar.types.appointment')}>
        <FormText form={form} name="title" label={t('calendar.eventTitle')} />
        <FormSwitch form={form} name="allDay" label={t('calendar.allDay')} />
        <PeriodFields {...days} {...(!allDay && times)} />
        {!allDay && <Text variant="meta">{t('calendar.zone', { zone: zone.name })}</Text>}
      </Section>
      <Section caption={t('calendar.details')}>
        {people.length > 0 && (
          <FormMultiSelect
            form={form}
            name="assigneeIds"
            label={t('calendar.people')}
            hint={t('calendar.peopleHint')}
            options={people}
          />
        )}
        <FormText form={form} name="note" kind="multiline" label={t('common.note')} />
      </Section>
    </FormFrame>
  );
}

export function AppointmentScreen({ route }: ScreenProps<'Appointment'>) {
  const t = useT();
  const eventId = route.params?.eventId;
  const date = useShownDate(route.params?.date);
  const query = useEventQuery(eventId ?? skipToken);
  return eventId && !query.data ? (
    <PageFrame title={t('calendar.edit')} query={query} />
  ) : (
    <AppointmentForm date={date} event={query.data} />
  );
}
