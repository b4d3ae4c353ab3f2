import { randomUUID } from 'node:crypto';
import { ANY_RECORD_SET, BUILT_IN_ROLE_NAMES, FREE_LICENCE } from '@ecm/core/accounts';
import { toFlag, type Migration } from '../database';

export const createAccounts: Migration = async (db, { text }) => {
  await db.schema
    .createTable('store')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('name', text, column => column.notNull())
    .addColumn('timeZone', text, column => column.notNull())
    .addColumn('currency', text, column => column.notNull())
    .addColumn('userLimit', 'integer', column => column.notNull())
    .addColumn('itemLimit', 'integer', column => column.notNull())
    .addColumn('itemCount', 'integer', column => column.notNull())
    .execute();
  await db.schema
    .createTable('roles')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('name', text, column => column.notNull())
    .addColumn('nameKey', text, column => column.notNull().unique())
    .addColumn('isAdmin', 'integer', column => column.notNull())
    .addColumn('managesFiles', 'integer', column => column.notNull())
    .addColumn('permissions', text, column => column.notNull())
    .execute();
  await db.schema
    .createTable('users')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('kind', text, column => column.notNull())
    .addColumn('email', text, column => column.unique())
    .addColumn('displayName', text, column => column.notNull())
    .addColumn('roleId', text, column => column.references('roles.id'))
    .addColumn('status', text, column => column.notNull())
    .addColumn('language', text, column => column.notNull())
    .addColumn('passwordHash', text)
    .addColumn('inviteHash', text, column => column.unique())
    .addColumn('inviteExpiresAt', text)
    .addColumn('createdAt', text, column => column.notNull())
    .execute();
  await db.schema
    .createTable('sessions')
    .addColumn('tokenHash', text, column => column.primaryKey())
    .addColumn('userId', text, column =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('expiresAt', text)
    .execute();
  await db.schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await db.schema
    .createTable('setupCodes')
    .addColumn('codeHash', text, column => column.primaryKey())
    .addColumn('expiresAt', text, column => column.notNull())
    .execute();
  await db.schema
    .createTable('failedTries')
    .addColumn('key', text, column => column.primaryKey())
    .addColumn('count', 'integer', column => column.notNull())
    .addColumn('expiresAt', text, column => column.notNull())
    .execute();

  await db
    .insertInto('store')
    .values({
      id: randomUUID(),
      name: 'ECM',
      timeZone: 'UTC',
      currency: 'EUR',
      userLimit: FREE_LICENCE.users,
      itemLimit: FREE_LICENCE.items,
      itemCount: 0,
    })
    .execute();
  await db
    .insertInto('roles')
    .values(
      Object.entries(BUILT_IN_ROLE_NAMES).map(([id, name]) => ({
        id,
        name,
        nameKey: id,
        isAdmin: toFlag(id === 'administrator'),
        managesFiles: toFlag(id !== 'member'),
        permissions: JSON.stringify([
          { recordSetId: ANY_RECORD_SET, canRead: true, canWrite: id !== 'member' },
        ]),
      })),
    )
    .execute();
};
