import { apiTokenSchema, issuedApiTokenSchema, newApiTokenSchema } from '@ecm/core/accounts';
import { collectionOf, collectionSchema, idParamsSchema } from '@ecm/core/common';
import { route } from '../../http/route';
import { createApiToken, listApiTokens, revokeApiToken } from './tokens';

export const tokenRoutes = [
  route(
    {
      name: 'listApiTokens',
      summary: 'List the API tokens',
      method: 'GET',
      path: '/tokens',
      access: 'admin',
      response: collectionSchema(apiTokenSchema),
    },
    async ({ db }) => collectionOf(await listApiTokens(db)),
  ),
  route(
    {
      name: 'createApiToken',
      summary: 'Create an API token, which is shown once; another token cannot do this',
      method: 'POST',
      path: '/tokens',
      access: 'admin',
      body: newApiTokenSchema,
      response: issuedApiTokenSchema,
      status: 201,
    },
    ({ context, write, body }) =>
      write((trx, actor) => createApiToken(trx, actor, body, context.now())),
  ),
  route(
    {
      name: 'revokeApiToken',
      summary: 'Revoke an API token',
      method: 'DELETE',
      path: '/tokens/:id',
      access: 'admin',
      params: idParamsSchema,
    },
    ({ write, params }) => write(trx => revokeApiToken(trx, params.id)),
  ),
];
