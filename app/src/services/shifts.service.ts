import type { Collection } from '@ecm/core/common';
import type { CalendarEvent, NewShiftTemplate, ShiftTemplate } from '@ecm/core/schedule';
import { http } from './http';

export const shiftsService = {
  templates: async () => (await http.get<Collection<ShiftTemplate>>('/shift-templates')).items,
  saveTemplate: ({ id, ...template }: NewShiftTemplate & { id?: string }) =>
    id
      ? http.patch<ShiftTemplate>(`/shift-templates/${id}`, template)
      : http.post<ShiftTemplate>('/shift-templates', template),
  removeTemplate: (id: string) => http.delete(`/shift-templates/${id}`),
  generate: (weekStart: string) =>
    http.post<Collection<CalendarEvent>>('/shifts/generate', { weekStart }),
  publish: (weekStart: string) =>
    http.post<Collection<CalendarEvent>>('/shifts/publish', { weekStart }),
};
