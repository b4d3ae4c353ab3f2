import { useDialogs, useToast } from '@components';
import { countsText } from '@components/files/countsText';
import { tidyLine } from '@ecm/core/common';
import {
  fileNameSchema,
  folderNameSchema,
  isFile,
  selectionOf,
  TRASH_DAYS,
  type FolderEntry,
  type Move,
} from '@ecm/core/files';
import { checked } from '@ecm/core/problems';
import { errorText, useT } from '@i18n';
import {
  useChangeFileMutation,
  useChangeFolderMutation,
  useDeleteSelectionMutation,
  useMoveSelectionMutation,
  usePreviewDeleteMutation,
} from '@store/api/files.api';
import { z } from 'zod';
import { useAccessQuestion } from './useAccessQuestion';
import { useFolderTree } from './useFolderTree';
import { useFormat } from './useFormat';
import { useRestore } from './useRestore';

const subjectOf = (entries: readonly FolderEntry[]) => ({
  count: entries.length,
  name: entries[0]?.name ?? '',
});

/** Renaming, moving and deleting, each with its questions. Each resolves to whether it happened. */
export function useEntryChanges() {
  const t = useT();
  const format = useFormat();
  const dialogs = useDialogs();
  const toast = useToast();
  const { tree } = useFolderTree();
  const askAboutAccess = useAccessQuestion();
  const restore = useRestore();
  const [changeFile] = useChangeFileMutation();
  const [changeFolder] = useChangeFolderMutation();
  const [moveSelection] = useMoveSelectionMutation();
  const [previewDelete] = usePreviewDeleteMutation();
  const [deleteSelection] = useDeleteSelectionMutation();

  const failed = (error: unknown): false => {
    toast.fail(error);
    return false;
  };

  async function rename(entry: FolderEntry): Promise<boolean> {
    const [schema, change] = isFile(entry)
      ? ([fileNameSchema, changeFile] as const)
      : ([folderNameSchema, changeFolder] as const);
    const typed = await dialogs.prompt({
      title: t('common.rename'),
      label: t('common.name'),
      initial: entry.name,
      schema: z.string(),
      action: text => change({ id: entry.id, name: checked(schema, text) }).unwrap(),
    });
    if (typed !== undefined && schema.parse(typed) !== tidyLine(typed)) {
      toast.show(t('files.shortened', { name: schema.parse(typed) }));
    }
    return typed !== undefined;
  }

  async function moveOrKeepBoth(move: Move): Promise<boolean> {
    const { error } = await moveSelection(move);
    if (error?.code !== 'name_taken') {
      return !error || failed(error);
    }
    return dialogs.confirm({
      icon: 'content-duplicate',
      title: t('files.keepBothQuestion'),
      message: errorText(error),
      consequences: [t('files.keepBothHint')],
      confirmLabel: t('files.keepBoth'),
      action: () => moveSelection({ ...move, keepBoth: true }).unwrap(),
    });
  }

  async function moveTo(
    entries: readonly FolderEntry[],
    targetId: string | null,
  ): Promise<boolean> {
    const move = { ...selectionOf(entries), targetId };
    const moved = (await askAboutAccess(move).catch(failed)) && (await moveOrKeepBoth(move));
    if (moved) {
      const target = tree.byId.get(targetId ?? '')?.name ?? t('files.top');
      toast.show(t('files.moved', { ...subjectOf(entries), target }));
    }
    return moved;
  }

  /** `onDeleted` runs while the question is still up, to leave a place that is gone. */
  async function remove(entries: readonly FolderEntry[], onDeleted?: () => void): Promise<boolean> {
    const selection = selectionOf(entries);
    const size = await previewDelete(selection).unwrap().catch(failed);
    if (!size) {
      return false;
    }
    return dialogs.confirm({
      danger: true,
      icon: 'trash-can-outline',
      title: t('files.deleteQuestion', subjectOf(entries)),
      consequences: [
        t('files.deleteCounts', {
          counts: countsText(t, size),
          size: format.bytes(size.sizeBytes),
        }),
        t('files.deleteHint', { days: TRASH_DAYS }),
      ],
      confirmLabel: t('common.delete'),
      async action() {
        const { ids } = await deleteSelection(selection).unwrap();
        toast.show(t('files.deleted', subjectOf(entries)), { undo: () => void restore(ids) });
        onDeleted?.();
      },
    });
  }

  return { rename, moveTo, remove };
}
