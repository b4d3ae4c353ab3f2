import { deviceLocales } from '@platform/locale';
import { createFormat, type Format, type Region } from '@utils/format';
import moment from 'moment-timezone';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { translate, useLanguage, useT } from './translate';

/** Serves until a data store has named its own zone and currency. */
const DEVICE_REGION: Region = { timeZone: moment.tz.guess(), currency: 'EUR' };

const FormatContext = createContext(createFormat('en', translate, DEVICE_REGION));

export interface FormatProviderProps {
  region?: Region;
  children: ReactNode;
}

export function FormatProvider({ region = DEVICE_REGION, children }: FormatProviderProps) {
  const language = useLanguage();
  const t = useT();
  const { timeZone, currency } = region;
  const format = useMemo(
    () => createFormat(language, t, { timeZone, currency }, deviceLocales()),
    [language, t, timeZone, currency],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

export const useFormat = (): Format => useContext(FormatContext);
