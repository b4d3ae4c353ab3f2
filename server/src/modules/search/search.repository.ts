import { PAGE_SIZE, pageOffset } from '@ecm/core/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import { FILE_SEARCH } from '../../db/migrations/0004-documents';
import { containsWords, positionOf } from '../../db/search';
import type { FileRow } from '../../db/tables/files';

export const PASSAGE_LEAD = 50;
export const PASSAGE_LENGTH = 200;

/** Files with more of the words in their name come first, and among equals the newest. */
export async function findFiles(
  db: Db,
  readable: RawBuilder<SqlBool>,
  words: string[],
  page: number,
): Promise<{ rows: FileRow[]; total: number }> {
  const inName = words.map(word => sql`sign(${positionOf(db, 'files.foldedName', word)})`);
  // A cross join makes SQLite start from the matches, and not from all that the caller may read.
  const hits = db
    .selectFrom('fileTexts')
    .crossJoin('files')
    .whereRef('files.id', '=', 'fileTexts.fileId')
    .where(containsWords(db, FILE_SEARCH, words))
    .where(readable);
  const ranked = await hits
    .select(['files.id', sql<number>`count(*) over ()`.as('total')])
    .$if(words.length > 0, query => query.orderBy(sql.join(inName, sql` + `), 'desc'))
    .orderBy('files.uploadedAt', 'desc')
    .orderBy('files.id')
    .limit(PAGE_SIZE)
    .offset(pageOffset(page))
    .execute();

  if (ranked[0] === undefined) {
    const count = hits.select(sql<number>`count(*)`.as('total'));
    return { rows: [], total: page > 1 ? (await count.executeTakeFirstOrThrow()).total : 0 };
  }
  const ids = ranked.map(row => row.id);
  const rows = await db
    .selectFrom('files')
    .selectAll()
    .where(among(db, 'id', ids))
    .execute();
  rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { rows, total: ranked[0].total };
}

/** For each file whose text has one of the words: the text around the first of them. */
export function findPassages(
  db: Db,
  fileIds: string[],
  words: string[],
): Promise<Array<{ fileId: string; at: number; text: string }>> {
  const positions = words.map(word => sql`nullif(${positionOf(db, 'folded', word)}, 0)`);
  const lead = sql.lit(PASSAGE_LEAD);
  const start = sql`case when "at" > ${lead} then "at" - ${lead} else 1 end`;
  return db
    .with(
      name => name('places').materialized(),
      query =>
        query
          .selectFrom('fileTexts')
          .select(['fileId', sql<number>`coalesce(${sql.join(positions)}, null)`.as('at')])
          .where(among(db, 'fileId', fileIds)),
    )
    .selectFrom('places')
    .innerJoin('fileTexts', 'fileTexts.fileId', 'places.fileId')
    .select(['places.fileId', 'at'])
    .select(sql<string>`substr("shown", ${start}, ${sql.lit(PASSAGE_LENGTH)})`.as('text'))
    .where('at', 'is not', null)
    .execute();
}
