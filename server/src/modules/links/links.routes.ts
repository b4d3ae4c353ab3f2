import { collectionOf, collectionSchema, idParamsSchema, idSchema } from '@ecm/core/common';
import { itemDetailSchema, itemSummarySchema } from '@ecm/core/records';
import { route } from '../../http/route';
import { itemsOfFile, linkFile, unlinkFile } from './links';

const linkParamsSchema = idParamsSchema.extend({ fileId: idSchema });

export const linkRoutes = [
  route(
    {
      name: 'listItemsOfFile',
      summary: 'List the readable entries that a file is linked to',
      method: 'GET',
      path: '/files/:id/items',
      access: 'signedIn',
      params: idParamsSchema,
      response: collectionSchema(itemSummarySchema),
    },
    async ({ db, actor, params }) => collectionOf(await itemsOfFile(db, actor, params.id)),
  ),
  route(
    {
      name: 'linkFile',
      summary: 'Attach a file to an entry',
      method: 'PUT',
      path: '/items/:id/files/:fileId',
      access: 'signedIn',
      params: linkParamsSchema,
      response: itemDetailSchema,
    },
    ({ context, write, params }) =>
      write((trx, actor) => linkFile(trx, actor, params, context.now())),
  ),
  route(
    {
      name: 'unlinkFile',
      summary: 'Take a file off an entry and keep the file',
      method: 'DELETE',
      path: '/items/:id/files/:fileId',
      access: 'signedIn',
      params: linkParamsSchema,
    },
    ({ context, write, params }) =>
      write((trx, actor) => unlinkFile(trx, actor, params, context.now())),
  ),
];
