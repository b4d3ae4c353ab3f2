import { eventsService } from '@services/events.service';
import { shiftsService } from '@services/shifts.service';
import { timeService } from '@services/time.service';
import { api, call } from './base.api';

const readsEvents = { providesTags: ['Event', 'User', 'Store'] } as const;
const changesEvents = { invalidatesTags: ['Event', 'Dashboard'] } as const;
const changesTemplates = { invalidatesTags: ['ShiftTemplate'] } as const;
const readsTime = { providesTags: ['TimeEntry', 'Store'] } as const;
const changesTime = { invalidatesTags: ['TimeEntry', 'Dashboard'] } as const;

const scheduleApi = api.injectEndpoints({
  endpoints: build => ({
    events: build.query({ queryFn: call(eventsService.list), ...readsEvents }),
    event: build.query({ queryFn: call(eventsService.read), ...readsEvents }),
    vacations: build.query({ queryFn: call(eventsService.vacations), ...readsEvents }),
    createEvent: build.mutation({ queryFn: call(eventsService.create), ...changesEvents }),
    changeEvent: build.mutation({ queryFn: call(eventsService.change), ...changesEvents }),
    deleteEvent: build.mutation({ queryFn: call(eventsService.remove), ...changesEvents }),

    shiftTemplates: build.query({
      queryFn: call(shiftsService.templates),
      providesTags: ['ShiftTemplate'],
    }),
    saveShiftTemplate: build.mutation({
      queryFn: call(shiftsService.saveTemplate),
      ...changesTemplates,
    }),
    deleteShiftTemplate: build.mutation({
      queryFn: call(shiftsService.removeTemplate),
      ...changesTemplates,
    }),
    generateWeek: build.mutation({ queryFn: call(shiftsService.generate), ...changesEvents }),
    publishWeek: build.mutation({ queryFn: call(shiftsService.publish), ...changesEvents }),

    clock: build.query({ queryFn: call(timeService.clock), ...readsTime }),
    timeReport: build.query({ queryFn: call(timeService.report), ...readsTime }),
    punch: build.mutation({ queryFn: call(timeService.punch), ...changesTime }),
    addTimeEntry: build.mutation({ queryFn: call(timeService.add), ...changesTime }),
    correctTimeEntry: build.mutation({ queryFn: call(timeService.correct), ...changesTime }),
    deleteTimeEntry: build.mutation({ queryFn: call(timeService.remove), ...changesTime }),
    timeReportCsv: build.mutation({ queryFn: call(timeService.reportCsv) }),
  }),
});

export const {
  useEventsQuery,
  useEventQuery,
  useVacationsQuery,
  useCreateEventMutation,
  useChangeEventMutation,
  useDeleteEventMutation,
  useShiftTemplatesQuery,
  useSaveShiftTemplateMutation,
  useDeleteShiftTemplateMutation,
  useGenerateWeekMutation,
  usePublishWeekMutation,
  useClockQuery,
  useTimeReportQuery,
  usePunchMutation,
  useAddTimeEntryMutation,
  useCorrectTimeEntryMutation,
  useDeleteTimeEntryMutation,
  useTimeReportCsvMutation,
} = scheduleApi;
