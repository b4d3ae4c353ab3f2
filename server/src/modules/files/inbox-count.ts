import { INBOX_ID } from '@ecm/core/files';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import { readFileCount } from '../folders/file-counts';
import { readTree } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';

const countOwn = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom('files')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('folderId', '=', INBOX_ID)
    .where('uploadedBy', '=', userId)
    .where('trashId', 'is', null),
);

/** The unfiled files that the actor may see: all of the Inbox, or their own. */
export async function inboxCount(db: Db, actor: Actor): Promise<number> {
  return (await readTree(db)).rightsOf(actor.role)(INBOX_ID) === 'none'
    ? ((await countOwn(db, { userId: actor.userId }))[0]?.count ?? 0)
    : readFileCount(db, INBOX_ID);
}
