import { useDialogs, useToast } from '@components';
import { useZone } from '@components/schedule/useZone';
import { isOpenShift, weekFrom, weekPeriod } from '@ecm/core/schedule';
import { useT } from '@i18n';
import {
  useEventsQuery,
  useGenerateWeekMutation,
  usePublishWeekMutation,
} from '@store/api/schedule.api';
import { agendaOf, firstDayOnly, groupByDay } from '@utils/agenda';
import { useMemo } from 'react';

/** The shifts that begin in a week, and the two steps of planning them. */
export function useWeekPlan(weekStart: string) {
  const t = useT();
  const toast = useToast();
  const dialogs = useDialogs();
  const { zone } = useZone();
  const query = useEventsQuery(
    { from: weekStart, to: weekPeriod(weekStart).end, type: 'shift' },
    { refetchOnMountOrArgChange: true },
  );
  const [generateWeek, generating] = useGenerateWeekMutation();
  const [publishWeek] = usePublishWeekMutation();

  const data = query.currentData;
  const agenda = useMemo(() => {
    const byDay = groupByDay(data ?? [], weekPeriod(weekStart), firstDayOnly(zone));
    return agendaOf(weekFrom(weekStart), day => byDay.get(day));
  }, [data, weekStart, zone]);
  const shifts = agenda.flatMap(entry => entry.event ?? []);
  const counts = {
    shifts: shifts.length,
    drafts: shifts.filter(shift => shift.status === 'draft').length,
    open: shifts.filter(isOpenShift).length,
  };

  const reopened = shifts.filter(shift => isOpenShift(shift) && shift.status === 'published');

  async function draft(): Promise<void> {
    const { items } = await generateWeek(weekStart).unwrap();
    if (items.every(shift => shift.status !== 'draft')) {
      const open = items.filter(isOpenShift).length;
      if (open > 0) {
        toast.show(t('shifts.stillOpen', { count: open }));
      } else if (reopened.length === 0) {
        toast.show(t('shifts.nothingToAdd'));
      }
    }
  }

  const generate = () =>
    counts.drafts + reopened.length === 0
      ? toast.attempt(draft())
      : dialogs.confirm({
          icon: 'autorenew',
          title: t(counts.drafts > 0 ? 'shifts.generateAgain' : 'shifts.staffOpen'),
          consequences: [
            ...(counts.drafts > 0 ? [t('shifts.generateAgainHint')] : []),
            ...(reopened.length > 0 ? [t('shifts.staffOpenHint')] : []),
          ],
          confirmLabel: t('shifts.generate'),
          action: draft,
        });

  const publish = () =>
    dialogs.confirm({
      icon: 'send-outline',
      title: t('shifts.publishTitle'),
      consequences: [
        t('shifts.publishHint'),
        ...(counts.open > 0 ? [t('shifts.stillOpen', { count: counts.open })] : []),
      ],
      confirmLabel: t('shifts.publish'),
      action: () => publishWeek(weekStart).unwrap(),
    });

  return {
    query: { ...query, data },
    agenda,
    counts,
    generate,
    generating: generating.isLoading,
    publish,
  };
}
