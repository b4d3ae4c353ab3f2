import { collectionOf, collectionSchema, idParamsSchema } from '@ecm/core/common';
import { newRecordSetSchema, recordSetChangeSchema, recordSetSchema } from '@ecm/core/records';
import { route } from '../../http/route';
import { refreshSearch } from '../items/refresh-search';
import { changeSet, createSet, deleteSet, visibleSets } from './record-sets';
import { toRecordSet } from './record-sets.repository';
import { requireSet } from './set-access';

export const recordSetRoutes = [
  route(
    {
      name: 'listRecordSets',
      summary: 'List the record sets that the caller may read',
      method: 'GET',
      path: '/record-sets',
      access: 'signedIn',
      response: collectionSchema(recordSetSchema),
    },
    async ({ db, actor }) => collectionOf(await visibleSets(db, actor)),
  ),
  route(
    {
      name: 'createRecordSet',
      summary: 'Create a record set',
      method: 'POST',
      path: '/record-sets',
      access: 'admin',
      body: newRecordSetSchema,
      response: recordSetSchema,
      status: 201,
    },
    async ({ context, write, body }) =>
      toRecordSet(await write(trx => createSet(trx, body, context.now()))),
  ),
  route(
    {
      name: 'getRecordSet',
      summary: 'Read a record set with its fields',
      method: 'GET',
      path: '/record-sets/:id',
      access: 'signedIn',
      params: idParamsSchema,
      response: recordSetSchema,
    },
    async ({ db, actor, params }) => toRecordSet(await requireSet(db, actor, params.id, 'read')),
  ),
  route(
    {
      name: 'changeRecordSet',
      summary: 'Change a record set; a field that `fields` does not name by its key is removed',
      method: 'PATCH',
      path: '/record-sets/:id',
      access: 'admin',
      params: idParamsSchema,
      body: recordSetChangeSchema,
      response: recordSetSchema,
    },
    async ({ context, write, params, body }) => {
      const set = await write(trx => changeSet(trx, params.id, body));
      // Nothing waits for this: searches are right without it, only slower.
      refreshSearch(context, set).catch(err => context.log.warn({ err }));
      return toRecordSet(set);
    },
  ),
  route(
    {
      name: 'deleteRecordSet',
      summary: 'Delete a record set that holds no entries',
      method: 'DELETE',
      path: '/record-sets/:id',
      access: 'admin',
      params: idParamsSchema,
    },
    ({ write, params }) => write(trx => deleteSet(trx, params.id)),
  ),
];
