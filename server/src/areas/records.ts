import type { Area } from '../context';
import { itemRoutes } from '../modules/items/items.routes';
import { refreshStaleSearches } from '../modules/items/refresh-search';
import { linkRoutes } from '../modules/links/links.routes';
import { recordSetRoutes } from '../modules/record-sets/record-sets.routes';

export const recordsArea: Area = {
  routes: [...recordSetRoutes, ...itemRoutes, ...linkRoutes],
  chores: [refreshStaleSearches],
};
