import type { RouteTable } from '@navigation/route';

export type AccountsParams = {
  Dashboard: undefined;
  Settings: undefined;
  About: undefined;
  Users: undefined;
};

export const accountsRoutes: Partial<RouteTable<AccountsParams>> = {};
