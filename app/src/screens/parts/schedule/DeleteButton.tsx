import { Button, useDialogs } from '@components';
import { useOffline } from '@hooks/useOffline';
import { useT } from '@i18n';

export interface DeleteButtonProps {
  question: string;
  message?: string;
  label?: string;
  /** Runs once the user has confirmed. */
  remove: () => Promise<unknown>;
}

export function DeleteButton({ question, message, label, remove }: DeleteButtonProps) {
  const t = useT();
  const dialogs = useDialogs();
  const confirmLabel = label ?? t('common.delete');
  return (
    <Button
      grow
      variant="dangerOutline"
      label={confirmLabel}
      disabled={useOffline()}
      onPress={() =>
        dialogs.confirm({ title: question, message, confirmLabel, danger: true, action: remove })
      }
    />
  );
}
