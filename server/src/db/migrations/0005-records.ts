import { sql } from 'kysely';
import type { Migration } from '../database';
import { numberedSearch } from '../search/numbered-index';
import { ITEM_SEARCH } from '../tables/records';

export const createRecords: Migration = async (db, { dialect, text }) => {
  // SQLite's integer has 64 bits, and only a key of that type becomes the row id.
  const itemNo = dialect === 'sqlite' ? 'integer' : 'bigint';
  const storedInKeyOrder = sql.raw(dialect === 'sqlite' ? 'without rowid' : '');

  await db.schema
    .createTable('recordSets')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('number', 'integer', column => column.notNull().unique())
    .addColumn('name', text, column => column.notNull())
    .addColumn('category', text, column => column.notNull())
    .addColumn('design', text, column => column.notNull())
    .addColumn('itemCount', 'integer', column => column.notNull())
    .addColumn('lastItemNo', itemNo, column => column.notNull())
    .addColumn('searchStaleAfter', itemNo)
    .addColumn('version', 'integer', column => column.notNull())
    .addColumn('createdAt', text, column => column.notNull())
    .execute();
  await db.schema
    .createTable('items')
    .addColumn('no', itemNo, column => column.primaryKey())
    .addColumn('id', text, column => column.notNull().unique())
    .addColumn('recordSetId', text, column => column.notNull().references('recordSets.id'))
    .addColumn('version', 'integer', column => column.notNull())
    .addColumn('createdBy', text, column => column.notNull().references('users.id'))
    .addColumn('createdAt', text, column => column.notNull())
    .addColumn('updatedBy', text, column => column.notNull().references('users.id'))
    .addColumn('updatedAt', text, column => column.notNull())
    .addColumn('data', text, column => column.notNull())
    .addColumn('searchText', text, column => column.notNull())
    .execute();
  await db.schema
    .createIndex('itemsByChange')
    .on('items')
    .columns(['recordSetId', 'updatedAt', 'no'])
    .execute();
  if (dialect === 'sqlite') {
    // The table is its own key's index there, and skipping whole rows makes a far page slow.
    await db.schema.createIndex('itemsInOrder').on('items').column('no').execute();
  }
  for (const statement of numberedSearch[dialect].statements(ITEM_SEARCH)) {
    await sql.raw(statement).execute(db);
  }
  await db.schema
    .createTable('itemKeys')
    .addColumn('fieldId', 'integer', column => column.notNull())
    .addColumn('key', text, column => column.notNull())
    .addColumn('itemNo', itemNo, column =>
      column.notNull().references('items.no').onDelete('cascade'),
    )
    .addColumn('options', 'bigint', column => column.notNull())
    .addPrimaryKeyConstraint('itemKeysInOrder', ['fieldId', 'key', 'itemNo'])
    .modifyEnd(storedInKeyOrder)
    .execute();
  await db.schema
    .createIndex('itemKeysByItem')
    .on('itemKeys')
    .columns(['itemNo', 'fieldId', 'key'])
    .execute();
  await db.schema
    .createTable('optionCounts')
    .addColumn('fieldId', 'integer', column => column.notNull())
    .addColumn('key', text, column => column.notNull())
    .addColumn('number', 'integer', column => column.notNull())
    .addColumn('count', 'integer', column => column.notNull())
    .addPrimaryKeyConstraint('optionCountsByKey', ['fieldId', 'key'])
    .modifyEnd(storedInKeyOrder)
    .execute();
  await db.schema
    .createTable('itemFiles')
    .addColumn('itemNo', itemNo, column =>
      column.notNull().references('items.no').onDelete('cascade'),
    )
    .addColumn('fieldKey', text, column => column.notNull())
    .addColumn('fileId', text, column =>
      column.notNull().references('files.id').onDelete('cascade'),
    )
    .addColumn('hidden', 'integer', column => column.notNull())
    .addColumn('position', 'integer', column => column.notNull())
    .addPrimaryKeyConstraint('itemFilesByItem', ['itemNo', 'fieldKey', 'fileId'])
    .modifyEnd(storedInKeyOrder)
    .execute();
  await db.schema.createIndex('itemFilesByFile').on('itemFiles').column('fileId').execute();
};
