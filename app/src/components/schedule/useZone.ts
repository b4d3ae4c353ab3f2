import type { Zone } from '@ecm/core/schedule';
import { zoneOf } from '@ecm/core/zone';
import { useFormat } from '@i18n';
import { useMemo } from 'react';

/** The data store's time zone, with today's date in it. */
export function useZone(): { zone: Zone; today: string } {
  const { timeZone } = useFormat();
  const zone = useMemo(() => zoneOf(timeZone), [timeZone]);
  return { zone, today: zone.dateOf(Date.now()) };
}
