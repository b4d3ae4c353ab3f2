import type { Area } from '../context';

export const filesArea: Area = { routes: [] };
