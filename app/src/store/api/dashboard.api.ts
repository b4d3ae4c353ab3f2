import { dashboardService } from '@services/dashboard.service';
import { api, call } from './base.api';

export const { useDashboardQuery } = api.injectEndpoints({
  endpoints: build => ({
    dashboard: build.query({ queryFn: call(dashboardService.read), providesTags: ['Dashboard'] }),
  }),
});
