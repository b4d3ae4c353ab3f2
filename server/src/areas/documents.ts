import type { Area } from '../context';

export const documentsArea: Area = { routes: [] };
