import type { RouteTable } from '@navigation/route';
import { AboutScreen } from '@screens/AboutScreen';
import { ApiTokenFormScreen } from '@screens/ApiTokenFormScreen';
import { ApiTokensScreen } from '@screens/ApiTokensScreen';
import { DashboardScreen } from '@screens/DashboardScreen';
import { InviteUserScreen } from '@screens/InviteUserScreen';
import { RoleFormScreen } from '@screens/RoleFormScreen';
import { RolesScreen } from '@screens/RolesScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { StoreFormScreen } from '@screens/StoreFormScreen';
import { UsersScreen } from '@screens/UsersScreen';

export type AccountsParams = {
  Dashboard: undefined;
  Settings: undefined;
  StoreForm: undefined;
  About: undefined;
  Users: undefined;
  InviteUser: undefined;
  Roles: undefined;
  RoleForm: { roleId?: string } | undefined;
  ApiTokens: undefined;
  ApiTokenForm: undefined;
};

export const accountsRoutes: RouteTable<AccountsParams> = {
  Dashboard: { screen: DashboardScreen, path: '', kind: 'top' },
  Settings: { screen: SettingsScreen, path: 'settings', kind: 'top' },
  StoreForm: { screen: StoreFormScreen, path: 'settings/store', kind: 'form', access: 'admin' },
  About: { screen: AboutScreen, path: 'about', kind: 'detail' },
  Users: { screen: UsersScreen, path: 'users', kind: 'top', access: 'admin' },
  InviteUser: { screen: InviteUserScreen, path: 'users/new', kind: 'form', access: 'admin' },
  Roles: { screen: RolesScreen, path: 'roles', kind: 'detail', access: 'admin' },
  RoleForm: { screen: RoleFormScreen, path: 'role/:roleId?', kind: 'form', access: 'admin' },
  ApiTokens: { screen: ApiTokensScreen, path: 'tokens', kind: 'detail', access: 'admin' },
  ApiTokenForm: { screen: ApiTokenFormScreen, path: 'tokens/new', kind: 'form', access: 'admin' },
};
