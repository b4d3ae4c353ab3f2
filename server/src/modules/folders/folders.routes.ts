import { collectionSchema, idParamsSchema } from '@ecm/core/common';
import { folderChangeSchema, folderSchema, newFolderSchema } from '@ecm/core/files';
import { route } from '../../http/route';
import { requireFolder } from '../files/file-access';
import { trashSelection } from '../trash/move-to-trash';
import { readTree } from './folder-tree';
import { changeFolder, createFolder } from './folders';
import { describeFolder, folderListJson } from './list-folders';

const oneFolder = { path: '/folders/:id', access: 'signedIn', params: idParamsSchema } as const;

export const folderRoutes = [
  route(
    {
      name: 'listFolders',
      summary: 'List every folder that you may read, flat, the Inbox first and the rest by name',
      method: 'GET',
      path: '/folders',
      access: 'signedIn',
      response: collectionSchema(folderSchema),
    },
    async ({ db, actor, reply }) => {
      const json = await folderListJson(db, actor);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  ),
  route(
    {
      name: 'createFolder',
      summary: 'Create a folder; only administrators may give it role lists',
      method: 'POST',
      path: '/folders',
      access: 'signedIn',
      body: newFolderSchema,
      response: folderSchema,
      status: 201,
    },
    ({ write, body }) => write((trx, actor) => createFolder(trx, actor, body)),
  ),
  route(
    {
      ...oneFolder,
      name: 'getFolder',
      summary: 'Read a folder',
      method: 'GET',
      response: folderSchema,
    },
    async ({ db, actor, params }) => {
      const { id } = requireFolder(await readTree(db), actor, params.id, 'read');
      return describeFolder(db, actor, id);
    },
  ),
  route(
    {
      ...oneFolder,
      name: 'changeFolder',
      summary: 'Rename or move a folder, or set who reads and writes it',
      method: 'PATCH',
      body: folderChangeSchema,
      response: folderSchema,
    },
    ({ write, params, body }) => write((trx, actor) => changeFolder(trx, actor, params.id, body)),
  ),
  route(
    {
      ...oneFolder,
      name: 'deleteFolder',
      summary: 'Put a folder in the trash, with all that it holds',
      method: 'DELETE',
    },
    ({ context, write, params }) =>
      write(async (trx, actor) => {
        await trashSelection(trx, actor, { folderIds: [params.id], fileIds: [] }, context.now());
      }),
  ),
];
