import type { SelectionSize } from '@ecm/core/files';
import type { useT } from '@i18n';

/** "2 folders, 14 files". Folders are left out where there are none. */
export const countsText = (
  t: ReturnType<typeof useT>,
  { folderCount, fileCount }: Omit<SelectionSize, 'sizeBytes'>,
): string =>
  [
    folderCount > 0 && t('files.folderCount', { count: folderCount }),
    (fileCount > 0 || folderCount === 0) && t('files.fileCount', { count: fileCount }),
  ]
    .filter(Boolean)
    .join(', ');
