import { useToast } from '@components';
import { useT } from '@i18n';
import { useRestoreFromTrashMutation } from '@store/api/files.api';

/** Restores trash entries, and says under which name, since a namesake may have changed it. */
export function useRestore(): (ids: string[]) => Promise<void> {
  const t = useT();
  const toast = useToast();
  const [restore] = useRestoreFromTrashMutation();
  return ids =>
    restore(ids)
      .unwrap()
      .then(
        ({ items, total }) =>
          toast.show(t('trash.restored', { count: total, name: items[0]?.name ?? '' })),
        toast.fail,
      );
}
