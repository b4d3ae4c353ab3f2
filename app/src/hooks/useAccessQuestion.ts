import { useDialogs } from '@components';
import type { Move } from '@ecm/core/files';
import { useT } from '@i18n';
import { usePreviewMoveMutation } from '@store/api/files.api';
import { useAccessLines } from './useAccessLines';

/**
 * Resolves to whether a move should go ahead, asking only if it changes who can read something.
 * It rejects as the move itself would for lack of a right.
 */
export function useAccessQuestion(): (move: Move) => Promise<boolean> {
  const t = useT();
  const dialogs = useDialogs();
  const accessLines = useAccessLines();
  const [previewMove] = usePreviewMoveMutation();

  return async move => {
    const consequences = accessLines(await previewMove(move).unwrap());
    return (
      consequences.length === 0 ||
      dialogs.confirm({
        icon: 'account-key-outline',
        title: t('files.accessChanges'),
        consequences,
        confirmLabel: t('common.move'),
      })
    );
  };
}
