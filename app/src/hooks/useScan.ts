import { useDialogs, useToast } from '@components';
import type { UploadSource } from '@ecm/core/uploads';
import { useT } from '@i18n';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import type { AppThunk } from '@store/root';
import { addPage, dropPage, finishScan, movePage, turnPage } from '@store/scan.thunks';
import { selectDraft, selectUploadsLoaded, type Upload } from '@store/slices/uploads.slice';
import { nameTime } from '@utils/name-time';
import { useState } from 'react';
import { usePicker } from './usePicker';

/** The open scan and its commands. Each shows its own failure. */
export function useScan() {
  const t = useT();
  const dialogs = useDialogs();
  const toast = useToast();
  const pick = usePicker();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraft);
  const isLoaded = useAppSelector(selectUploadsLoaded);
  const [adding, setAdding] = useState(false);

  const run = (change: AppThunk<Promise<void>>) => toast.attempt(dispatch(change));

  async function capture(source: UploadSource, replacing?: string): Promise<void> {
    const { files } = await pick(source, { imagesOnly: true, single: replacing !== undefined });
    setAdding(true);
    for (const file of files) {
      if (!(await run(addPage(file, t('scan.name', { time: nameTime() }), replacing)))) {
        break;
      }
    }
    setAdding(false);
  }

  return {
    draft,
    busy: adding || !isLoaded,
    capture,
    finish: () => run(finishScan()),
    async nextDocument() {
      if (await run(finishScan())) {
        await capture('camera');
      }
    },
    commandsFor: (scan: Upload, id: string, number: number) => ({
      onRetake: () => capture('camera', id),
      onTurn: () => run(turnPage(scan, id)),
      onMove: (step: -1 | 1) => run(movePage(scan, id, step)),
      onDrop: () =>
        dialogs.confirm({
          title: t('scan.dropTitle', { number }),
          confirmLabel: t('common.remove'),
          icon: 'delete-outline',
          danger: true,
          action: () => dispatch(dropPage(scan, id)),
        }),
    }),
  };
}
