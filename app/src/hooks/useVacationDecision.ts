import { useDialogs, useToast } from '@components';
import { useEventLook } from '@components/schedule/useEventLook';
import { useZone } from '@components/schedule/useZone';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useT } from '@i18n';
import { useNavigation } from '@react-navigation/native';
import { useChangeEventMutation } from '@store/api/schedule.api';

/** Decides a request, and says which shifts that has reopened. */
export function useVacationDecision({ id, start, end }: CalendarEvent) {
  const t = useT();
  const toast = useToast();
  const dialogs = useDialogs();
  const lookOf = useEventLook();
  const { zone } = useZone();
  const navigation = useNavigation();
  const [change, { isLoading }] = useChangeEventMutation();

  async function decide(status: 'approved' | 'rejected'): Promise<void> {
    // The dates go along, so that the decision covers exactly what was on the screen.
    const { reopenedShifts } = await change({ id, start, end, status }).unwrap();
    const [first] = reopenedShifts;
    if (!first) {
      return toast.show(t(`vacation.${status}`));
    }
    const wantsPlanner = await dialogs.confirm({
      icon: 'account-clock-outline',
      title: t('vacation.approved'),
      message: t('vacation.reopened', { count: reopenedShifts.length }),
      consequences: reopenedShifts.map(shift => `${shift.title}: ${lookOf(shift).when}`),
      confirmLabel: t('shifts.title'),
      cancelLabel: t('common.close'),
    });
    if (wantsPlanner) {
      navigation.navigate('ShiftPlanner', { date: zone.dateOf(first.start) });
    }
  }

  return {
    busy: isLoading,
    approve: () => decide('approved').catch(toast.fail),
    reject: () => decide('rejected').catch(toast.fail),
  };
}
