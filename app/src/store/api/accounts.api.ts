import {
  rolesService,
  storeService,
  tokensService,
  usersService,
} from '@services/accounts.service';
import { api, call } from './base.api';

export { useGetStoreQuery as useDataStoreQuery } from './session.api';

const SEATS = ['User', 'Store', 'Dashboard'] as const;

/** A change of rights may be the user's own, which changes what they may see. */
const RIGHTS = ['Role', 'Me', 'RecordSet', 'Folder', 'Dashboard'] as const;

export const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    changeStore: build.mutation({
      queryFn: call(storeService.change),
      invalidatesTags: ['Store', 'Dashboard', 'Event', 'TimeEntry'],
    }),

    users: build.query({ queryFn: call(usersService.list), providesTags: ['User'] }),
    people: build.query({ queryFn: call(usersService.people), providesTags: ['User'] }),
    inviteUser: build.mutation({ queryFn: call(usersService.invite), invalidatesTags: SEATS }),
    changeUser: build.mutation({
      queryFn: call(usersService.change),
      invalidatesTags: [...SEATS, ...RIGHTS],
    }),
    changeMe: build.mutation({
      queryFn: call(usersService.changeMe),
      invalidatesTags: ['Me', 'User'],
    }),
    issueCode: build.mutation({ queryFn: call(usersService.issueCode), invalidatesTags: ['User'] }),
    withdrawCode: build.mutation({
      queryFn: call(usersService.withdrawCode),
      invalidatesTags: SEATS,
    }),

    roles: build.query({ queryFn: call(rolesService.list), providesTags: ['Role'] }),
    createRole: build.mutation({ queryFn: call(rolesService.create), invalidatesTags: ['Role'] }),
    changeRole: build.mutation({ queryFn: call(rolesService.change), invalidatesTags: RIGHTS }),
    deleteRole: build.mutation({ queryFn: call(rolesService.remove), invalidatesTags: RIGHTS }),

    apiTokens: build.query({ queryFn: call(tokensService.list), providesTags: ['Token'] }),
    createApiToken: build.mutation({
      queryFn: call(tokensService.create),
      invalidatesTags: ['Token'],
    }),
    revokeApiToken: build.mutation({
      queryFn: call(tokensService.revoke),
      invalidatesTags: ['Token'],
    }),
  }),
});

export const {
  useChangeStoreMutation,
  useUsersQuery,
  usePeopleQuery,
  useInviteUserMutation,
  useChangeUserMutation,
  useChangeMeMutation,
  useIssueCodeMutation,
  useWithdrawCodeMutation,
  useRolesQuery,
  useCreateRoleMutation,
  useChangeRoleMutation,
  useDeleteRoleMutation,
  useApiTokensQuery,
  useCreateApiTokenMutation,
  useRevokeApiTokenMutation,
} = accountsApi;
