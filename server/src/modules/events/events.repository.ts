import { DAY_MS } from '@ecm/core/common';
import { MAX_EVENT_DAYS, type Span } from '@ecm/core/schedule';
import type {
  Expression,
  ExpressionBuilder,
  Selectable,
  SelectQueryBuilder,
  SqlBool,
} from 'kysely';
import type { Db } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { EventRow } from '../../db/tables/schedule';

export type StoredEvent = EventRow & { assigneeIds: string[] };
export type EventFilter = (eb: ExpressionBuilder<Tables, 'events'>) => Expression<SqlBool>;
export type EventQuery = SelectQueryBuilder<Tables, 'events', Selectable<EventRow>>;

/** Keeps a statement's parameters within what both databases take. */
const ROWS_PER_INSERT = 500;

export const selectEvents = (db: Db): EventQuery => db.selectFrom('events').selectAll();

export const assignedTo =
  (userId: string): EventFilter =>
  eb =>
    eb.exists(
      eb
        .selectFrom('eventAssignees as own')
        .select('own.userId')
        .whereRef('own.eventId', '=', 'events.id')
        .where('own.userId', '=', userId),
    );

export const dayText = (time: number): string => new Date(time).toISOString().slice(0, 10);

/** Takes in two more days each side, so that it holds for dates in any zone and for rest periods. */
export const near =
  (span: Span): EventFilter =>
  eb =>
    eb.and([
      eb('end', '>=', dayText(span.start - 2 * DAY_MS)),
      eb('start', '<', dayText(span.end + 3 * DAY_MS)),
      // Follows from the longest event, and ends the walk along the index.
      eb('end', '<', dayText(span.end + (MAX_EVENT_DAYS + 3) * DAY_MS)),
    ]);

/** Runs a query for events and adds their assignees, earliest start first. */
export async function loadEvents(db: Db, query: EventQuery): Promise<StoredEvent[]> {
  const rows = await db
    .selectFrom(query.as('found'))
    .leftJoin('eventAssignees', 'eventId', 'found.id')
    .selectAll('found')
    .select('userId')
    .orderBy('start')
    .orderBy('title')
    .orderBy('id')
    .orderBy('userId')
    .execute();
  const events = new Map<string, StoredEvent>();
  for (const { userId, ...row } of rows) {
    const event: StoredEvent = events.get(row.id) ?? { ...row, assigneeIds: [] };
    if (userId !== null) {
      event.assigneeIds.push(userId);
    }
    events.set(row.id, event);
  }
  return [...events.values()];
}

async function insertAssignees(trx: Db, events: StoredEvent[]): Promise<void> {
  const rows = events.flatMap(({ id, assigneeIds }) =>
    assigneeIds.map(userId => ({ eventId: id, userId })),
  );
  if (rows.length > 0) {
    await trx.insertInto('eventAssignees').values(rows).execute();
  }
}

function toRow(event: StoredEvent): EventRow {
  const { id, type, status, title, note, start, end, ownerId, templateId } = event;
  return { id, type, status, title, note, start, end, ownerId, templateId };
}

export async function insertEvents(trx: Db, events: StoredEvent[]): Promise<void> {
  for (let first = 0; first < events.length; first += ROWS_PER_INSERT) {
    const batch = events.slice(first, first + ROWS_PER_INSERT);
    await trx.insertInto('events').values(batch.map(toRow)).execute();
    await insertAssignees(trx, batch);
  }
}

export async function updateEvent(trx: Db, event: StoredEvent): Promise<void> {
  await trx.updateTable('events').set(toRow(event)).where('id', '=', event.id).execute();
  await trx.deleteFrom('eventAssignees').where('eventId', '=', event.id).execute();
  await insertAssignees(trx, [event]);
}
