import type { Area } from '../context';
import { eventRoutes } from '../modules/events/events.routes';
import { shiftRoutes } from '../modules/shifts/shifts.routes';
import { timeRoutes } from '../modules/time/time.routes';

export const scheduleArea: Area = { routes: [...eventRoutes, ...shiftRoutes, ...timeRoutes] };
