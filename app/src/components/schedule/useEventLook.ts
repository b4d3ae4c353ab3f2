import type { IconName, TagProps } from '@components';
import { daysOf, isOpenShift, type CalendarEvent, type EventType } from '@ecm/core/schedule';
import { useFormat, useT } from '@i18n';
import type { Tone } from '@theme';
import { useZone } from './useZone';

export const EVENT_KINDS: Record<EventType, { icon: IconName; tone: Tone }> = {
  appointment: { icon: 'calendar-clock', tone: 'brand' },
  shift: { icon: 'account-clock-outline', tone: 'gold' },
  vacation: { icon: 'beach', tone: 'success' },
};

const TAG_TONES = {
  open: 'danger',
  draft: 'neutral',
  pending: 'gold',
  approved: 'success',
  rejected: 'danger',
} as const;

export interface EventLook {
  icon: IconName;
  tone: Tone;
  title: string;
  /** With the date. */
  when: string;
  /** Without the date, where the event keeps to one day. */
  hours: string;
  /** The person on a shift. */
  who?: string;
  tag?: TagProps;
}

/** Returns how an event is named and coloured, wherever it is shown. */
export function useEventLook(): (event: CalendarEvent) => EventLook {
  const t = useT();
  const format = useFormat();
  const { zone } = useZone();

  function timing(event: CalendarEvent): Pick<EventLook, 'when' | 'hours'> {
    const { start, end, allDay } = event;
    const days = daysOf(event, zone);
    if (days.start !== days.end) {
      const when = [start, end].map(allDay ? format.day : format.dateTime).join(' – ');
      return { when, hours: when };
    }
    const hours = allDay ? t('calendar.allDay') : `${format.time(start)} – ${format.time(end)}`;
    return { when: `${format.day(start)}, ${hours}`, hours };
  }

  return event => {
    const { type } = event;
    const state = isOpenShift(event) ? 'open' : event.status;
    return {
      ...EVENT_KINDS[type],
      ...timing(event),
      title: type === 'vacation' ? t('vacation.of', { name: event.ownerName }) : event.title,
      who: type === 'shift' ? event.assigneeNames[0] : undefined,
      tag:
        state === 'published'
          ? undefined
          : { label: t(`calendar.tags.${state}`), tone: TAG_TONES[state] },
    };
  };
}
