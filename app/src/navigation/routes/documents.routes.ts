import type { RouteTable } from '@navigation/route';
import { FileDetailScreen } from '@screens/FileDetailScreen';
import { InboxScreen } from '@screens/InboxScreen';
import { SearchScreen } from '@screens/SearchScreen';

export type DocumentsParams = {
  FileDetail: { fileId: string };
  Search: undefined;
  Inbox: undefined;
};

export const documentsRoutes: RouteTable<DocumentsParams> = {
  FileDetail: { screen: FileDetailScreen, path: 'file/:fileId', kind: 'detail' },
  Search: { screen: SearchScreen, path: 'search', kind: 'detail' },
  Inbox: { screen: InboxScreen, path: 'inbox', kind: 'detail' },
};
