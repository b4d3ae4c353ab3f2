import { useZone } from '@components/schedule/useZone';
import { daysOfMonth, mondayOf, monthOf, weekPeriod } from '@ecm/core/schedule';
import { useEventsQuery } from '@store/api/schedule.api';
import { everyDayTouched, groupByDay } from '@utils/agenda';
import { useMemo } from 'react';

/** The events in the whole weeks of a date's month. All three views share this one request. */
export function useCalendarMonth(date: string) {
  const { zone } = useZone();
  const month = daysOfMonth(monthOf(date));
  const from = mondayOf(month.from);
  const to = weekPeriod(mondayOf(month.to)).end;
  const query = useEventsQuery({ from, to }, { refetchOnMountOrArgChange: true });
  const data = query.currentData;
  const byDay = useMemo(() => {
    const planned = (data ?? []).filter(event => event.status !== 'rejected');
    return groupByDay(planned, { start: from, end: to }, everyDayTouched(zone));
  }, [data, from, to, zone]);
  return { query: { ...query, data }, byDay };
}
