import { mayUseTopLevel, moveTargetCheck, parentOf, type FolderEntry } from '@ecm/core/files';
import { useEntryChanges } from '@hooks/useEntryChanges';
import { useFolderTree } from '@hooks/useFolderTree';
import { useSession } from '@hooks/useSession';
import { useZipDownload } from '@hooks/useZipDownload';
import { useT } from '@i18n';
import { useMemo, useState } from 'react';
import { FolderChooser } from './FolderChooser';

interface Moving {
  entries: readonly FolderEntry[];
  /** Settles with whether they have moved. */
  finish: (moved: boolean | Promise<boolean>) => void;
}

/** Rename, move, delete and ZIP for files and folders. The screen renders `chooser` for the move. */
export function useFileActions() {
  const t = useT();
  const { me } = useSession();
  const { tree } = useFolderTree();
  const { rename, moveTo, remove } = useEntryChanges();
  const download = useZipDownload();
  const [moving, setMoving] = useState<Moving>();
  const [visible, setVisible] = useState(false);
  const entries = moving?.entries;
  const mayUseTop = me !== undefined && mayUseTopLevel(me.role);
  const isAllowed = useMemo(
    () => entries && moveTargetCheck(tree, entries, mayUseTop),
    [tree, entries, mayUseTop],
  );

  const move = (chosen: readonly FolderEntry[]): Promise<boolean> =>
    new Promise(finish => {
      setMoving({ entries: chosen, finish });
      setVisible(true);
    });

  const [first] = entries ?? [];
  const chooser = moving && first && (
    <FolderChooser<string | null>
      visible={visible}
      title={t('files.moveTitle', { count: moving.entries.length, name: first.name })}
      confirmLabel={t('files.moveHere')}
      initialId={parentOf(first)}
      isAllowed={isAllowed}
      onClose={() => setVisible(false)}
      onChoose={targetId => moving.finish(moveTo(moving.entries, targetId))}
      onCancelled={() => moving.finish(false)}
    />
  );
  return { rename, move, remove, download, chooser };
}

export type FileActions = ReturnType<typeof useFileActions>;
