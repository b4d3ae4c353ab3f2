import { ItemRow, type ItemRowProps } from '@components';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useEventLook } from './useEventLook';

export interface EventRowProps extends Pick<ItemRowProps, 'onPress' | 'flat' | 'children'> {
  event: CalendarEvent;
  /** Leaves out the date, under a heading that names the day. */
  underDay?: boolean;
}

export function EventRow({ event, underDay, ...row }: EventRowProps) {
  const { when, hours, who, ...look } = useEventLook()(event);
  const meta = [underDay ? hours : when, who].filter(Boolean).join(' · ');
  return <ItemRow {...look} {...row} meta={meta} edge={look.tone} />;
}
