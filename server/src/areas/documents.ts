import type { Area } from '../context';
import { startJobs } from '../jobs/run-jobs';
import { archiveRoutes } from '../modules/archives/archives.routes';
import { previewRoutes } from '../modules/previews/previews.routes';
import { searchRoutes } from '../modules/search/search.routes';

export const documentsArea: Area = {
  routes: [...searchRoutes, ...previewRoutes, ...archiveRoutes],
  start: startJobs,
};
