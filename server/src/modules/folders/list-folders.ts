import { collectionOf } from '@ecm/core/common';
import { INBOX_ID, type Folder } from '@ecm/core/files';
import { found } from '@ecm/core/problems';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { inboxCount } from '../files/inbox-count';
import type { Actor } from '../sessions/actor';
import { readFileCount } from './file-counts';
import { isLive, readLineage, readTree, readTreeVersion, type StoredFolder } from './folder-tree';

const toFolder = (folder: StoredFolder, fileCount: number, canWrite: boolean): Folder => ({
  id: folder.id,
  parentId: folder.parentId,
  name: folder.name,
  readRoleIds: folder.readRoleIds,
  writeRoleIds: folder.writeRoleIds,
  fileCount,
  canWrite,
});

/** The files directly in a folder that the actor may read, given that they may read the folder. */
const visibleCount = (db: Db, actor: Actor, id: string): Promise<number> =>
  id === INBOX_ID ? inboxCount(db, actor) : readFileCount(db, id);

export async function describeFolder(db: Db, actor: Actor, id: string): Promise<Folder> {
  const tree = await readLineage(db, id);
  const canWrite = tree.rightsOf(actor.role)(id) === 'write';
  return toFolder(found(tree.byId.get(id)), await visibleCount(db, actor, id), canWrite);
}

const selectCounts = prepared(db =>
  db.selectFrom('folders').select(['id', 'fileCount']).where('fileCount', '>', 0),
);

export async function listFolders(db: Db, actor: Actor, inbox: number): Promise<Folder[]> {
  const tree = await readTree(db);
  const rightIn = tree.rightsOf(actor.role);
  const counts = new Map((await selectCounts(db, {})).map(row => [row.id, row.fileCount]));
  counts.set(INBOX_ID, inbox);
  return [...tree.byId.values()]
    .filter(folder => isLive(folder) && (folder.id === INBOX_ID || rightIn(folder.id) !== 'none'))
    .map(folder => toFolder(folder, counts.get(folder.id) ?? 0, rightIn(folder.id) === 'write'));
}

const replies = new LRUCache<string, Buffer>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: reply => reply.length,
});

/** Every readable folder as JSON, kept for as long as nothing that it depends on has changed. */
export async function folderListJson(db: Db, actor: Actor): Promise<Buffer> {
  const { shape, counts } = await readTreeVersion(db);
  const inbox = await inboxCount(db, actor);
  const key = [shape, counts, actor.role.id, actor.role.isAdmin, inbox].join();
  const known = replies.get(key);
  if (known) {
    return known;
  }
  const reply = Buffer.from(JSON.stringify(collectionOf(await listFolders(db, actor, inbox))));
  replies.set(key, reply);
  return reply;
}
