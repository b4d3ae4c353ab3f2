import type { Area } from '../context';
import { fileRoutes } from '../modules/files/files.routes';
import { selectionRoutes } from '../modules/files/selection.routes';
import { folderRoutes } from '../modules/folders/folders.routes';
import { purgeExpired } from '../modules/trash/purge';
import { trashRoutes } from '../modules/trash/trash.routes';

export const filesArea: Area = {
  routes: [...folderRoutes, ...fileRoutes, ...selectionRoutes, ...trashRoutes],
  chores: [purgeExpired],
};
