import {
  acceptanceSchema,
  invitedUserSchema,
  meChangeSchema,
  meSchema,
  newUserSchema,
  personSchema,
  sessionSchema,
  userChangeSchema,
  userSchema,
} from '@ecm/core/accounts';
import { collectionOf, collectionSchema, idParamsSchema } from '@ecm/core/common';
import { route } from '../../http/route';
import { acceptInvitation, issueInvitation, withdrawInvitation } from './invitations';
import { changeUser, inviteUser } from './users';
import { listUsers, readUser, toPerson, toUser, updateUser } from './users.repository';

export const userRoutes = [
  route(
    {
      name: 'getMe',
      summary: 'Read your own user and role',
      method: 'GET',
      path: '/me',
      access: 'signedIn',
      response: meSchema,
    },
    async ({ db, actor }) => ({ ...toUser(await readUser(db, actor.userId)), role: actor.role }),
  ),
  route(
    {
      name: 'changeMe',
      summary: 'Change your name or language',
      method: 'PATCH',
      path: '/me',
      access: 'person',
      body: meChangeSchema,
      response: meSchema,
    },
    ({ write, body }) =>
      write(async (trx, { userId, role }) => ({
        ...toUser(await updateUser(trx, userId, body)),
        role,
      })),
  ),
  route(
    {
      name: 'listPeople',
      summary: "List everyone's name",
      method: 'GET',
      path: '/people',
      access: 'signedIn',
      response: collectionSchema(personSchema),
    },
    async ({ db }) => collectionOf((await listUsers(db)).map(toPerson)),
  ),
  route(
    {
      name: 'listUsers',
      summary: 'List the users',
      method: 'GET',
      path: '/users',
      access: 'admin',
      response: collectionSchema(userSchema),
    },
    async ({ db }) => collectionOf((await listUsers(db)).map(toUser)),
  ),
  route(
    {
      name: 'inviteUser',
      summary: 'Invite a user',
      method: 'POST',
      path: '/users',
      access: 'admin',
      body: newUserSchema,
      response: invitedUserSchema,
      status: 201,
    },
    ({ context, write, body }) => write(trx => inviteUser(trx, body, context.now())),
  ),
  route(
    {
      name: 'changeUser',
      summary: "Change a user's role, name or e-mail address, or deactivate or reactivate them",
      method: 'PATCH',
      path: '/users/:id',
      access: 'admin',
      params: idParamsSchema,
      body: userChangeSchema,
      response: userSchema,
    },
    ({ context, write, params, body }) =>
      write(trx => changeUser(trx, params.id, body, context.now())),
  ),
  route(
    {
      name: 'reissueInvitation',
      summary: 'Make a new one-time code, to invite again or to reset a password',
      method: 'POST',
      path: '/users/:id/invitation',
      access: 'admin',
      params: idParamsSchema,
      response: invitedUserSchema,
      status: 201,
    },
    ({ context, write, params }) => write(trx => issueInvitation(trx, params.id, context.now())),
  ),
  route(
    {
      name: 'withdrawInvitation',
      summary: 'Withdraw the open code; a user who never signed in is removed',
      method: 'DELETE',
      path: '/users/:id/invitation',
      access: 'admin',
      params: idParamsSchema,
    },
    ({ write, params }) => write(trx => withdrawInvitation(trx, params.id)),
  ),
  route(
    {
      name: 'acceptInvitation',
      summary: 'Choose a password with a one-time code, and sign in',
      method: 'POST',
      path: '/invitations/accept',
      access: 'public',
      body: acceptanceSchema,
      response: sessionSchema,
    },
    ({ context, body }) => acceptInvitation(context, body),
  ),
];
