import { pageOf, searchWords, type Page } from '@ecm/core/common';
import { withoutFiller, type SearchHit } from '@ecm/core/documents';
import type { Db } from '../../db/database';
import { toFileItems } from '../files/add-file';
import { folderPaths, readableFiles } from '../files/file-access';
import type { Actor } from '../sessions/actor';
import { findFiles, findPassages, PASSAGE_LEAD, PASSAGE_LENGTH } from './search.repository';

/** Drops the broken word at each end that was cut, and marks the cut. */
function tidyPassage({ at, text }: { at: number; text: string }): string {
  const head = at > PASSAGE_LEAD + 1 ? text.replace(/^(\S{0,25} )?/u, '… ') : text;
  const whole = [...text].length < PASSAGE_LENGTH ? head : `${head.replace(/ \S{0,25}$/u, '')} …`;
  return withoutFiller(whole).trim();
}

async function passagesOf(db: Db, ids: string[], words: string[]): Promise<Map<string, string>> {
  // The longest word tends to be the one that tells this file from others.
  const longestFirst = words.toSorted((a, b) => b.length - a.length);
  const rows = ids.length > 0 && words.length > 0 ? await findPassages(db, ids, longestFirst) : [];
  return new Map(rows.map(row => [row.fileId, tidyPassage(row)]));
}

/** Looks at names and text in every folder that the actor may read. No words finds every file. */
export async function searchFiles(
  db: Db,
  actor: Actor,
  { search = '', page }: { search?: string; page: number },
): Promise<Page<SearchHit>> {
  const words = searchWords(search);
  const { rows, total } = await findFiles(db, await readableFiles(db, actor), words, page);
  const [items, paths, passages] = await Promise.all([
    toFileItems(db, actor, rows),
    folderPaths(db, new Set(rows.map(row => row.folderId))),
    passagesOf(
      db,
      rows.map(row => row.id),
      words,
    ),
  ]);
  const hits = items.map(item => ({
    ...item,
    path: paths.get(item.folderId) ?? [],
    passage: passages.get(item.id) ?? null,
  }));
  return pageOf(hits, total, page);
}
