import type { RouteTable } from '@navigation/route';

export type ConnectParams = {
  Servers: undefined;
  SignIn: undefined;
  ChangePassword: undefined;
};

export const connectRoutes: Partial<RouteTable<ConnectParams>> = {};
