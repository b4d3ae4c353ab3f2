import {
  collectionOf,
  collectionSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
} from '@ecm/core/common';
import {
  calendarEventSchema,
  changedEventSchema,
  eventChangeSchema,
  eventRangeSchema,
  newEventSchema,
} from '@ecm/core/schedule';
import { route } from '../../http/route';
import { eventView, listEvents, listVacations, requireEvent } from './event-views';
import { changeEvent, createEvent, deleteEvent } from './events';

export const eventRoutes = [
  route(
    {
      name: 'listEvents',
      summary: 'List the events you may see that touch a range',
      method: 'GET',
      path: '/events',
      access: 'signedIn',
      query: eventRangeSchema,
      response: collectionSchema(calendarEventSchema),
    },
    async ({ db, actor, query }) => collectionOf(await listEvents(db, actor, query)),
  ),
  route(
    {
      name: 'createEvent',
      summary: 'Add an appointment, request vacation or, as an administrator, draft one shift',
      method: 'POST',
      path: '/events',
      access: 'signedIn',
      body: newEventSchema,
      response: calendarEventSchema,
      status: 201,
    },
    ({ write, body }) => write((trx, actor) => createEvent(trx, actor, body)),
  ),
  route(
    {
      name: 'getEvent',
      summary: 'Read an event',
      method: 'GET',
      path: '/events/:id',
      access: 'signedIn',
      params: idParamsSchema,
      response: calendarEventSchema,
    },
    async ({ db, actor, params }) =>
      (await eventView(db, actor))(await requireEvent(db, actor, params.id)),
  ),
  route(
    {
      name: 'changeEvent',
      summary: 'Change an event, decide a vacation request, or reassign or publish a shift',
      method: 'PATCH',
      path: '/events/:id',
      access: 'signedIn',
      params: idParamsSchema,
      body: eventChangeSchema,
      response: changedEventSchema,
    },
    ({ write, params, body }) => write((trx, actor) => changeEvent(trx, actor, params.id, body)),
  ),
  route(
    {
      name: 'deleteEvent',
      summary: 'Delete an event or withdraw a pending vacation request',
      method: 'DELETE',
      path: '/events/:id',
      access: 'signedIn',
      params: idParamsSchema,
    },
    ({ write, params }) => write((trx, actor) => deleteEvent(trx, actor, params.id)),
  ),
  route(
    {
      name: 'listVacations',
      summary: "List your vacation requests or, as an administrator, everyone's; pending first",
      method: 'GET',
      path: '/vacations',
      access: 'signedIn',
      query: pageQuerySchema.pick({ page: true }),
      response: pageSchema(calendarEventSchema),
    },
    ({ db, actor, query }) => listVacations(db, actor, query.page),
  ),
];
