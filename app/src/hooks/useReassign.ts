import { useDialogs, useToast } from '@components';
import { useEventLook } from '@components/schedule/useEventLook';
import type { CalendarEvent } from '@ecm/core/schedule';
import { useT } from '@i18n';
import { useChangeEventMutation } from '@store/api/schedule.api';
import { usePeopleOptions } from './usePeopleOptions';

const NOBODY = 'nobody';

/** Asks who takes a shift. The server refuses someone who is away, at work or resting. */
export function useReassign(): (shift: CalendarEvent) => Promise<void> {
  const t = useT();
  const toast = useToast();
  const dialogs = useDialogs();
  const lookOf = useEventLook();
  const people = usePeopleOptions(person => person.status === 'active');
  const [change] = useChangeEventMutation();

  return async shift => {
    const { icon, title, when } = lookOf(shift);
    const chosen = await dialogs.choose({
      icon,
      title,
      message: when,
      selected: shift.assigneeIds[0] ?? NOBODY,
      options: [...people, { value: NOBODY, label: t('shifts.leaveOpen') }],
    });
    if (chosen) {
      const assigneeIds = chosen === NOBODY ? [] : [chosen];
      await toast.attempt(change({ id: shift.id, assigneeIds }).unwrap());
    }
  };
}
