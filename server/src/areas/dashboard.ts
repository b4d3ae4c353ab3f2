import type { Area } from '../context';
import { dashboardRoutes } from '../modules/dashboard/dashboard.routes';

export const dashboardArea: Area = { routes: dashboardRoutes };
