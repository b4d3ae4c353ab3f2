import type { Area } from '../context';
import { discardObjects } from '../modules/uploads/discard-objects';
import { sweepLeftovers } from '../modules/uploads/sweep';
import { uploadRoutes } from '../modules/uploads/uploads.routes';

export const uploadsArea: Area = { routes: uploadRoutes, chores: [sweepLeftovers, discardObjects] };
