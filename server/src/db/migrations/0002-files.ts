import { randomUUID } from 'node:crypto';
import { INBOX_ID, INBOX_NAME } from '@ecm/core/files';
import { sql } from 'kysely';
import type { Migration } from '../database';

const LIVE_FILE_INDEXES = {
  filesByName: ['folderId', 'sortKey', 'id'],
  filesByDate: ['folderId', 'uploadedAt', 'sortKey', 'id'],
  filesBySize: ['folderId', 'sizeBytes', 'sortKey', 'id'],
  filesByType: ['folderId', 'mimeType', 'sortKey', 'id'],
};

export const createFiles: Migration = async (db, { text }) => {
  await db.schema
    .createTable('folders')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('parentId', text, column => column.references('folders.id'))
    .addColumn('name', text, column => column.notNull())
    .addColumn('nameKey', text, column => column.notNull())
    .addColumn('sortKey', text, column => column.notNull())
    .addColumn('readRoleIds', text)
    .addColumn('writeRoleIds', text)
    .addColumn('fileCount', 'integer', column => column.notNull())
    .addColumn('trashId', text)
    .execute();
  await db.schema
    .createTable('files')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('folderId', text, column => column.notNull().references('folders.id'))
    .addColumn('name', text, column => column.notNull())
    .addColumn('nameKey', text, column => column.notNull())
    .addColumn('sortKey', text, column => column.notNull())
    .addColumn('foldedName', text, column => column.notNull())
    .addColumn('mimeType', text, column => column.notNull())
    .addColumn('sizeBytes', 'integer', column => column.notNull())
    .addColumn('sha256', text, column => column.notNull())
    .addColumn('storageKey', text, column => column.notNull().unique())
    .addColumn('uploadedBy', text, column => column.notNull().references('users.id'))
    .addColumn('uploadedAt', text, column => column.notNull())
    .addColumn('trashId', text)
    .execute();
  await db.schema
    .createTable('trash')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('kind', text, column => column.notNull())
    .addColumn('deletedAt', text, column => column.notNull())
    .addColumn('deletedBy', text, column => column.notNull().references('users.id'))
    .execute();
  await db.schema
    .createTable('treeVersion')
    .addColumn('shape', text, column => column.notNull())
    .addColumn('counts', text, column => column.notNull())
    .execute();

  const index = (name: string, table: string, columns: string[]) =>
    db.schema.createIndex(name).on(table).columns(columns);
  const trashId = sql.ref('trashId');
  const indexes = [
    index('foldersByParent', 'folders', ['parentId', 'nameKey']),
    index('fileNames', 'files', ['folderId', 'nameKey']).unique().where(trashId, 'is', null),
    index('filesByUploader', 'files', ['folderId', 'uploadedBy']),
    index('filesByContent', 'files', ['sha256']),
    index('filesInTrash', 'files', ['trashId']).where(trashId, 'is not', null),
    index('trashByDate', 'trash', ['deletedAt', 'id']),
    ...Object.entries(LIVE_FILE_INDEXES).map(([name, columns]) =>
      index(name, 'files', columns).where(trashId, 'is', null),
    ),
  ];
  for (const each of indexes) {
    await each.execute();
  }

  const editors = JSON.stringify(['editor']);
  await db
    .insertInto('folders')
    .values({
      id: INBOX_ID,
      name: INBOX_NAME,
      nameKey: 'inbox',
      // Sorts before every name.
      sortKey: '',
      readRoleIds: editors,
      writeRoleIds: editors,
      fileCount: 0,
    })
    .execute();
  await db
    .insertInto('treeVersion')
    .values({ shape: randomUUID(), counts: randomUUID() })
    .execute();
};
