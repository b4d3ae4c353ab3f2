import { pageQuerySchema, pageSchema } from '@ecm/core/common';
import { searchHitSchema } from '@ecm/core/documents';
import { route } from '../../http/route';
import { searchFiles } from './search';

export const searchRoutes = [
  route(
    {
      name: 'searchFiles',
      summary: 'Search the names and the text of all readable files',
      method: 'GET',
      path: '/files',
      access: 'signedIn',
      query: pageQuerySchema,
      response: pageSchema(searchHitSchema),
    },
    ({ db, actor, query }) => searchFiles(db, actor, query),
  ),
];
