import {
  accessChangeSchema,
  moveSchema,
  selectionSchema,
  selectionSizeSchema,
  trashIdsSchema,
} from '@ecm/core/files';
import { route } from '../../http/route';
import { trashSelection } from '../trash/move-to-trash';
import { previewMove } from './access-change';
import { moveSelection } from './move';
import { measureSelection } from './selection';

const action = { method: 'POST', access: 'signedIn' } as const;

export const selectionRoutes = [
  route(
    {
      ...action,
      name: 'previewMove',
      summary: 'Learn who would gain and who would lose access through a move',
      path: '/selection/move-preview',
      body: moveSchema,
      response: accessChangeSchema,
    },
    ({ db, actor, body }) => previewMove(db, actor, body),
  ),
  route(
    {
      ...action,
      name: 'moveSelection',
      summary: 'Move folders and files, all or none',
      path: '/selection/move',
      body: moveSchema,
    },
    ({ write, body }) => write((trx, actor) => moveSelection(trx, actor, body)),
  ),
  route(
    {
      ...action,
      name: 'previewDelete',
      summary: 'Count what deleting folders and files would take',
      path: '/selection/delete-preview',
      body: selectionSchema,
      response: selectionSizeSchema,
    },
    ({ db, actor, body }) => measureSelection(db, actor, body),
  ),
  route(
    {
      ...action,
      name: 'deleteSelection',
      summary: 'Put folders and files in the trash, all or none; the reply restores them',
      path: '/selection/delete',
      body: selectionSchema,
      response: trashIdsSchema,
    },
    async ({ context, write, body }) => ({
      ids: await write((trx, actor) => trashSelection(trx, actor, body, context.now())),
    }),
  ),
];
