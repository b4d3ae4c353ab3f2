import {
  collectionOf,
  collectionSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
} from '@ecm/core/common';
import { restoredSchema, trashIdsSchema, trashItemSchema } from '@ecm/core/files';
import { found } from '@ecm/core/problems';
import { route } from '../../http/route';
import { discardObjects } from '../uploads/discard-objects';
import { listTrash } from './list-trash';
import { emptyTrash, purge } from './purge';
import { restore } from './restore';

export const trashRoutes = [
  route(
    {
      name: 'listTrash',
      summary: 'List what was deleted from the folders that you may read, the latest first',
      method: 'GET',
      path: '/trash',
      access: 'signedIn',
      query: pageQuerySchema.pick({ page: true }),
      response: pageSchema(trashItemSchema),
    },
    ({ db, actor, query }) => listTrash(db, actor, query.page),
  ),
  route(
    {
      name: 'restoreEntry',
      summary: 'Restore a folder or file; beside a namesake it gets " (2)"',
      method: 'POST',
      path: '/trash/:id/restore',
      access: 'signedIn',
      params: idParamsSchema,
      response: restoredSchema,
    },
    ({ write, params }) =>
      write(async (trx, actor) => found((await restore(trx, actor, [params.id]))[0])),
  ),
  route(
    {
      name: 'restoreEntries',
      summary: 'Restore several folders and files, all or none',
      method: 'POST',
      path: '/trash/restore',
      access: 'signedIn',
      body: trashIdsSchema,
      response: collectionSchema(restoredSchema),
    },
    ({ write, body }) =>
      write(async (trx, actor) => collectionOf(await restore(trx, actor, body.ids))),
  ),
  route(
    {
      name: 'purgeEntry',
      summary: 'Delete a folder or file in the trash for good',
      method: 'DELETE',
      path: '/trash/:id',
      access: 'admin',
      params: idParamsSchema,
    },
    async ({ context, write, params }) => {
      await write(trx => purge(trx, [params.id]));
      await discardObjects(context);
    },
  ),
  route(
    {
      name: 'emptyTrash',
      summary: 'Delete all that is in the trash for good',
      method: 'POST',
      path: '/trash/empty',
      access: 'admin',
    },
    async ({ context, write }) => {
      await write(trx => emptyTrash(trx));
      await discardObjects(context);
    },
  ),
];
