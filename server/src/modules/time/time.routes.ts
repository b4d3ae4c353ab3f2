import { idParamsSchema, pageSchema } from '@ecm/core/common';
import {
  clockStateSchema,
  newTimeEntrySchema,
  timeEntryChangeSchema,
  timeEntryQuerySchema,
  timeEntrySchema,
  timeReportQuerySchema,
  timeReportSchema,
} from '@ecm/core/schedule';
import { route } from '../../http/route';
import { clockIn, clockOut, clockState } from './clock';
import { reportCsv } from './report-csv';
import { addTimeEntry, correctTimeEntry, deleteTimeEntry, listTimeEntries } from './time-entries';
import { timeReport } from './time-report';

export const timeRoutes = [
  route(
    {
      name: 'getClock',
      summary: "Read your open entry, today's entries and today's running total",
      method: 'GET',
      path: '/time/clock',
      access: 'person',
      response: clockStateSchema,
    },
    ({ context, db, actor }) => clockState(db, actor, context.now()),
  ),
  route(
    {
      name: 'clockIn',
      summary: "Open a time entry at the server's time",
      method: 'POST',
      path: '/time/clock-in',
      access: 'person',
      response: timeEntrySchema,
      status: 201,
    },
    ({ context, write }) => write((trx, actor) => clockIn(trx, actor, context.now())),
  ),
  route(
    {
      name: 'clockOut',
      summary: "Close your open time entry at the server's time",
      method: 'POST',
      path: '/time/clock-out',
      access: 'person',
      response: timeEntrySchema,
    },
    ({ context, write }) => write((trx, actor) => clockOut(trx, actor, context.now())),
  ),
  route(
    {
      name: 'listTimeEntries',
      summary: "List your time entries or, as an administrator, anyone's; the latest first",
      method: 'GET',
      path: '/time-entries',
      access: 'signedIn',
      query: timeEntryQuerySchema,
      response: pageSchema(timeEntrySchema),
    },
    ({ context, db, actor, query }) => listTimeEntries(db, actor, query, context.now()),
  ),
  route(
    {
      name: 'addTimeEntry',
      summary: 'Add a time entry for someone',
      method: 'POST',
      path: '/time-entries',
      access: 'admin',
      body: newTimeEntrySchema,
      response: timeEntrySchema,
      status: 201,
    },
    ({ context, write, body }) => write(trx => addTimeEntry(trx, body, context.now())),
  ),
  route(
    {
      name: 'correctTimeEntry',
      summary: 'Correct or close a time entry',
      method: 'PATCH',
      path: '/time-entries/:id',
      access: 'admin',
      params: idParamsSchema,
      body: timeEntryChangeSchema,
      response: timeEntrySchema,
    },
    ({ context, write, params, body }) =>
      write(trx => correctTimeEntry(trx, params.id, body, context.now())),
  ),
  route(
    {
      name: 'deleteTimeEntry',
      summary: 'Delete a time entry',
      method: 'DELETE',
      path: '/time-entries/:id',
      access: 'admin',
      params: idParamsSchema,
    },
    ({ write, params }) => write(trx => deleteTimeEntry(trx, params.id)),
  ),
  route(
    {
      name: 'getTimeReport',
      summary: "Read someone's daily sums for a month, as JSON or CSV",
      method: 'GET',
      path: '/reports/time',
      access: 'admin',
      query: timeReportQuerySchema,
      response: timeReportSchema,
      produces: 'text/csv',
    },
    async ({ context, db, actor, query, reply }) => {
      const { userId = actor.userId, month, format, language = actor.language } = query;
      const report = await timeReport(db, userId, month, context.now());
      return format === 'json'
        ? report
        : reply
            .type('text/csv; charset=utf-8')
            .header('content-disposition', `attachment; filename="time-${month}.csv"`)
            .send(reportCsv(report, language));
    },
  ),
];
