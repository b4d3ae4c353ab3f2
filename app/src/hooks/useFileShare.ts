import { useToast, type IconButtonProps } from '@components';
import type { FileItem } from '@ecm/core/files';
import { useT } from '@i18n';
import { SHARING } from '@platform/share';
import { documentsService } from '@services/documents.service';
import { useEffect, useRef, useState } from 'react';
import { useOffline } from './useOffline';

const ICONS = { share: 'share-variant-outline', download: 'download' } as const;

/** Fetches a file for the share sheet, or for a browser to save. Leaving the screen calls it off. */
export function useFileShare(file: FileItem) {
  const t = useT();
  const toast = useToast();
  const offline = useOffline();
  const running = useRef<AbortController>(undefined);
  const [progress, setProgress] = useState<number>();
  useEffect(() => () => running.current?.abort(), []);

  async function share(): Promise<void> {
    const { signal } = (running.current = new AbortController());
    setProgress(0);
    await documentsService
      .share(file, { signal, onProgress: setProgress })
      .catch(error => signal.aborted || toast.fail(error));
    setProgress(undefined);
  }

  const action: IconButtonProps = {
    icon: ICONS[SHARING],
    label: t(`viewer.${SHARING}`),
    disabled: offline || progress !== undefined,
    onPress: share,
  };
  return { action, progress, cancel: () => running.current?.abort() };
}
