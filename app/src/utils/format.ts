import type { Language } from '@ecm/core/common';
import type { Translate } from '@i18n';
import moment from 'moment-timezone';
import { dateLocale } from './date-locale';

export interface Region {
  timeZone: string;
  currency: string;
}

export interface Format extends Region {
  /** Of dates and times, such as `de` or `en-GB`. */
  locale: string;
  /** Takes a plain date, which never shifts, or an instant. So do `longDay` and `month`. */
  day(value: string): string;
  longDay(value: string): string;
  month(value: string): string;
  /** Takes an instant or `HH:mm`. */
  time(value: string): string;
  dateTime(instant: string): string;
  ago(instant: string): string;
  number(value: number): string;
  money(cents: number): string;
  bytes(size: number): string;
  duration(minutes: number): string;
}

const KILOBYTE = 1024;

export function createFormat(
  language: Language,
  t: Translate,
  region: Region,
  deviceTags: readonly string[] = [],
): Format {
  const locale = dateLocale(language, deviceTags);
  const at = (value: string) =>
    (value.includes('T')
      ? moment.tz(value, region.timeZone)
      : moment.utc(value, ['YYYY-MM-DD', 'YYYY-MM', 'HH:mm'], true)
    ).locale(locale);
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 15 });
  const sizes = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const amounts = new Intl.NumberFormat(language, {
    style: 'currency',
    currency: region.currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const units = t('common.byteUnits').split(' ');

  return {
    ...region,
    locale,
    day: value => at(value).format('ll'),
    longDay: value => at(value).format('dddd, LL'),
    month: value => at(value).format('MMMM YYYY'),
    time: value => at(value).format('LT'),
    dateTime: instant => at(instant).format('ll, LT'),
    // A server's clock may be a little ahead of the device's.
    ago: instant => at(instant).from(moment.max(moment(), moment(instant))),
    number: value => numbers.format(value),
    money: cents => amounts.format(cents / 100),
    bytes(size) {
      const step = Math.min(Math.floor(Math.log2(Math.max(size, 1)) / 10), units.length - 1);
      return `${sizes.format(size / KILOBYTE ** step)} ${units[step]}`;
    },
    duration: minutes =>
      t('common.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 }),
  };
}
