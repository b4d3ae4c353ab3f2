import type { Language } from '@ecm/core/common';

/** English elsewhere has the day first and a 24-hour clock, as in Britain. */
const ENGLISH_BY_REGION: Record<string, string> = {
  US: 'en',
  PH: 'en',
  AU: 'en-AU',
  CA: 'en-CA',
  IN: 'en-IN',
  NZ: 'en-NZ',
};

/** The locale for dates and times: the language's own, and for English that of the device's region. */
export function dateLocale(language: Language, deviceTags: readonly string[]): string {
  if (language !== 'en') {
    return language;
  }
  const [first = 'en'] = deviceTags;
  const region = /[-_]([A-Z]{2}|\d{3})(?![A-Za-z])/.exec(first)?.[1];
  return first === 'en' ? 'en' : (ENGLISH_BY_REGION[region ?? ''] ?? 'en-GB');
}
