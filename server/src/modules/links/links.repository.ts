import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { among } from '../../db/among';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { FileRow } from '../../db/tables/files';
import type { ItemRow } from '../../db/tables/records';
import { readableFiles } from '../files/file-access';
import type { StoredItem } from '../items/items.repository';
import { itemRange, type StoredSet } from '../record-sets/record-sets.repository';
import type { Actor } from '../sessions/actor';

export interface Link {
  /** Empty for an attachment. */
  fieldKey: string;
  fileId: string;
  /** Whether the file is outside the trash, in a folder that the actor may read. */
  isOpen: boolean;
}

/** The links of some entries by their number, without those of removed fields. */
export async function linksOf(
  db: Db,
  actor: Actor,
  items: StoredItem[],
): Promise<Map<number, Link[]>> {
  const links = new Map(items.filter(item => item.hasLinks).map(item => [item.no, [] as Link[]]));
  if (links.size > 0) {
    const isReadable = await readableFiles(db, actor);
    const rows = await db
      .selectFrom('itemFiles')
      .select(['itemNo', 'fieldKey', 'fileId'])
      .select(({ exists, ref }) =>
        exists(
          db
            .selectFrom('files')
            .select('id')
            .where('files.id', '=', ref('fileId'))
            .where(isReadable),
        ).as('isOpen'),
      )
      .where('itemNo', 'in', [...links.keys()])
      .where('hidden', '=', 0)
      .orderBy('position')
      .execute();
    for (const { itemNo, fieldKey, fileId, isOpen } of rows) {
      links.get(itemNo)?.push({ fieldKey, fileId, isOpen: Boolean(isOpen) });
    }
  }
  return links;
}

/** Those of the files that the actor may open, in the order of `ids`. */
export async function openFiles(db: Db, actor: Actor, ids: string[]): Promise<FileRow[]> {
  if (ids.length === 0) {
    return [];
  }
  const isReadable = await readableFiles(db, actor);
  const rows = await db
    .selectFrom('files')
    .selectAll()
    .where(among(db, 'id', ids))
    .where(isReadable)
    .execute();
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function replaceLinks(
  trx: Db,
  itemNo: number,
  links: Array<Omit<Link, 'isOpen'>>,
): Promise<void> {
  await trx.deleteFrom('itemFiles').where('itemNo', '=', itemNo).where('hidden', '=', 0).execute();
  if (links.length > 0) {
    await trx
      .insertInto('itemFiles')
      .values(links.map((link, position) => ({ ...link, itemNo, position, hidden: 0 })))
      .execute();
  }
}

export const linkedItems = (
  db: Db,
  fileId: string,
): Promise<Array<Pick<ItemRow, 'id' | 'recordSetId' | 'data' | 'updatedAt'>>> =>
  db
    .selectFrom('items')
    .select(['id', 'recordSetId', 'data', 'updatedAt'])
    .where(
      'no',
      'in',
      db
        .selectFrom('itemFiles')
        .select('itemNo')
        .where('fileId', '=', fileId)
        .where('hidden', '=', 0),
    )
    .orderBy('no')
    .execute();

function inField(
  set: StoredSet,
  fieldKey: string,
): ExpressionOrFactory<Tables, 'itemFiles', SqlBool> {
  const { after, before } = itemRange(set);
  return eb => eb.and([eb.between('itemNo', after, before - 1), eb('fieldKey', '=', fieldKey)]);
}

export async function hasFieldLinks(db: Db, set: StoredSet, fieldKey: string): Promise<boolean> {
  const query = db.selectFrom('itemFiles').select('itemNo').where(inField(set, fieldKey)).limit(1);
  return (await query.execute()).length > 0;
}

export async function hideFieldLinks(trx: Db, set: StoredSet, fieldKey: string): Promise<void> {
  await trx.updateTable('itemFiles').set({ hidden: 1 }).where(inField(set, fieldKey)).execute();
}
