import { useDialogs } from '@components';
import type { Move, Reader } from '@ecm/core/files';
import { useT } from '@i18n';
import { usePreviewMoveMutation } from '@store/api/files.api';
import { useRoleName } from './useRoleName';

/**
 * Resolves to whether a move should go ahead, asking only if it changes who can read something.
 * It rejects as the move itself would for lack of a right.
 */
export function useAccessQuestion(): (move: Move) => Promise<boolean> {
  const t = useT();
  const dialogs = useDialogs();
  const roleName = useRoleName();
  const [previewMove] = usePreviewMoveMutation();

  const line = (key: 'files.gains' | 'files.loses', readers: Reader[]): string[] => {
    const names = readers.map(reader => (reader.kind === 'role' ? roleName(reader) : reader.name));
    return names.length > 0 ? [t(key, { names: names.join(', ') })] : [];
  };

  return async move => {
    const { gains, losses } = await previewMove(move).unwrap();
    const consequences = [...line('files.gains', gains), ...line('files.loses', losses)];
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
