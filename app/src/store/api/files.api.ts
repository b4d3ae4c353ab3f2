import type { Page } from '@ecm/core/common';
import type { FileItem } from '@ecm/core/files';
import {
  filesService,
  foldersService,
  selectionService,
  trashService,
  type FileListing,
} from '@services/files.service';
import { api, call } from './base.api';

/** Files show in counts, on the dashboard and on entries, and a folder's rights reach them all. */
const invalidatesTags = ['Folder', 'File', 'Trash', 'Dashboard', 'Item'] as const;

export const pageByPage = {
  initialPageParam: 1,
  getNextPageParam: ({ page, pageSize, total }: Page<unknown>) =>
    page * pageSize < total ? page + 1 : undefined,
};

export const filesApi = api.injectEndpoints({
  endpoints: build => ({
    folders: build.query({ queryFn: call(foldersService.list), providesTags: ['Folder'] }),
    createFolder: build.mutation({
      queryFn: call(foldersService.create),
      invalidatesTags: ['Folder'],
    }),
    changeFolder: build.mutation({ queryFn: call(foldersService.change), invalidatesTags }),

    fileList: build.infiniteQuery<Page<FileItem>, FileListing, number>({
      infiniteQueryOptions: pageByPage,
      queryFn: call(({ queryArg, pageParam }: { queryArg: FileListing; pageParam: number }) =>
        filesService.list({ ...queryArg, page: pageParam }),
      ),
      providesTags: ['File'],
    }),
    file: build.query({ queryFn: call(filesService.get), providesTags: ['File'] }),
    changeFile: build.mutation({ queryFn: call(filesService.change), invalidatesTags }),

    previewMove: build.mutation({ queryFn: call(selectionService.previewMove) }),
    moveSelection: build.mutation({ queryFn: call(selectionService.move), invalidatesTags }),
    previewDelete: build.mutation({ queryFn: call(selectionService.previewDelete) }),
    deleteSelection: build.mutation({ queryFn: call(selectionService.delete), invalidatesTags }),

    trash: build.query({ queryFn: call(trashService.list), providesTags: ['Trash'] }),
    restoreFromTrash: build.mutation({ queryFn: call(trashService.restore), invalidatesTags }),
    purgeFromTrash: build.mutation({
      queryFn: call(trashService.purge),
      invalidatesTags: ['Trash'],
    }),
    emptyTrash: build.mutation({ queryFn: call(trashService.empty), invalidatesTags: ['Trash'] }),
  }),
});

export const {
  useFoldersQuery,
  useCreateFolderMutation,
  useChangeFolderMutation,
  useFileListInfiniteQuery,
  useFileQuery,
  useChangeFileMutation,
  usePreviewMoveMutation,
  useMoveSelectionMutation,
  usePreviewDeleteMutation,
  useDeleteSelectionMutation,
  useTrashQuery,
  useRestoreFromTrashMutation,
  usePurgeFromTrashMutation,
  useEmptyTrashMutation,
} = filesApi;
