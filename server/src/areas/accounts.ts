import type { Area } from '../context';
import { roleRoutes } from '../modules/roles/roles.routes';
import { forgetExpired } from '../modules/sessions/sessions.repository';
import { sessionRoutes } from '../modules/sessions/sessions.routes';
import { storeRoutes } from '../modules/store/store.routes';
import { tokenRoutes } from '../modules/tokens/tokens.routes';
import { userRoutes } from '../modules/users/users.routes';

export const accountsArea: Area = {
  routes: [...sessionRoutes, ...storeRoutes, ...userRoutes, ...roleRoutes, ...tokenRoutes],
  chores: [forgetExpired],
};
