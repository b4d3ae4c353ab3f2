import { useT } from '@i18n';
import { Button } from '@components/buttons/Button';
import type { IconName } from '@components/common/Icon';
import { Note } from '@components/common/Note';
import { Dialog } from './Dialog';
import type { Asking } from './types';
import { useAttempt } from './useAttempt';

export interface Question {
  title: string;
  message?: string;
  consequences?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  icon?: IconName;
  /** Runs on confirmation. If it fails, the dialog stays open and says why. */
  action?: () => unknown;
}

export function QuestionDialog({
  consequences,
  confirmLabel,
  cancelLabel,
  danger,
  icon,
  action,
  answer,
  ...dialog
}: Question & Asking<boolean>) {
  const t = useT();
  const { busy, failure, attempt } = useAttempt();

  const confirm = () =>
    attempt(async () => {
      await action?.();
      answer(true);
    });
  const cancel = () => !busy && answer();

  const footer = (
    <>
      <Button
        grow
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        disabled={busy}
        onPress={cancel}
      />
      <Button
        grow
        variant={danger ? 'danger' : 'gold'}
        label={confirmLabel}
        busy={busy}
        onPress={confirm}
      />
    </>
  );
  return (
    <Dialog
      {...dialog}
      icon={icon ?? (danger ? 'alert-outline' : 'help')}
      onClose={cancel}
      footer={footer}
    >
      {consequences?.length ? <Note lines={consequences} /> : null}
      {failure ? <Note tone="danger" text={failure} /> : null}
    </Dialog>
  );
}
