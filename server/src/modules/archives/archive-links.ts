import { instantAfter } from '@ecm/core/common';
import { ARCHIVE_LINK_MS, type ArchiveLink } from '@ecm/core/documents';
import type { Selection } from '@ecm/core/files';
import { Problem } from '@ecm/core/problems';
import type { Db } from '../../db/database';
import type { Caller } from '../../http/route';
import { authorise, type Actor } from '../sessions/actor';
import { hashSecret, newToken } from '../sessions/secrets';
import { planArchive } from './archive-plan';

/** A browser saves a link straight to disk, but sends no token with it. */
export async function createArchiveLink(
  { context, db, actor, write }: Caller,
  selection: Selection,
): Promise<ArchiveLink> {
  const { name, files } = await planArchive(db, actor, selection);
  const code = newToken();
  const now = context.now();
  const expiresAt = instantAfter(now, ARCHIVE_LINK_MS);
  await write(async (trx, { tokenHash }) => {
    await trx.deleteFrom('archiveLinks').where('expiresAt', '<=', now.toISOString()).execute();
    await trx
      .insertInto('archiveLinks')
      .values({
        codeHash: hashSecret(code),
        tokenHash,
        selection: JSON.stringify(selection),
        expiresAt,
      })
      .execute();
  });
  const sizeBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  return { code, expiresAt, name, fileCount: files.length, sizeBytes };
}

export async function followArchiveLink(
  db: Db,
  code: string,
  now: Date,
): Promise<{ actor: Actor; selection: Selection }> {
  const link = await db
    .selectFrom('archiveLinks')
    .selectAll()
    .where('codeHash', '=', hashSecret(code))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!link) {
    throw new Problem('archive_expired');
  }
  return {
    actor: await authorise(db, link.tokenHash, 'signedIn', now),
    selection: JSON.parse(link.selection) as Selection,
  };
}
