import type { Dashboard } from '@ecm/core/dashboard';
import { http } from './http';

export const dashboardService = {
  read: () => http.get<Dashboard>('/dashboard'),
};
