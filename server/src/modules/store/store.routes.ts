import { dataStoreSchema, sessionSchema, setupSchema, storeChangeSchema } from '@ecm/core/accounts';
import { route } from '../../http/route';
import { setUp } from './setup';
import { describeStore, updateStore } from './store.repository';

export const storeRoutes = [
  route(
    {
      name: 'setUp',
      summary: 'Create the first administrator with the code from the first start',
      method: 'POST',
      path: '/setup',
      access: 'public',
      body: setupSchema,
      response: sessionSchema,
      status: 201,
    },
    ({ context, body }) => setUp(context, body),
  ),
  route(
    {
      name: 'getStore',
      summary: 'Read the data store, its usage and its licence limits',
      method: 'GET',
      path: '/store',
      access: 'signedIn',
      response: dataStoreSchema,
    },
    ({ db }) => describeStore(db),
  ),
  route(
    {
      name: 'changeStore',
      summary: "Change the data store's name, time zone or currency",
      method: 'PATCH',
      path: '/store',
      access: 'admin',
      body: storeChangeSchema,
      response: dataStoreSchema,
    },
    ({ write, body }) =>
      write(async trx => {
        await updateStore(trx, body);
        return describeStore(trx);
      }),
  ),
];
