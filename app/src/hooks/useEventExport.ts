import { useToast } from '@components';
import { useT } from '@i18n';
import { calendarAccess, exportEvent } from '@platform/device-calendar';
import type { ExportedEvent } from '@utils/ics';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Exports to the device's calendar, and knows whether access to it has been refused. */
export function useEventExport() {
  const t = useT();
  const toast = useToast();
  const [refused, setRefused] = useState(false);
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    const look = () =>
      calendarAccess().then(access => access !== 'unknown' && setRefused(access === 'refused'));
    void look();
    // Access is given in the device's settings, from where the user comes back.
    const listener = AppState.addEventListener('change', state => state === 'active' && look());
    return () => listener.remove();
  }, []);

  async function run(event: ExportedEvent): Promise<void> {
    setBusy(true);
    const outcome = await exportEvent(event).catch(toast.fail);
    setBusy(false);
    if (outcome === 'refused') {
      setRefused(true);
    } else if (outcome) {
      toast.show(t(outcome === 'exported' ? 'calendar.exported' : 'calendar.exportNowhere'));
    }
  }

  return { refused, busy, run };
}
