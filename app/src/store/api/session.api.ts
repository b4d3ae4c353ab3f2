import { sessionsService } from '@services/sessions.service';
import { api, call } from './base.api';

export const sessionApi = api.injectEndpoints({
  endpoints: build => ({
    getMe: build.query({
      queryFn: call(sessionsService.me, { keepOffline: false }),
      providesTags: ['Me'],
    }),
    getStore: build.query({ queryFn: call(sessionsService.dataStore), providesTags: ['Store'] }),
    changePassword: build.mutation({ queryFn: call(sessionsService.changePassword) }),
  }),
});

export const { useGetMeQuery, useGetStoreQuery, useChangePasswordMutation } = sessionApi;
