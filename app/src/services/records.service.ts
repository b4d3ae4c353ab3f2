import type { Collection, Page } from '@ecm/core/common';
import type {
  ItemChange,
  ItemDetail,
  ItemQuery,
  ItemSummary,
  NewItem,
  NewRecordSet,
  RecordItem,
  RecordSet,
  RecordSetChange,
} from '@ecm/core/records';
import { http } from './http';

interface Link {
  itemId: string;
  fileId: string;
}

const setPath = (id: string) => `/record-sets/${encodeURIComponent(id)}`;
const itemPath = (id: string) => `/items/${encodeURIComponent(id)}`;
const linkPath = ({ itemId, fileId }: Link) =>
  `${itemPath(itemId)}/files/${encodeURIComponent(fileId)}`;

export const recordSetsService = {
  list: async () => (await http.get<Collection<RecordSet>>('/record-sets')).items,
  read: (id: string) => http.get<RecordSet>(setPath(id)),
  create: (set: NewRecordSet) => http.post<RecordSet>('/record-sets', set),
  change: ({ id, ...change }: RecordSetChange & { id: string }) =>
    http.patch<RecordSet>(setPath(id), change),
  remove: (id: string) => http.delete<null>(setPath(id)),
};

export const itemsService = {
  list: ({ recordSetId, ...params }: ItemQuery & { recordSetId: string }) =>
    http.get<Page<RecordItem>>(`${setPath(recordSetId)}/items`, { params }),
  read: (id: string) => http.get<ItemDetail>(itemPath(id)),
  create: ({ recordSetId, ...item }: NewItem & { recordSetId: string }) =>
    http.post<ItemDetail>(`${setPath(recordSetId)}/items`, item),
  change: ({ id, ...change }: ItemChange & { id: string }) =>
    http.patch<ItemDetail>(itemPath(id), change),
  remove: (id: string) => http.delete<null>(itemPath(id)),
  ofFile: async (fileId: string) =>
    (await http.get<Collection<ItemSummary>>(`/files/${encodeURIComponent(fileId)}/items`)).items,
  link: (link: Link) => http.put<ItemDetail>(linkPath(link), {}),
  unlink: (link: Link) => http.delete<null>(linkPath(link)),
};
