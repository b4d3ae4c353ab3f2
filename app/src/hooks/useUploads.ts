import { useDialogs, useToast } from '@components';
import { useT } from '@i18n';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import { selectUploads, type Upload } from '@store/slices/uploads.slice';
import { canRetry, clearStored, discardUpload, retryUpload } from '@store/uploads.thunks';

/** The upload list, and what can be done with all of it. */
export function useUploads() {
  const dispatch = useAppDispatch();
  const uploads = useAppSelector(selectUploads);
  const inState = (...states: Upload['state'][]) =>
    uploads.filter(({ state }) => states.includes(state));
  const retryable = uploads.filter(canRetry);
  return {
    uploads,
    drafts: inState('draft'),
    active: inState('waiting', 'sending'),
    failed: inState('failed'),
    stored: inState('stored'),
    retryable,
    retryAll: () => retryable.forEach(({ id }) => dispatch(retryUpload(id))),
    clearStored: () => dispatch(clearStored()),
  };
}

/** Discards an upload, after a question if that deletes anything. */
export function useDiscardUpload(): (upload: Upload) => Promise<boolean> {
  const t = useT();
  const dialogs = useDialogs();
  const toast = useToast();
  const dispatch = useAppDispatch();
  return upload => {
    const action = () => dispatch(discardUpload(upload));
    return upload.parts.length === 0
      ? toast.attempt(action())
      : dialogs.confirm({
          title: t('uploads.discardTitle', { name: upload.name }),
          consequences: [t('uploads.discardLoss')],
          confirmLabel: t('uploads.discard'),
          icon: 'delete-outline',
          danger: true,
          action,
        });
  };
}
