import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { Migration } from '../database';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const partOf = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

export const createSchedule: Migration = async ({ schema }, { text }) => {
  await schema
    .createTable('shiftTemplates')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('name', text, required)
    .addColumn('startTime', text, required)
    .addColumn('endTime', text, required)
    .addColumn('staffPerWeekday', text, required)
    .execute();

  await schema
    .createTable('events')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('type', text, required)
    .addColumn('status', text, required)
    .addColumn('title', text, required)
    .addColumn('note', text)
    .addColumn('start', text, required)
    .addColumn('end', text, required)
    .addColumn('ownerId', text, partOf('users.id'))
    .addColumn('templateId', text, column =>
      column.references('shiftTemplates.id').onDelete('set null'),
    )
    .execute();
  await schema.createIndex('eventsByEnd').on('events').columns(['end', 'start']).execute();
  await schema
    .createIndex('eventsByType')
    .on('events')
    .columns(['type', 'status', 'end'])
    .execute();

  await schema
    .createTable('eventAssignees')
    .addColumn('eventId', text, partOf('events.id'))
    .addColumn('userId', text, partOf('users.id'))
    .addPrimaryKeyConstraint('eventAssigneesKey', ['eventId', 'userId'])
    .execute();

  await schema
    .createTable('timeEntries')
    .addColumn('id', text, column => column.primaryKey())
    .addColumn('userId', text, partOf('users.id'))
    .addColumn('clockIn', text, required)
    .addColumn('clockOut', text)
    .addColumn('source', text, required)
    .execute();
  await schema
    .createIndex('timeEntriesByUser')
    .on('timeEntries')
    .columns(['userId', 'clockIn'])
    .execute();
  await schema
    .createIndex('oneOpenTimeEntry')
    .unique()
    .on('timeEntries')
    .column('userId')
    .where(sql.ref('clockOut'), 'is', null)
    .execute();
};
