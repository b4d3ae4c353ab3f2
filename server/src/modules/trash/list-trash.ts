import { DAY_MS, instantAfter, PAGE_SIZE, pageOf, pageOffset, type Page } from '@ecm/core/common';
import { pathTo, TRASH_DAYS, type TrashItem } from '@ecm/core/files';
import { found } from '@ecm/core/problems';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import type { FileRow } from '../../db/tables/files';
import { mayReadFile, rightToFile } from '../files/file-access';
import { sumFiles } from '../files/selection';
import { mayChangeBranch, ownBranch } from '../folders/folder-rules';
import { readTree, type FolderTree, type StoredFolder } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';

type Contents = Omit<TrashItem, 'id' | 'kind' | 'purgeAt' | `deleted${string}`>;

const namesTo = (tree: FolderTree, id: string | null): string[] =>
  pathTo(tree, id).map(folder => folder.name);

const describeFile = (tree: FolderTree, actor: Actor, file: FileRow): Contents => ({
  name: file.name,
  mimeType: file.mimeType,
  path: namesTo(tree, file.folderId),
  folderCount: 0,
  fileCount: 1,
  sizeBytes: file.sizeBytes,
  canRestore: rightToFile(tree, actor, file) === 'write',
});

/** The counts leave out the subfolders that the actor could not read. */
async function describeBranch(
  db: Db,
  tree: FolderTree,
  actor: Actor,
  root: StoredFolder,
): Promise<Contents> {
  const rightIn = tree.rightsOf(actor.role);
  const visible = ownBranch(tree, root).filter(folder => rightIn(folder.id) !== 'none');
  return {
    name: root.name,
    mimeType: null,
    path: namesTo(tree, root.parentId),
    folderCount: visible.length,
    ...(await sumFiles(db, visible, root.id)),
    canRestore: mayChangeBranch(tree, actor, root),
  };
}

/** The entries that the actor could read before they were deleted, the latest first. */
export async function listTrash(db: Db, actor: Actor, page: number): Promise<Page<TrashItem>> {
  const tree = await readTree(db);
  const rightIn = tree.rightsOf(actor.role);
  const folderIds = [...tree.byId.values()]
    .filter(folder => folder.trashId === folder.id && rightIn(folder.id) !== 'none')
    .map(folder => folder.id);
  const visible = db
    .selectFrom('trash')
    .leftJoin('files', 'files.id', 'trash.id')
    .where(eb =>
      eb.or([
        among(db, 'trash.id', folderIds),
        eb.and([eb('trash.kind', '=', 'file'), mayReadFile(db, tree, actor)]),
      ]),
    );
  const { total } = await visible
    .select(eb => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  const rows = await visible
    .innerJoin('users', 'users.id', 'deletedBy')
    .selectAll('files')
    .select(['trash.id as entryId', 'trash.kind', 'deletedAt', 'deletedBy', 'displayName'])
    .orderBy('deletedAt', 'desc')
    .orderBy('trash.id', 'desc')
    .limit(PAGE_SIZE)
    .offset(pageOffset(page))
    .execute();

  const items: TrashItem[] = [];
  for (const { entryId: id, kind, deletedAt, deletedBy, displayName, ...file } of rows) {
    const contents =
      kind === 'file'
        ? describeFile(tree, actor, file as FileRow)
        : await describeBranch(db, tree, actor, found(tree.byId.get(id)));
    const purgeAt = instantAfter(new Date(deletedAt), TRASH_DAYS * DAY_MS);
    items.push({
      id,
      kind,
      ...contents,
      deletedAt,
      deletedBy,
      deletedByName: displayName,
      purgeAt,
    });
  }
  return pageOf(items, total, page);
}
