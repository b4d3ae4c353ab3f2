import type { Collection, Page } from '@ecm/core/common';
import type {
  CalendarEvent,
  ChangedEvent,
  EventChange,
  EventRange,
  NewEvent,
} from '@ecm/core/schedule';
import { http } from './http';

const eventPath = (id: string): string => `/events/${encodeURIComponent(id)}`;

export const eventsService = {
  list: async (params: EventRange) =>
    (await http.get<Collection<CalendarEvent>>('/events', { params })).items,
  read: (id: string) => http.get<CalendarEvent>(eventPath(id)),
  create: (event: NewEvent) => http.post<CalendarEvent>('/events', event),
  change: ({ id, ...change }: EventChange & { id: string }) =>
    http.patch<ChangedEvent>(eventPath(id), change),
  remove: (id: string) => http.delete(eventPath(id)),
  vacations: (page: number) => http.get<Page<CalendarEvent>>('/vacations', { params: { page } }),
};
