import { Problem } from '@ecm/core/problems';
import {
  commitmentsOf,
  obstacleTo,
  overlaps,
  REST_HOURS,
  spanOf,
  type Span,
} from '@ecm/core/schedule';
import type { Db } from '../../db/database';
import {
  assignedTo,
  loadEvents,
  near,
  selectEvents,
  type EventQuery,
  type StoredEvent,
} from '../events/events.repository';
import { storeZone } from '../events/store-zone';
import { listUsers } from '../users/users.repository';

/** Who can be assigned, by name. API tokens are not among them. */
export const activeUserIds = async (db: Db): Promise<string[]> =>
  (await listUsers(db)).filter(user => user.status === 'active').map(user => user.id);

/** The shifts and approved vacations that can stand in the way of a shift in this span. */
export const bookingsAround = (db: Db, span: Span): EventQuery =>
  selectEvents(db)
    .where(near(span))
    .where(eb => eb.or({ type: 'shift', status: 'approved' }));

/** Refuses a shift whose assignee is on vacation, at work or resting. */
export async function requireAvailable(trx: Db, shift: StoredEvent): Promise<void> {
  const zone = await storeZone(trx);
  const span = spanOf(shift, zone);
  for (const userId of shift.assigneeIds) {
    const others = bookingsAround(trx, span).where('id', '!=', shift.id).where(assignedTo(userId));
    const obstacle = obstacleTo(span, commitmentsOf(userId, await loadEvents(trx, others), zone));
    if (obstacle) {
      throw Problem.at('assigneeIds', obstacle, { hours: REST_HOURS });
    }
  }
}

const shiftsOf = (db: Db, userId: string): EventQuery =>
  selectEvents(db).where('type', '=', 'shift').where(assignedTo(userId));

/** Takes the requester off every shift that their vacation touches, and returns those shifts. */
export async function reopenClashingShifts(trx: Db, vacation: StoredEvent): Promise<StoredEvent[]> {
  const zone = await storeZone(trx);
  const span = spanOf(vacation, zone);
  const nearby = await loadEvents(trx, shiftsOf(trx, vacation.ownerId).where(near(span)));
  const clashing = nearby.filter(shift => overlaps(spanOf(shift, zone), span));
  if (clashing.length > 0) {
    const ids = clashing.map(shift => shift.id);
    await trx.deleteFrom('eventAssignees').where('eventId', 'in', ids).execute();
  }
  return clashing.map(shift => ({ ...shift, assigneeIds: [] }));
}

/** Opens the shifts of someone who leaves. Published ones that have begun keep the name. */
export async function reopenShiftsOf(trx: Db, userId: string, now: Date): Promise<void> {
  const unworked = shiftsOf(trx, userId)
    .where(eb => eb('start', '>', now.toISOString()).or('status', '=', 'draft'))
    .clearSelect()
    .select('id');
  await trx
    .deleteFrom('eventAssignees')
    .where('eventId', 'in', unworked.$castTo<{ id: string }>())
    .execute();
}
