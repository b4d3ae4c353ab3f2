import { allows, fileRight, INBOX_ID, pathTo, type FolderRight } from '@ecm/core/files';
import { found, Problem } from '@ecm/core/problems';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { FileRow } from '../../db/tables/files';
import { isLive, readTree, type FolderTree, type StoredFolder } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';

type Need = 'read' | 'write';

const selectLiveFile = prepared((db, { id }: { id: string }) =>
  db.selectFrom('files').selectAll().where('id', '=', id).where('trashId', 'is', null),
);

export const rightToFile = (
  tree: FolderTree,
  actor: Actor,
  file: Pick<FileRow, 'folderId' | 'uploadedBy'>,
): FolderRight => fileRight(tree.rightsOf(actor.role)(file.folderId), file, actor.userId);

/** Only someone who may read a folder is told its name. */
function demand(right: FolderRight, need: Need, folder: StoredFolder): void {
  if (!allows(right, need)) {
    throw right === 'read'
      ? new Problem('folder_read_only', { name: folder.name })
      : new Problem('forbidden');
  }
}

/** A live folder: 404 if there is none, 403 without the right. Everyone may look into the Inbox. */
export function requireFolder(
  tree: FolderTree,
  actor: Actor,
  id: string,
  need: Need | 'upload',
): StoredFolder {
  const folder = found(tree.byId.get(id));
  if (!isLive(folder)) {
    throw new Problem('not_found');
  }
  if (id !== INBOX_ID || need === 'write') {
    demand(tree.rightsOf(actor.role)(id), need === 'read' ? 'read' : 'write', folder);
  }
  return folder;
}

export const requireUploadTarget = async (
  db: Db,
  actor: Actor,
  folderId: string,
): Promise<StoredFolder> => requireFolder(await readTree(db), actor, folderId, 'upload');

function demandFile(tree: FolderTree, actor: Actor, file: FileRow, need: Need): void {
  demand(rightToFile(tree, actor, file), need, found(tree.byId.get(file.folderId)));
}

/** A live file: 404 if there is none, 403 without the right. */
export async function requireFile(db: Db, actor: Actor, id: string, need: Need): Promise<FileRow> {
  const file = found((await selectLiveFile(db, { id }))[0]);
  demandFile(await readTree(db), actor, file, need);
  return file;
}

/** `requireFile` for many, in one query. */
export async function requireFiles(
  db: Db,
  actor: Actor,
  ids: readonly string[],
  need: Need,
): Promise<FileRow[]> {
  const rows = await db
    .selectFrom('files')
    .selectAll()
    .where(among(db, 'id', ids))
    .execute();
  const live = new Map(rows.filter(isLive).map(row => [row.id, row]));
  const tree = await readTree(db);
  const files = ids.map(id => found(live.get(id)));
  files.forEach(file => demandFile(tree, actor, file, need));
  return files;
}

/** A condition on the table `files`: the actor may read the file, be it live or in the trash. */
export function mayReadFile(db: Db, tree: FolderTree, actor: Actor): RawBuilder<SqlBool> {
  if (actor.role.isAdmin) {
    return sql`1 = 1`;
  }
  const rightIn = tree.rightsOf(actor.role);
  const folderIds = [...tree.byId.keys()].filter(id => rightIn(id) !== 'none');
  const own = sql`"files"."folderId" = ${INBOX_ID} and "files"."uploadedBy" = ${actor.userId}`;
  return sql`(${among(db, 'files.folderId', folderIds)} or (${own}))`;
}

/** For a query that has the table `files`: `.where(await readableFiles(db, actor))`. */
export const readableFiles = async (db: Db, actor: Actor): Promise<RawBuilder<SqlBool>> =>
  sql`("files"."trashId" is null and ${mayReadFile(db, await readTree(db), actor)})`;

/** For each folder, the names from the top level down to its own. It checks no right. */
export async function folderPaths(
  db: Db,
  folderIds: Iterable<string>,
): Promise<Map<string, string[]>> {
  const tree = await readTree(db);
  return new Map([...folderIds].map(id => [id, pathTo(tree, id).map(folder => folder.name)]));
}
