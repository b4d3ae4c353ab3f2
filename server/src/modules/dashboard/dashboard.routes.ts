import { dashboardSchema } from '@ecm/core/dashboard';
import { route } from '../../http/route';
import { readDashboard } from './dashboard';

export const dashboardRoutes = [
  route(
    {
      name: 'getDashboard',
      summary: 'Read everything that the dashboard shows for your role',
      method: 'GET',
      path: '/dashboard',
      access: 'signedIn',
      response: dashboardSchema,
    },
    ({ context, db, actor }) => readDashboard(db, actor, context.now()),
  ),
];
