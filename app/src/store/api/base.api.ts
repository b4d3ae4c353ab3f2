import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ApiError } from '@services/api-error';

export { call } from './call';

/** Each area injects its endpoints. These tags are shared; `enhanceEndpoints` adds an area's own. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  refetchOnReconnect: true,
  tagTypes: [
    'Me',
    'Store',
    'Dashboard',
    'User',
    'Role',
    'Token',
    'Folder',
    'File',
    'Trash',
    'RecordSet',
    'Item',
    'Event',
    'ShiftTemplate',
    'TimeEntry',
  ],
  endpoints: () => ({}),
});
