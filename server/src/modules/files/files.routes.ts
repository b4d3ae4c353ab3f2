import { idParamsSchema, pageSchema } from '@ecm/core/common';
import { fileChangeSchema, fileItemSchema, fileQuerySchema } from '@ecm/core/files';
import { route } from '../../http/route';
import { trashSelection } from '../trash/move-to-trash';
import { changeFile, readFile } from './files';
import { findFilesByName, listFolderFiles } from './list-files';

const fileList = {
  method: 'GET',
  access: 'signedIn',
  query: fileQuerySchema,
  response: pageSchema(fileItemSchema),
} as const;

const oneFile = { path: '/files/:id', access: 'signedIn', params: idParamsSchema } as const;

export const fileRoutes = [
  route(
    {
      ...fileList,
      name: 'listFolderFiles',
      summary: "List a folder's files, or search their names",
      path: '/folders/:id/files',
      params: idParamsSchema,
    },
    ({ db, actor, params, query }) => listFolderFiles(db, actor, params.id, query),
  ),
  route(
    {
      ...fileList,
      name: 'findFilesByName',
      summary: 'Search file names in every folder that you may read',
      path: '/files/by-name',
    },
    ({ db, actor, query }) => findFilesByName(db, actor, query),
  ),
  route(
    {
      ...oneFile,
      name: 'getFile',
      summary: "Read a file's details",
      method: 'GET',
      response: fileItemSchema,
    },
    ({ db, actor, params }) => readFile(db, actor, params.id),
  ),
  route(
    {
      ...oneFile,
      name: 'changeFile',
      summary: 'Rename or move a file',
      method: 'PATCH',
      body: fileChangeSchema,
      response: fileItemSchema,
    },
    ({ write, params, body }) => write((trx, actor) => changeFile(trx, actor, params.id, body)),
  ),
  route(
    { ...oneFile, name: 'deleteFile', summary: 'Put a file in the trash', method: 'DELETE' },
    ({ context, write, params }) =>
      write(async (trx, actor) => {
        await trashSelection(trx, actor, { folderIds: [], fileIds: [params.id] }, context.now());
      }),
  ),
];
