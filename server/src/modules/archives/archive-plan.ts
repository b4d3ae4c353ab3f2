import { MAX_ARCHIVE_ENTRIES } from '@ecm/core/documents';
import {
  branchOf,
  nameKey,
  numberedFileName,
  numberedFolderName,
  pathTo,
  type Selection,
} from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import type { FileRow } from '../../db/tables/files';
import { readableFiles, requireFiles, requireFolder } from '../files/file-access';
import { isLive, readTree, type FolderTree, type StoredFolder } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';

export const INDEX_NAME = 'index.csv';

export interface ArchivePlan {
  name: string;
  folders: string[];
  files: Array<FileRow & { path: string }>;
}

/** Hands out paths that stay apart when unpacked where letter case does not count. */
function createNamer(): (parent: string, name: string, number: typeof numberedFileName) => string {
  const lastNumbers = new Map([[INDEX_NAME, 1]]);
  return (parent, given, number) => {
    // "C:" at the start of a path would name a drive.
    const name = parent ? given : given.replace(/^([a-z]):/i, '$1_');
    const key = nameKey(parent + name);
    let path = parent + name;
    let count = lastNumbers.get(key) ?? 1;
    while (lastNumbers.has(nameKey(path))) {
      path = parent + number(name, ++count);
    }
    lastNumbers.set(nameKey(path), 1).set(key, count);
    return path;
  };
}

/** The chosen folders and what the actor may read below them, parents first and each once. */
function chosenBranches(tree: FolderTree, actor: Actor, ids: string[]): StoredFolder[] {
  const rightIn = tree.rightsOf(actor.role);
  const chosen = new Set(ids);
  return ids
    .map(id => requireFolder(tree, actor, id, 'read'))
    .filter(folder => !pathTo(tree, folder.parentId).some(above => chosen.has(above.id)))
    .flatMap(root => branchOf(tree, root, each => isLive(each) && rightIn(each.id) !== 'none'));
}

export async function planArchive(db: Db, actor: Actor, chosen: Selection): Promise<ArchivePlan> {
  const branches = chosenBranches(await readTree(db), actor, chosen.folderIds);
  const folderIds = new Set(branches.map(folder => folder.id));
  const picked = await requireFiles(db, actor, chosen.fileIds, 'read');
  const inside = await db
    .selectFrom('files')
    .selectAll()
    .where(among(db, 'files.folderId', [...folderIds]))
    .where(await readableFiles(db, actor))
    .orderBy('folderId')
    .orderBy('sortKey')
    .limit(MAX_ARCHIVE_ENTRIES + 1)
    .execute();
  const files = [...picked.filter(file => !folderIds.has(file.folderId)), ...inside];
  if (branches.length + files.length > MAX_ARCHIVE_ENTRIES) {
    throw new Problem('archive_too_large', { max: MAX_ARCHIVE_ENTRIES });
  }

  const place = createNamer();
  const paths = new Map<string | null, string>();
  for (const { id, parentId, name } of branches) {
    paths.set(id, `${place(paths.get(parentId) ?? '', name, numberedFolderName)}/`);
  }
  const isOneFolder = chosen.folderIds.length === 1 && picked.length === 0;
  return {
    name: `${(isOneFolder && branches[0]?.name) || 'ECM'}.zip`,
    folders: [...paths.values()],
    files: files.map(file => ({
      ...file,
      path: place(paths.get(file.folderId) ?? '', file.name, numberedFileName),
    })),
  };
}
