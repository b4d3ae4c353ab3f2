import type { RouteTable } from '@navigation/route';

export type ScheduleParams = {
  Calendar: { date?: string } | undefined;
  Vacation: undefined;
  ShiftPlanner: undefined;
  Time: undefined;
};

export const scheduleRoutes: Partial<RouteTable<ScheduleParams>> = {};
