import type { Collection, Page } from '@ecm/core/common';
import type {
  AccessChange,
  FileChange,
  FileItem,
  FileSort,
  Folder,
  FolderChange,
  Move,
  NewFolder,
  Restored,
  Selection,
  SelectionSize,
  TrashItem,
} from '@ecm/core/files';
import { http } from './http';

export interface FileListing {
  /** Absent for every readable folder. */
  folderId?: string;
  sort: FileSort;
  search?: string;
}

const folderPath = (id: string): string => `/folders/${encodeURIComponent(id)}`;
export const filePath = (id: string): string => `/files/${encodeURIComponent(id)}`;

export const foldersService = {
  list: async () => (await http.get<Collection<Folder>>('/folders')).items,
  create: (folder: NewFolder) => http.post<Folder>('/folders', folder),
  change: ({ id, ...change }: FolderChange & { id: string }) =>
    http.patch<Folder>(folderPath(id), change),
};

export const filesService = {
  list: ({ folderId, ...params }: FileListing & { page: number }) =>
    http.get<Page<FileItem>>(folderId ? `${folderPath(folderId)}/files` : '/files/by-name', {
      params,
    }),
  get: (id: string) => http.get<FileItem>(filePath(id)),
  change: ({ id, ...change }: FileChange & { id: string }) =>
    http.patch<FileItem>(filePath(id), change),
};

export const selectionService = {
  previewMove: (move: Move) => http.post<AccessChange>('/selection/move-preview', move),
  move: (move: Move) => http.post<null>('/selection/move', move),
  previewDelete: (selection: Selection) =>
    http.post<SelectionSize>('/selection/delete-preview', selection),
  delete: (selection: Selection) => http.post<{ ids: string[] }>('/selection/delete', selection),
};

export const trashService = {
  list: (page: number) => http.get<Page<TrashItem>>('/trash', { params: { page } }),
  restore: (ids: string[]) => http.post<Collection<Restored>>('/trash/restore', { ids }),
  purge: (id: string) => http.delete<null>(`/trash/${id}`),
  empty: () => http.post<null>('/trash/empty', {}),
};
