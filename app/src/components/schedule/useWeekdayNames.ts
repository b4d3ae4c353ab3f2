import { useLanguage } from '@i18n';
import moment from 'moment';

/** The seven names, from Monday. */
export function useWeekdayNames(length: 'long' | 'short'): string[] {
  const locale = moment.localeData(useLanguage());
  const fromSunday = length === 'long' ? locale.weekdays() : locale.weekdaysShort();
  return [...fromSunday.slice(1), ...fromSunday.slice(0, 1)];
}
