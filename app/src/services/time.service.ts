import type { Language } from '@ecm/core/common';
import type {
  ClockState,
  NewTimeEntry,
  TimeEntry,
  TimeEntryChange,
  TimeReport,
} from '@ecm/core/schedule';
import { http } from './http';

export interface ReportChoice {
  userId: string;
  month: string;
}

const BYTE_ORDER_MARK = '\ufeff';

export const timeService = {
  clock: () => http.get<ClockState>('/time/clock'),
  punch: (direction: 'in' | 'out') => http.post<TimeEntry>(`/time/clock-${direction}`),
  add: (entry: NewTimeEntry) => http.post<TimeEntry>('/time-entries', entry),
  correct: ({ id, ...change }: TimeEntryChange & { id: string }) =>
    http.patch<TimeEntry>(`/time-entries/${id}`, change),
  remove: (id: string) => http.delete(`/time-entries/${id}`),
  report: (params: ReportChoice) => http.get<TimeReport>('/reports/time', { params }),
  async reportCsv(choice: ReportChoice & { language: Language }) {
    const params = { ...choice, format: 'csv' };
    const csv = await http.get<string>('/reports/time', { params, asText: true });
    // Decoding a reply as text may drop the mark, and Excel needs it.
    return csv.replace(/^\ufeff?/, BYTE_ORDER_MARK);
  },
};
