import type { Migration } from '../database';

export const createUploads: Migration = async (db, { text }) => {
  await db.schema
    .createTable('uploadReceipts')
    .addColumn('userId', text, column => column.notNull())
    .addColumn('key', text, column => column.notNull())
    .addColumn('fileId', text, column =>
      column.notNull().unique().references('files.id').onDelete('cascade'),
    )
    .addColumn('fingerprint', text, column => column.notNull())
    .addColumn('reply', text, column => column.notNull())
    .addPrimaryKeyConstraint('uploadReceiptsKey', ['userId', 'key'])
    .execute();
  await db.schema
    .createTable('discardedFiles')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('storageKey', text, column => column.notNull())
    .execute();
  await db.schema
    .createTable('abandonedObjects')
    .addColumn('storageKey', text, column => column.primaryKey())
    .addColumn('abandonedAt', text, column => column.notNull())
    .execute();
};
