export interface FolderRow {
  id: string;
  parentId: string | null;
  name: string;
  nameKey: string;
  sortKey: string;
  /** JSON: role ids. Null inherits. */
  readRoleIds: string | null;
  writeRoleIds: string | null;
  /** The files directly in it that were not deleted on their own. */
  fileCount: number;
  /** The trash entry that took it along. Null while it is live. */
  trashId: string | null;
}

export interface FileRow {
  id: string;
  folderId: string;
  name: string;
  nameKey: string;
  sortKey: string;
  /** The name as `fold` gives it, for search. */
  foldedName: string;
  mimeType: string;
  sizeBytes: number;
  /** Lower-case hex. */
  sha256: string;
  storageKey: string;
  uploadedBy: string;
  uploadedAt: string;
  /** The trash entry that took it along: its own id, or a folder's. Null while it is live. */
  trashId: string | null;
}

export interface TrashRow {
  /** The deleted file's or folder's own id. */
  id: string;
  kind: 'folder' | 'file';
  deletedAt: string;
  deletedBy: string;
}

/**
 * One row, which tells every process whether what it holds in memory is current. The values are
 * random, so one that was rolled back never comes up again.
 */
export interface TreeVersionRow {
  /** Changes with any folder's name, place, rights or deletion. */
  shape: string;
  /** Changes with any folder's `fileCount`. */
  counts: string;
}

export interface FilesTables {
  folders: FolderRow;
  files: FileRow;
  trash: TrashRow;
  treeVersion: TreeVersionRow;
}
