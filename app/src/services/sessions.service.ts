import type {
  Acceptance,
  Credentials,
  DataStore,
  Me,
  PasswordChange,
  Session,
  Setup,
} from '@ecm/core/accounts';
import { http, send } from './http';

export const sessionsService = {
  signIn: (baseUrl: string, data: Credentials) =>
    send<Session>({ baseUrl }, { method: 'POST', url: '/sessions', data }),
  acceptInvitation: (baseUrl: string, data: Acceptance) =>
    send<Session>({ baseUrl }, { method: 'POST', url: '/invitations/accept', data }),
  setUp: (baseUrl: string, data: Setup) =>
    send<Session>({ baseUrl }, { method: 'POST', url: '/setup', data }),
  ownerOf: (baseUrl: string, token: string) =>
    send<Me>({ baseUrl, token }, { method: 'GET', url: '/me' }),
  revoke: (baseUrl: string, token: string) =>
    send<null>({ baseUrl, token }, { method: 'DELETE', url: '/sessions/current' }),
  me: () => http.get<Me>('/me'),
  dataStore: () => http.get<DataStore>('/store'),
  changePassword: (change: PasswordChange) => http.post('/me/password', change),
};
