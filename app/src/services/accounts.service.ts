import type {
  ApiToken,
  DataStore,
  InvitedUser,
  IssuedApiToken,
  Me,
  MeChange,
  NewApiToken,
  NewRole,
  NewUser,
  Person,
  Role,
  RoleChange,
  StoreChange,
  User,
  UserChange,
} from '@ecm/core/accounts';
import type { Collection } from '@ecm/core/common';
import { http } from './http';

const itemsAt = async <Item>(path: string): Promise<Item[]> =>
  (await http.get<Collection<Item>>(path)).items;

export const storeService = {
  change: (change: StoreChange) => http.patch<DataStore>('/store', change),
};

export const usersService = {
  list: () => itemsAt<User>('/users'),
  people: () => itemsAt<Person>('/people'),
  invite: (user: NewUser) => http.post<InvitedUser>('/users', user),
  change: ({ id, ...change }: UserChange & { id: string }) =>
    http.patch<User>(`/users/${id}`, change),
  changeMe: (change: MeChange) => http.patch<Me>('/me', change),
  issueCode: (id: string) => http.post<InvitedUser>(`/users/${id}/invitation`),
  withdrawCode: (id: string) => http.delete(`/users/${id}/invitation`),
};

export const rolesService = {
  list: () => itemsAt<Role>('/roles'),
  create: (role: NewRole) => http.post<Role>('/roles', role),
  change: ({ id, ...change }: RoleChange & { id: string }) =>
    http.patch<Role>(`/roles/${id}`, change),
  remove: (id: string) => http.delete(`/roles/${id}`),
};

export const tokensService = {
  list: () => itemsAt<ApiToken>('/tokens'),
  create: (token: NewApiToken) => http.post<IssuedApiToken>('/tokens', token),
  revoke: (id: string) => http.delete(`/tokens/${id}`),
};
