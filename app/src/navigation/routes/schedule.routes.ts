import type { RouteTable } from '@navigation/route';
import { AppointmentScreen } from '@screens/AppointmentScreen';
import { CalendarScreen } from '@screens/CalendarScreen';
import { EventDetailScreen } from '@screens/EventDetailScreen';
import { ShiftPlannerScreen } from '@screens/ShiftPlannerScreen';
import { ShiftTemplateScreen } from '@screens/ShiftTemplateScreen';
import { ShiftTemplatesScreen } from '@screens/ShiftTemplatesScreen';
import { TimeEntryScreen } from '@screens/TimeEntryScreen';
import { TimeReportScreen } from '@screens/TimeReportScreen';
import { TimeScreen } from '@screens/TimeScreen';
import { VacationRequestScreen } from '@screens/VacationRequestScreen';
import { VacationScreen } from '@screens/VacationScreen';

export type ScheduleParams = {
  Calendar: { date?: string } | undefined;
  EventDetail: { eventId: string };
  Appointment: { eventId?: string; date?: string } | undefined;
  Vacation: undefined;
  VacationRequest: undefined;
  ShiftPlanner: { date?: string } | undefined;
  ShiftTemplates: undefined;
  ShiftTemplate: { templateId?: string } | undefined;
  Time: undefined;
  TimeReport: { date?: string } | undefined;
  TimeEntry: { userId: string; month: string; entryId?: string };
};

const adminDetail = { kind: 'detail', access: 'admin' } as const;
const adminForm = { kind: 'form', access: 'admin' } as const;

export const scheduleRoutes: RouteTable<ScheduleParams> = {
  Calendar: { screen: CalendarScreen, path: 'calendar', kind: 'top' },
  EventDetail: { screen: EventDetailScreen, path: 'events/:eventId', kind: 'detail' },
  Appointment: { screen: AppointmentScreen, path: 'appointment/:eventId?', kind: 'form' },
  Vacation: { screen: VacationScreen, path: 'vacation', kind: 'detail' },
  VacationRequest: { screen: VacationRequestScreen, path: 'vacation/request', kind: 'form' },
  ShiftPlanner: { screen: ShiftPlannerScreen, path: 'shifts', ...adminDetail },
  ShiftTemplates: { screen: ShiftTemplatesScreen, path: 'shifts/templates', ...adminDetail },
  ShiftTemplate: {
    screen: ShiftTemplateScreen,
    path: 'shifts/template/:templateId?',
    ...adminForm,
  },
  Time: { screen: TimeScreen, path: 'time', kind: 'top' },
  TimeReport: { screen: TimeReportScreen, path: 'time/report', ...adminDetail },
  TimeEntry: { screen: TimeEntryScreen, path: 'time/entry/:userId/:month/:entryId?', ...adminForm },
};
