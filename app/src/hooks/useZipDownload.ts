import { useToast } from '@components';
import { selectionOf, type FolderEntry } from '@ecm/core/files';
import { useT } from '@i18n';
import { useLinkZipMutation, useSaveZipMutation } from '@store/api/downloads.api';
import { useFormat } from './useFormat';

/** Downloads folders and files as one ZIP, and reports a failure. */
export function useZipDownload(): (entries: readonly FolderEntry[]) => Promise<void> {
  const t = useT();
  const toast = useToast();
  const format = useFormat();
  const [linkZip] = useLinkZipMutation();
  const [saveZip] = useSaveZipMutation();
  return async entries => {
    try {
      const link = await linkZip(selectionOf(entries)).unwrap();
      toast.show(t('files.downloading', { name: link.name, size: format.bytes(link.sizeBytes) }));
      await saveZip(link).unwrap();
    } catch (error) {
      toast.fail(error);
    }
  };
}
