import type { FileItem } from '@ecm/core/files';
import { useToast } from '@components';
import { useShareDocumentMutation } from '@store/api/documents.api';

export function useShareFile() {
  const toast = useToast();
  const [share, { isLoading }] = useShareDocumentMutation();
  return { busy: isLoading, share: (file: FileItem) => share(file).unwrap().catch(toast.fail) };
}
