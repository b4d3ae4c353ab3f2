import { idParamsSchema, pageSchema } from '@ecm/core/common';
import {
  itemChangeSchema,
  itemDetailSchema,
  itemQuerySchema,
  newItemSchema,
  recordItemSchema,
} from '@ecm/core/records';
import { route } from '../../http/route';
import { changeItem, createItem, deleteItem, readItem } from './items';
import { listItems } from './list-items';

export const itemRoutes = [
  route(
    {
      name: 'listItems',
      summary: 'Search, filter, sort and page the entries of a record set',
      method: 'GET',
      path: '/record-sets/:id/items',
      access: 'signedIn',
      params: idParamsSchema,
      query: itemQuerySchema,
      response: pageSchema(recordItemSchema),
    },
    call => listItems(call, call.params.id, call.query),
  ),
  route(
    {
      name: 'createItem',
      summary: 'Add an entry',
      method: 'POST',
      path: '/record-sets/:id/items',
      access: 'signedIn',
      params: idParamsSchema,
      body: newItemSchema,
      response: itemDetailSchema,
      status: 201,
    },
    ({ context, write, params, body }) =>
      write((trx, actor) => createItem(trx, actor, params.id, body, context.now())),
  ),
  route(
    {
      name: 'getItem',
      summary: 'Read an entry with its files',
      method: 'GET',
      path: '/items/:id',
      access: 'signedIn',
      params: idParamsSchema,
      response: itemDetailSchema,
    },
    ({ db, actor, params }) => readItem(db, actor, params.id),
  ),
  route(
    {
      name: 'changeItem',
      summary: 'Change an entry, unless someone else changed it since `version`',
      method: 'PATCH',
      path: '/items/:id',
      access: 'signedIn',
      params: idParamsSchema,
      body: itemChangeSchema,
      response: itemDetailSchema,
    },
    ({ context, write, params, body }) =>
      write((trx, actor) => changeItem(trx, actor, params.id, body, context.now())),
  ),
  route(
    {
      name: 'deleteItem',
      summary: 'Delete an entry and keep its files',
      method: 'DELETE',
      path: '/items/:id',
      access: 'signedIn',
      params: idParamsSchema,
    },
    ({ write, params }) => write((trx, actor) => deleteItem(trx, actor, params.id)),
  ),
];
