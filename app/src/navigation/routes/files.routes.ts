import type { RouteTable } from '@navigation/route';

export type FilesParams = {
  Files: { folderId?: string } | undefined;
  Trash: undefined;
};

export const filesRoutes: Partial<RouteTable<FilesParams>> = {};
