import { sql } from 'kysely';
import type { Dialect, Migration } from '../database';
import { createSearchIndex, type SearchIndex } from '../search';

export const FILE_SEARCH: SearchIndex = {
  table: 'fileTexts',
  key: 'fileId',
  columns: ['name', 'folded'],
};

const ON_RENAME = 'create trigger "followFileName" after update of "foldedName" on files';
const COPY_NAME = `update "fileTexts" set name = new."foldedName"
  where "fileId" = new.id and name <> new."foldedName";`;

const FOLLOW_NAME: Record<Dialect, string[]> = {
  sqlite: [`${ON_RENAME} begin ${COPY_NAME} end`],
  postgres: [
    `create function "followFileName"() returns trigger language plpgsql
       as $$ begin ${COPY_NAME} return null; end $$`,
    `${ON_RENAME} for each row execute function "followFileName"()`,
  ],
};

export const createDocuments: Migration = async (db, { text, dialect }) => {
  const perFile = (table: string) =>
    db.schema
      .createTable(table)
      .addColumn('fileId', text, column =>
        column.primaryKey().references('files.id').onDelete('cascade'),
      );

  await perFile('fileTexts')
    .addColumn('name', text, column => column.notNull())
    .addColumn('folded', text, column => column.notNull())
    .addColumn('shown', text, column => column.notNull())
    .execute();
  await createSearchIndex(db, FILE_SEARCH);
  for (const statement of FOLLOW_NAME[dialect]) {
    await sql.raw(statement).execute(db);
  }

  await perFile('documents')
    .addColumn('textState', text, column => column.notNull())
    .addColumn('pageCount', 'integer')
    .execute();
  await perFile('documentJobs')
    .addColumn('stage', text, column => column.notNull())
    .addColumn('pages', text, column => column.notNull())
    .addColumn('outcome', text, column => column.notNull())
    .addColumn('tries', 'integer', column => column.notNull())
    .addColumn('dueAt', text, column => column.notNull())
    .addColumn('leaseId', text)
    .execute();
  await db.schema
    .createIndex('documentJobsByTurn')
    .on('documentJobs')
    .columns(['stage', 'dueAt'])
    .execute();

  await db.schema
    .createTable('archiveLinks')
    .addColumn('codeHash', text, column => column.primaryKey())
    .addColumn('tokenHash', text, column => column.notNull())
    .addColumn('selection', text, column => column.notNull())
    .addColumn('expiresAt', text, column => column.notNull())
    .execute();
};
