import { randomUUID } from 'node:crypto';
import { planWeek, spanOf, weekPeriod, type CalendarEvent, type Span } from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import { eventView } from '../events/event-views';
import {
  insertEvents,
  loadEvents,
  near,
  selectEvents,
  type EventFilter,
  type StoredEvent,
} from '../events/events.repository';
import { storeZone } from '../events/store-zone';
import type { Actor } from '../sessions/actor';
import { activeUserIds, bookingsAround } from './staffing';
import { listTemplates } from './templates';

const instant = (time: number): string => new Date(time).toISOString();

const shiftBegunIn =
  (week: Span): EventFilter =>
  eb =>
    eb.and([
      near(week)(eb),
      eb('type', '=', 'shift'),
      eb('start', '>=', instant(week.start)),
      eb('start', '<', instant(week.end)),
    ]);

const isDraft: EventFilter = eb => eb('status', '=', 'draft');

async function shiftsOfWeek(db: Db, actor: Actor, week: Span): Promise<CalendarEvent[]> {
  const shifts = await loadEvents(db, selectEvents(db).where(shiftBegunIn(week)));
  return shifts.map(await eventView(db, actor));
}

/** Replaces the week's drafts, staffs its published shifts that are open, and returns all its shifts. */
export async function generateWeek(
  trx: Db,
  actor: Actor,
  weekStart: string,
): Promise<CalendarEvent[]> {
  const zone = await storeZone(trx);
  const week = spanOf(weekPeriod(weekStart), zone);
  await trx.deleteFrom('events').where(shiftBegunIn(week)).where(isDraft).execute();
  const slots = planWeek({
    weekStart,
    zone,
    templates: await listTemplates(trx),
    userIds: await activeUserIds(trx),
    bookings: await loadEvents(trx, bookingsAround(trx, week)),
  });
  for (const { shiftId, userId } of slots) {
    if (shiftId && userId) {
      await trx.insertInto('eventAssignees').values({ eventId: shiftId, userId }).execute();
    }
  }
  const drafts = slots
    .filter(slot => !slot.shiftId)
    .map(({ templateId, title, start, end, userId }): StoredEvent => ({
      id: randomUUID(),
      type: 'shift',
      status: 'draft',
      title,
      note: null,
      start: instant(start),
      end: instant(end),
      ownerId: actor.userId,
      templateId,
      assigneeIds: userId ? [userId] : [],
    }));
  await insertEvents(trx, drafts);
  return shiftsOfWeek(trx, actor, week);
}

/** Publishes the week's drafts, and returns all of its shifts. */
export async function publishWeek(
  trx: Db,
  actor: Actor,
  weekStart: string,
): Promise<CalendarEvent[]> {
  const week = spanOf(weekPeriod(weekStart), await storeZone(trx));
  await trx.updateTable('events').set({ status: 'published' }).where(shiftBegunIn(week)).execute();
  return shiftsOfWeek(trx, actor, week);
}
