import { SECOND_MS } from '@ecm/core/common';
import { useEffect, useState } from 'react';

const TICK_MS = 10 * SECOND_MS;

/** Counts on from the server's last word on the time, so that the device's clock plays no part. */
export function useServerNow(told: string): number {
  const [passed, setPassed] = useState({ since: told, ms: 0 });
  useEffect(() => {
    const heard = Date.now();
    const timer = setInterval(() => setPassed({ since: told, ms: Date.now() - heard }), TICK_MS);
    return () => clearInterval(timer);
  }, [told]);
  return Date.parse(told) + (passed.since === told ? passed.ms : 0);
}
