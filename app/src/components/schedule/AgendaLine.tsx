import { Caption } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useFormat } from '@i18n';
import type { AgendaEntry } from '@utils/agenda';
import { EventRow } from './EventRow';

export interface AgendaLineProps {
  entry: AgendaEntry;
  onPress: (event: CalendarEvent) => void;
}

/** A day's heading, or one event below it. */
export function AgendaLine({ entry: { day, event }, onPress }: AgendaLineProps) {
  const format = useFormat();
  return event ? (
    <EventRow underDay event={event} onPress={() => onPress(event)} />
  ) : (
    <Caption>{format.longDay(day)}</Caption>
  );
}
