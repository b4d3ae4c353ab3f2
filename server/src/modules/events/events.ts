import { randomUUID } from 'node:crypto';
import { Problem } from '@ecm/core/problems';
import {
  canChangeEvent,
  checkEvent,
  EVENT_STATUSES,
  type CalendarEvent,
  type ChangedEvent,
  type EventChange,
  type NewEvent,
} from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import { requireAdmin, requirePerson, type Actor } from '../sessions/actor';
import { activeUserIds, reopenClashingShifts, requireAvailable } from '../shifts/staffing';
import { eventView, requireEvent } from './event-views';
import { insertEvents, updateEvent, type StoredEvent } from './events.repository';

/** Everyone sees an approved vacation, so its title says nothing more. */
const VACATION_TITLE = 'Vacation';

/** Applies the input to an event and enforces every rule on the result. */
async function revise(trx: Db, before: StoredEvent, input: EventChange): Promise<StoredEvent> {
  const event = { ...before, ...input };
  checkEvent(event);
  event.note ||= null;
  const added = event.assigneeIds.filter(id => !before.assigneeIds.includes(id));

  if (event.type === 'vacation') {
    if (added.some(id => id !== event.ownerId)) {
      throw Problem.at('assigneeIds', 'own_vacation_only');
    }
    return { ...event, title: VACATION_TITLE, assigneeIds: [event.ownerId] };
  }
  const active = added.length > 0 ? await activeUserIds(trx) : [];
  if (added.some(id => !active.includes(id))) {
    throw Problem.at('assigneeIds', 'assignee_not_active');
  }
  if (event.type === 'shift') {
    await requireAvailable(trx, event);
  }
  return event;
}

export async function createEvent(trx: Db, actor: Actor, input: NewEvent): Promise<CalendarEvent> {
  const { type, start, end } = input;
  if (type === 'shift') {
    requireAdmin(actor);
  } else if (type === 'vacation') {
    requirePerson(actor);
  }
  const blank: StoredEvent = {
    id: randomUUID(),
    type,
    status: EVENT_STATUSES[type][0],
    title: '',
    note: null,
    start,
    end,
    ownerId: actor.userId,
    templateId: null,
    assigneeIds: [],
  };
  const event = await revise(trx, blank, input);
  await insertEvents(trx, [event]);
  return (await eventView(trx, actor))(event);
}

function requireChangeable(event: StoredEvent, { userId, role }: Actor): void {
  if (!canChangeEvent(event, { userId, isAdmin: role.isAdmin })) {
    const isOwnRequest = event.type === 'vacation' && event.ownerId === userId;
    throw new Problem(isOwnRequest ? 'request_decided' : 'forbidden');
  }
}

export async function changeEvent(
  trx: Db,
  actor: Actor,
  id: string,
  change: EventChange,
): Promise<ChangedEvent> {
  const before = await requireEvent(trx, actor, id);
  if (before.type === 'vacation' && (change.status ?? before.status) !== before.status) {
    requireAdmin(actor);
  }
  requireChangeable(before, actor);
  const event = await revise(trx, before, change);
  await updateEvent(trx, event);
  const reopened = event.status === 'approved' ? await reopenClashingShifts(trx, event) : [];
  const view = await eventView(trx, actor);
  return { ...view(event), reopenedShifts: reopened.map(view) };
}

export async function deleteEvent(trx: Db, actor: Actor, id: string): Promise<void> {
  requireChangeable(await requireEvent(trx, actor, id), actor);
  await trx.deleteFrom('events').where('id', '=', id).execute();
}
