import type { RouteTable } from '@navigation/route';

export type DocumentsParams = {
  FileDetail: { fileId: string };
  Search: undefined;
  Inbox: undefined;
};

export const documentsRoutes: Partial<RouteTable<DocumentsParams>> = {};
