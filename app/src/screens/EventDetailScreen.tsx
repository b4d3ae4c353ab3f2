import { Banner, Button, Note, PageFrame, Section, ValueRow } from '@components';
import { useEventLook } from '@components/schedule/useEventLook';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useEventExport } from '@hooks/useEventExport';
import { useFormat } from '@hooks/useFormat';
import { useT } from '@i18n';
import type { ScreenProps } from '@navigation/types';
import { EventActions } from '@screens/parts/schedule/EventActions';
import { useEventQuery } from '@store/api/schedule.api';
import { Linking } from 'react-native';

function EventBody({ event }: { event: CalendarEvent }) {
  const t = useT();
  const { timeZone } = useFormat();
  const { icon, title, when, tag } = useEventLook()(event);
  const exporting = useEventExport();
  const { type, allDay, ownerName, assigneeNames, note } = event;
  return (
    <>
      <Banner icon={icon} title={title} meta={t(`calendar.types.${type}`)} tag={tag} />
      <Section caption={t('calendar.details')}>
        <ValueRow label={t('calendar.when')} value={allDay ? when : `${when} (${timeZone})`} />
        {type === 'appointment' && <ValueRow label={t('calendar.owner')} value={ownerName} />}
        {type !== 'vacation' && assigneeNames.length > 0 && (
          <ValueRow label={t('calendar.people')} value={assigneeNames.join(', ')} />
        )}
        {note ? <ValueRow label={t('common.note')} value={note} /> : null}
      </Section>
      <Button
        variant="outline"
        icon="calendar-export"
        label={t('calendar.export')}
        busy={exporting.busy}
        disabled={exporting.refused}
        onPress={() => exporting.run({ ...event, title })}
      />
      {exporting.refused && (
        <Note
          text={t('calendar.exportRefused')}
          action={{ label: t('calendar.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <EventActions event={event} />
    </>
  );
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>) {
  const t = useT();
  const query = useEventQuery(route.params.eventId, { refetchOnMountOrArgChange: true });
  const event = query.currentData;
  return (
    <PageFrame
      title={t(event ? `calendar.types.${event.type}` : 'calendar.title')}
      query={{ ...query, data: event }}
    >
      {event && <EventBody event={event} />}
    </PageFrame>
  );
}
