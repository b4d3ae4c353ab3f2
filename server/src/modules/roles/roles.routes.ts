import { newRoleSchema, roleChangeSchema, roleSchema } from '@ecm/core/accounts';
import { collectionOf, collectionSchema, idParamsSchema } from '@ecm/core/common';
import { route } from '../../http/route';
import { changeRole, createRole, deleteRole, visibleRoles } from './roles';

export const roleRoutes = [
  route(
    {
      name: 'listRoles',
      summary: "List the roles; only administrators see other roles' permissions",
      method: 'GET',
      path: '/roles',
      access: 'signedIn',
      response: collectionSchema(roleSchema),
    },
    async ({ db, actor }) => collectionOf(await visibleRoles(db, actor)),
  ),
  route(
    {
      name: 'createRole',
      summary: 'Create a role',
      method: 'POST',
      path: '/roles',
      access: 'admin',
      body: newRoleSchema,
      response: roleSchema,
      status: 201,
    },
    ({ write, body }) => write(trx => createRole(trx, body)),
  ),
  route(
    {
      name: 'changeRole',
      summary: 'Change a role',
      method: 'PATCH',
      path: '/roles/:id',
      access: 'admin',
      params: idParamsSchema,
      body: roleChangeSchema,
      response: roleSchema,
    },
    ({ write, params, body }) => write(trx => changeRole(trx, params.id, body)),
  ),
  route(
    {
      name: 'deleteRole',
      summary: 'Delete a role that nobody has',
      method: 'DELETE',
      path: '/roles/:id',
      access: 'admin',
      params: idParamsSchema,
    },
    ({ write, params }) => write(trx => deleteRole(trx, params.id)),
  ),
];
