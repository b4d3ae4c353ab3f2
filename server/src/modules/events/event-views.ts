import {
  DAY_MS,
  PAGE_SIZE,
  pageOf,
  pageOffset,
  type Collection,
  type Page,
} from '@ecm/core/common';
import { found } from '@ecm/core/problems';
import {
  checkPeriod,
  isDay,
  MAX_RANGE_DAYS,
  overlaps,
  spanOf,
  type CalendarEvent,
  type EventRange,
  type Zone,
} from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import type { Actor } from '../sessions/actor';
import { displayNames } from '../users/users.repository';
import {
  assignedTo,
  dayText,
  loadEvents,
  near,
  selectEvents,
  type EventFilter,
  type EventQuery,
  type StoredEvent,
} from './events.repository';
import { storeZone } from './store-zone';

const DASHBOARD_EVENTS = 5;

const appointmentOf =
  ({ userId }: Actor): EventFilter =>
  eb =>
    eb('type', '=', 'appointment').and(eb.or([eb('ownerId', '=', userId), assignedTo(userId)(eb)]));

const requestSeenBy =
  ({ userId, role }: Actor): EventFilter =>
  eb =>
    eb.and(role.isAdmin ? { type: 'vacation' } : { type: 'vacation', ownerId: userId });

const visibleTo =
  (actor: Actor): EventFilter =>
  eb =>
    eb.or([
      appointmentOf(actor)(eb),
      eb.and(actor.role.isAdmin ? { type: 'shift' } : { type: 'shift', status: 'published' }),
      eb('status', '=', 'approved'),
      requestSeenBy(actor)(eb),
    ]);

/** Returns how to show a stored event to this user. */
export async function eventView(
  db: Db,
  actor: Actor,
): Promise<(event: StoredEvent) => CalendarEvent> {
  const names = await displayNames(db);
  const nameOf = (id: string): string => names.get(id) ?? '';
  return ({ id, type, title, start, end, ownerId, assigneeIds, status, note }) => ({
    id,
    type,
    title,
    start,
    end,
    allDay: isDay(start),
    ownerId,
    ownerName: nameOf(ownerId),
    assigneeIds,
    assigneeNames: assigneeIds.map(nameOf),
    status,
    note: type !== 'vacation' || actor.role.isAdmin || ownerId === actor.userId ? note : null,
  });
}

/** An event that the user may not see does not exist for them. */
export async function requireEvent(db: Db, actor: Actor, id: string): Promise<StoredEvent> {
  const query = selectEvents(db).where('id', '=', id).where(visibleTo(actor));
  return found((await loadEvents(db, query))[0]);
}

const inOrder = (events: StoredEvent[], zone: Zone) =>
  events
    .map(event => ({ event, span: spanOf(event, zone) }))
    .sort((a, b) => a.span.start - b.span.start);

export async function listEvents(
  db: Db,
  actor: Actor,
  { from, to, type }: EventRange,
): Promise<CalendarEvent[]> {
  const period = { start: from, end: to };
  checkPeriod(period, MAX_RANGE_DAYS, 'to');
  const zone = await storeZone(db);
  const range = spanOf(period, zone);
  const query = selectEvents(db).where(near(range)).where(visibleTo(actor));
  const events = await loadEvents(db, type ? query.where('type', '=', type) : query);
  const view = await eventView(db, actor);
  return inOrder(events, zone)
    .filter(({ span }) => overlaps(span, range))
    .map(({ event }) => view(event));
}

/** The user's own next events, with those under way. */
export async function upcomingEvents(db: Db, actor: Actor, now: Date): Promise<CalendarEvent[]> {
  const zone = await storeZone(db);
  const own = selectEvents(db)
    .where('end', '>=', dayText(now.getTime() - DAY_MS))
    .where(eb =>
      eb.or([
        appointmentOf(actor)(eb),
        eb('status', 'not in', ['draft', 'rejected']).and(assignedTo(actor.userId)(eb)),
      ]),
    )
    .orderBy('start')
    .orderBy('id')
    .limit(DASHBOARD_EVENTS);
  // Dates and instants do not sort against each other as text, so each kind brings its first few.
  const timed = own.where('end', 'like', '%T%').where('end', '>', now.toISOString());
  const allDay = own.where('end', 'not like', '%T%').where('end', '>=', zone.dateOf(now.getTime()));
  const events = [...(await loadEvents(db, allDay)), ...(await loadEvents(db, timed))];
  const view = await eventView(db, actor);
  return inOrder(events, zone)
    .slice(0, DASHBOARD_EVENTS)
    .map(({ event }) => view(event));
}

async function countOf(query: EventQuery): Promise<number> {
  const counting = query.clearSelect().select(({ fn }) => fn.countAll<number>().as('total'));
  return (await counting.executeTakeFirstOrThrow()).total;
}

/** The earliest undecided requests and their number: everyone's for an administrator. */
export async function pendingVacations(db: Db, actor: Actor): Promise<Collection<CalendarEvent>> {
  const pending = selectEvents(db).where(requestSeenBy(actor)).where('status', '=', 'pending');
  const events = await loadEvents(db, pending.orderBy('start').limit(DASHBOARD_EVENTS));
  return { items: events.map(await eventView(db, actor)), total: await countOf(pending) };
}

/** Undecided requests first, and within each group the latest first. */
export async function listVacations(
  db: Db,
  actor: Actor,
  page: number,
): Promise<Page<CalendarEvent>> {
  const requests = selectEvents(db).where(requestSeenBy(actor));
  const rows = await requests
    .orderBy(eb => eb('status', '=', 'pending'), 'desc')
    .orderBy('start', 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .offset(pageOffset(page))
    .execute();
  const view = await eventView(db, actor);
  const items = rows.map(row => view({ ...row, assigneeIds: [row.ownerId] }));
  return pageOf(items, await countOf(requests), page);
}
