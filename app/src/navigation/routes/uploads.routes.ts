import type { RouteTable } from '@navigation/route';
import { ScanScreen } from '@screens/ScanScreen';
import { UploadsScreen } from '@screens/UploadsScreen';

export type UploadsParams = {
  Uploads: undefined;
  Scan: undefined;
};

export const uploadsRoutes: RouteTable<UploadsParams> = {
  Uploads: { screen: UploadsScreen, path: 'uploads', kind: 'detail' },
  Scan: { screen: ScanScreen, path: 'scan', kind: 'detail' },
};
