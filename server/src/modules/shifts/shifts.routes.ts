import { collectionOf, collectionSchema, idParamsSchema } from '@ecm/core/common';
import {
  calendarEventSchema,
  newShiftTemplateSchema,
  shiftTemplateChangeSchema,
  shiftTemplateSchema,
  weekSchema,
} from '@ecm/core/schedule';
import { route } from '../../http/route';
import { changeTemplate, createTemplate, deleteTemplate, listTemplates } from './templates';
import { generateWeek, publishWeek } from './week-plan';

const weekCall = {
  method: 'POST',
  access: 'admin',
  body: weekSchema,
  response: collectionSchema(calendarEventSchema),
} as const;

export const shiftRoutes = [
  route(
    {
      name: 'listShiftTemplates',
      summary: 'List the shift templates',
      method: 'GET',
      path: '/shift-templates',
      access: 'admin',
      response: collectionSchema(shiftTemplateSchema),
    },
    async ({ db }) => collectionOf(await listTemplates(db)),
  ),
  route(
    {
      name: 'createShiftTemplate',
      summary: 'Add a shift template',
      method: 'POST',
      path: '/shift-templates',
      access: 'admin',
      body: newShiftTemplateSchema,
      response: shiftTemplateSchema,
      status: 201,
    },
    ({ write, body }) => write(trx => createTemplate(trx, body)),
  ),
  route(
    {
      name: 'changeShiftTemplate',
      summary: 'Change a shift template; shifts that exist stay as they are',
      method: 'PATCH',
      path: '/shift-templates/:id',
      access: 'admin',
      params: idParamsSchema,
      body: shiftTemplateChangeSchema,
      response: shiftTemplateSchema,
    },
    ({ write, params, body }) => write(trx => changeTemplate(trx, params.id, body)),
  ),
  route(
    {
      name: 'deleteShiftTemplate',
      summary: 'Delete a shift template; shifts that exist stay',
      method: 'DELETE',
      path: '/shift-templates/:id',
      access: 'admin',
      params: idParamsSchema,
    },
    ({ write, params }) => write(trx => deleteTemplate(trx, params.id)),
  ),
  route(
    {
      ...weekCall,
      name: 'generateShifts',
      summary:
        "Replace a week's draft shifts from the templates, staff its open ones, and list all of its shifts",
      path: '/shifts/generate',
    },
    ({ write, body }) =>
      write(async (trx, actor) => collectionOf(await generateWeek(trx, actor, body.weekStart))),
  ),
  route(
    {
      ...weekCall,
      name: 'publishShifts',
      summary: "Publish a week's draft shifts, and list all of its shifts",
      path: '/shifts/publish',
    },
    ({ write, body }) =>
      write(async (trx, actor) => collectionOf(await publishWeek(trx, actor, body.weekStart))),
  ),
];
