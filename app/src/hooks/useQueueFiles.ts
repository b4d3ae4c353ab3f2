import type { UploadedFile } from '@ecm/core/uploads';
import { useT } from '@i18n';
import { useAppDispatch } from '@store/hooks';
import { queueFiles } from '@store/uploads.thunks';
import { nameTime } from '@utils/name-time';
import { useEffect, useRef } from 'react';
import type { Picked } from './usePicker';

/** Gives picked files their names and puts them on the upload list. */
export function useQueueFiles(folderId: string, onStored?: (file: UploadedFile) => void) {
  const t = useT();
  const dispatch = useAppDispatch();
  const latest = useRef(onStored);
  useEffect(() => {
    latest.current = onStored;
  });

  return ({ source, files }: Picked, keepOriginal = false): Promise<void> => {
    const time = nameTime();
    // A camera invents names that tell nobody anything.
    const named = files.map(file => ({
      ...file,
      name:
        source === 'camera'
          ? t('uploads.photoName', { time })
          : (file.name ?? t('uploads.fileName', { time })),
    }));
    const report = (file: UploadedFile) => latest.current?.(file);
    return dispatch(queueFiles({ folderId, source, keepOriginal, files: named, onStored: report }));
  };
}
