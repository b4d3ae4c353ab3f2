import type { RouteSpec } from './route';
import { accountsRoutes } from './routes/accounts.routes';
import { connectRoutes } from './routes/connect.routes';
import { documentsRoutes } from './routes/documents.routes';
import { filesRoutes } from './routes/files.routes';
import { recordsRoutes } from './routes/records.routes';
import { scheduleRoutes } from './routes/schedule.routes';
import { uploadsRoutes } from './routes/uploads.routes';

export type Audience = 'guest' | 'member' | 'admin';

export type Routes = Record<string, RouteSpec>;

export const allRoutes: Routes = {
  ...accountsRoutes,
  ...connectRoutes,
  ...filesRoutes,
  ...uploadsRoutes,
  ...documentsRoutes,
  ...recordsRoutes,
  ...scheduleRoutes,
};

const OPEN_TO: Record<Audience, RouteSpec['access'][]> = {
  guest: ['guest', 'anyone'],
  member: [undefined, 'anyone'],
  admin: [undefined, 'anyone', 'admin'],
};

export const routesFor = (audience: Audience): Routes =>
  Object.fromEntries(
    Object.entries(allRoutes).filter(([, { access }]) => OPEN_TO[audience].includes(access)),
  );
