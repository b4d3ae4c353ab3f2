import { freshPerLink } from '@navigation/freshPerLink';
import type { RouteTable } from '@navigation/route';
import { CertificateScreen } from '@screens/CertificateScreen';
import { ChangePasswordScreen } from '@screens/ChangePasswordScreen';
import { ConnectDeviceScreen } from '@screens/ConnectDeviceScreen';
import { InvitationScreen } from '@screens/InvitationScreen';
import { ServerFormScreen } from '@screens/ServerFormScreen';
import { ServersScreen } from '@screens/ServersScreen';
import { SetupScreen } from '@screens/SetupScreen';
import { SignInScreen } from '@screens/SignInScreen';

export type CodeParams = { address?: string; code?: string } | undefined;

export type ConnectParams = {
  Servers: undefined;
  ServerForm: { profileId?: string; address?: string; label?: string } | undefined;
  ConnectDevice: { profileId: string };
  Certificate: { address?: string } | undefined;
  SignIn: undefined;
  Invitation: CodeParams;
  Setup: CodeParams;
  ChangePassword: undefined;
};

export const connectRoutes: RouteTable<ConnectParams> = {
  Servers: { screen: ServersScreen, path: 'servers', kind: 'detail', access: 'anyone' },
  ServerForm: {
    screen: freshPerLink(ServerFormScreen),
    path: 'connect',
    kind: 'form',
    access: 'anyone',
  },
  ConnectDevice: {
    screen: ConnectDeviceScreen,
    path: 'servers/:profileId',
    kind: 'detail',
    access: 'anyone',
  },
  Certificate: { screen: CertificateScreen, path: 'certificate', kind: 'detail', access: 'anyone' },
  SignIn: { screen: SignInScreen, path: 'sign-in', kind: 'detail', access: 'guest' },
  Invitation: {
    screen: freshPerLink(InvitationScreen),
    path: 'invite',
    kind: 'detail',
    access: 'anyone',
    fragment: 'code',
  },
  Setup: {
    screen: freshPerLink(SetupScreen),
    path: 'setup',
    kind: 'detail',
    access: 'anyone',
    fragment: 'code',
  },
  ChangePassword: { screen: ChangePasswordScreen, path: 'password', kind: 'form' },
};
