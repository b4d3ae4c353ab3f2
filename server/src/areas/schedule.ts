import type { Area } from '../context';

export const scheduleArea: Area = { routes: [] };
