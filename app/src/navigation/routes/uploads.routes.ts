import type { RouteTable } from '@navigation/route';

export type UploadsParams = {
  Uploads: undefined;
  Scan: undefined;
};

export const uploadsRoutes: Partial<RouteTable<UploadsParams>> = {};
