import { toIcs } from '@utils/ics';
import type * as phone from './device-calendar';
import { shareText } from './share';

export const calendarAccess: typeof phone.calendarAccess = async () => 'granted';

export const exportEvent: typeof phone.exportEvent = async event => {
  await shareText({
    name: `${event.title}.ics`,
    type: 'text/calendar',
    text: toIcs(event, new Date()),
  });
  return 'exported';
};
