import { PAGE_SIZE, pageOf, pageOffset, searchWords, type Page } from '@ecm/core/common';
import {
  FILE_SORT_KEYS,
  type FileItem,
  type FileQuery,
  type FileSort,
  type FileSortKey,
} from '@ecm/core/files';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Db } from '../../db/database';
import { prepared } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { readFileCount } from '../folders/file-counts';
import { readTree } from '../folders/folder-tree';
import type { Actor } from '../sessions/actor';
import { toFileItems, type ListedFile } from './add-file';
import { readableFiles, requireFolder } from './file-access';

type Files<Row = object> = SelectQueryBuilder<Tables, 'files', Row>;

/** Ties fall to the name and then the id, so no file repeats or goes missing between pages. */
function onePage(files: Files, sort: FileSort, offset: number): Files<ListedFile> {
  const key = sort.replace('-', '') as FileSortKey;
  const columns = [...(key === 'name' ? [] : [key]), 'sortKey', 'id'] as const;
  return columns
    .reduce((query, column) => query.orderBy(column, sort === key ? 'asc' : 'desc'), files)
    .select(['id', 'folderId', 'name', 'mimeType', 'sizeBytes', 'sha256', 'storageKey'])
    .select(['uploadedBy', 'uploadedAt'])
    .limit(sql.lit(PAGE_SIZE))
    .offset(offset);
}

const liveIn = (db: Db, folderId: string): Files =>
  db.selectFrom('files').where('folderId', '=', folderId).where('trashId', 'is', null);

const preparePage = (sort: FileSort) =>
  prepared((db, { folderId, offset }: { folderId: string; offset: number }) =>
    onePage(liveIn(db, folderId), sort, offset),
  );

const wholeFolderPages = Object.fromEntries(
  FILE_SORT_KEYS.flatMap(key => [key, `-${key}`] as const).map(sort => [sort, preparePage(sort)]),
) as Record<FileSort, ReturnType<typeof preparePage>>;

const nameHolds = (word: string): Expression<SqlBool> =>
  sql`"foldedName" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;

async function searchPage(
  db: Db,
  actor: Actor,
  files: Files,
  query: FileQuery,
): Promise<Page<FileItem>> {
  const matching = files.where(eb => eb.and(searchWords(query.search ?? '').map(nameHolds)));
  const rows = await onePage(matching, query.sort, pageOffset(query.page)).execute();
  const { total } = await matching
    .select(eb => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return pageOf(await toFileItems(db, actor, rows), total, query.page);
}

export async function listFolderFiles(
  db: Db,
  actor: Actor,
  folderId: string,
  query: FileQuery,
): Promise<Page<FileItem>> {
  const tree = await readTree(db);
  requireFolder(tree, actor, folderId, 'read');
  if (tree.rightsOf(actor.role)(folderId) === 'none') {
    return searchPage(
      db,
      actor,
      liveIn(db, folderId).where('uploadedBy', '=', actor.userId),
      query,
    );
  }
  if (query.search) {
    return searchPage(db, actor, liveIn(db, folderId), query);
  }
  const rows = await wholeFolderPages[query.sort](db, { folderId, offset: pageOffset(query.page) });
  return pageOf(await toFileItems(db, actor, rows), await readFileCount(db, folderId), query.page);
}

export const findFilesByName = async (
  db: Db,
  actor: Actor,
  query: FileQuery,
): Promise<Page<FileItem>> =>
  searchPage(db, actor, db.selectFrom('files').where(await readableFiles(db, actor)), query);
