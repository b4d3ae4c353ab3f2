import type { RouteTable } from '@navigation/route';
import { FilesScreen } from '@screens/FilesScreen';
import { FolderAccessScreen } from '@screens/FolderAccessScreen';
import { NewFolderScreen } from '@screens/NewFolderScreen';
import { TrashScreen } from '@screens/TrashScreen';

export type FilesParams = {
  Files: { folderId?: string } | undefined;
  NewFolder: { parentId?: string } | undefined;
  FolderAccess: { folderId: string };
  Trash: undefined;
};

export const filesRoutes: RouteTable<FilesParams> = {
  Files: { screen: FilesScreen, path: 'files/:folderId?', kind: 'top' },
  NewFolder: { screen: NewFolderScreen, path: 'new-folder/:parentId?', kind: 'form' },
  FolderAccess: { screen: FolderAccessScreen, path: 'folders/:folderId/access', kind: 'form' },
  Trash: { screen: TrashScreen, path: 'trash', kind: 'detail' },
};
