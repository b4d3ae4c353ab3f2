import type { Area } from '../context';

export const uploadsArea: Area = { routes: [] };
