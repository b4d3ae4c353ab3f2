import { credentialsSchema, passwordChangeSchema, sessionSchema } from '@ecm/core/accounts';
import { route } from '../../http/route';
import { endSession } from './sessions.repository';
import { changePassword, signIn } from './sign-in';

export const sessionRoutes = [
  route(
    {
      name: 'signIn',
      summary: 'Sign in',
      method: 'POST',
      path: '/sessions',
      access: 'public',
      body: credentialsSchema,
      response: sessionSchema,
      status: 201,
    },
    ({ context, body, request }) => signIn(context, body, request.ip),
  ),
  route(
    {
      name: 'signOut',
      summary: 'Sign out',
      method: 'DELETE',
      path: '/sessions/current',
      access: 'person',
    },
    ({ write }) => write((trx, actor) => endSession(trx, actor.tokenHash)),
  ),
  route(
    {
      name: 'changePassword',
      summary: 'Change your password, which ends your other sessions',
      method: 'POST',
      path: '/me/password',
      access: 'person',
      body: passwordChangeSchema,
    },
    call => changePassword(call, call.body, call.request.ip),
  ),
];
