import { Button, Row } from '@components';
import { useEventLook } from '@components/schedule/useEventLook';
import { canChangeEvent, type CalendarEvent } from '@ecm/core/schedule';
import { useOffline } from '@hooks/useOffline';
import { useReassign } from '@hooks/useReassign';
import { useViewer } from '@hooks/useViewer';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { useDeleteEventMutation } from '@store/api/schedule.api';
import { DecisionButtons } from './DecisionButtons';
import { DeleteButton } from './DeleteButton';

export interface EventActionsProps {
  event: CalendarEvent;
}

/** The ways in which this user may change an event. */
export function EventActions({ event }: EventActionsProps) {
  const t = useT();
  const navigation = useNavigation();
  const viewer = useViewer();
  const offline = useOffline();
  const reassign = useReassign();
  const { title, when } = useEventLook()(event);
  const [deleteEvent] = useDeleteEventMutation();
  if (!canChangeEvent(event, viewer)) {
    return null;
  }

  const withdraws = event.status === 'pending' && event.ownerId === viewer.userId;
  const edit = () => navigation.navigate('Appointment', { eventId: event.id });
  const isShift = event.type === 'shift';

  return (
    <>
      {event.type === 'vacation' && viewer.isAdmin && <DecisionButtons request={event} />}
      <Row wrap>
        <DeleteButton
          question={withdraws ? t('vacation.withdrawTitle') : t('calendar.deleteTitle', { title })}
          message={when}
          label={withdraws ? t('vacation.withdraw') : undefined}
          remove={() => deleteEvent(event.id).unwrap().then(navigation.goBack)}
        />
        {event.type !== 'vacation' && (
          <Button
            grow
            variant="gold"
            label={t(isShift ? 'shifts.reassign' : 'common.edit')}
            disabled={offline}
            onPress={isShift ? () => reassign(event) : edit}
          />
        )}
      </Row>
    </>
  );
}
