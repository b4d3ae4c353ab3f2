import { useT } from '@i18n';
import { useUnloadWarning } from '@platform/useUnloadWarning';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDialogs } from '@components/modals/DialogProvider';

export const discardQuestion = (t: ReturnType<typeof useT>) =>
  ({
    icon: 'pencil-off-outline',
    title: t('common.discardTitle'),
    message: t('common.discardHint'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  }) as const;

/**
 * Asks before a screen with unsaved input is left. Leaving during a save waits for its outcome,
 * so a form that closes itself after saving asks nothing, and a failed save loses nothing.
 */
export function useLeaveGuard(dirty: boolean, busy = false): void {
  const t = useT();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();

  useUnloadWarning(dirty);
  usePreventRemove(dirty, ({ data }) => setExit(data.action));

  useEffect(() => {
    if (!exit || busy) {
      return;
    }
    const mayLeave = dirty ? dialogs.confirm(discardQuestion(t)) : Promise.resolve(true);
    void mayLeave.then(leave => {
      setExit(undefined);
      if (leave) {
        navigation.dispatch(exit);
      }
    });
  }, [exit, busy, dirty, dialogs, navigation, t]);
}
