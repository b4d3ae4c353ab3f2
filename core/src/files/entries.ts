import { acceptsFiles } from './rights';
import type { FileItem, Folder, Selection } from './schemas';
import { placementCheck, type Tree } from './tree';

/** What a folder lists. */
export type FolderEntry = Folder | FileItem;

export const isFile = (entry: FolderEntry): entry is FileItem => 'mimeType' in entry;

export const parentOf = (entry: FolderEntry): string | null =>
  isFile(entry) ? entry.folderId : entry.parentId;

export const selectionOf = (entries: readonly FolderEntry[]): Selection => ({
  folderIds: entries.filter(entry => !isFile(entry)).map(entry => entry.id),
  fileIds: entries.filter(isFile).map(entry => entry.id),
});

/** Makes a test of whether entries can move into a folder, or with `null` to the top level. */
export function moveTargetCheck(
  tree: Tree<Folder>,
  entries: readonly FolderEntry[],
  mayUseTop: boolean,
): (target: Folder | null) => boolean {
  const { folderIds, fileIds } = selectionOf(entries);
  const faultAt = placementCheck(tree, folderIds);
  const sources = new Set(entries.map(parentOf));
  return target => {
    const targetId = target?.id ?? null;
    if (sources.size === 1 && sources.has(targetId)) {
      return false;
    }
    if (!target) {
      return mayUseTop && fileIds.length === 0;
    }
    return folderIds.length > 0 ? target.canWrite && !faultAt(targetId) : acceptsFiles(target);
  };
}
