import { itemsService, recordSetsService } from '@services/records.service';
import { api, call } from './base.api';

const LISTS = { type: 'Item', id: 'lists' } as const;
const entryTag = (id: string) => ({ type: 'Item', id }) as const;

const SETS = { type: 'RecordSet', id: 'list' } as const;

/** What shows a number of entries. */
const COUNTS = [LISTS, 'RecordSet', 'Store', 'Dashboard'] as const;

export const recordsApi = api.injectEndpoints({
  endpoints: build => ({
    recordSets: build.query({ queryFn: call(recordSetsService.list), providesTags: [SETS] }),
    recordSet: build.query({ queryFn: call(recordSetsService.read), providesTags: ['RecordSet'] }),
    createRecordSet: build.mutation({
      queryFn: call(recordSetsService.create),
      invalidatesTags: [SETS, 'Role'],
    }),
    changeRecordSet: build.mutation({
      queryFn: call(recordSetsService.change),
      invalidatesTags: ['RecordSet', 'Role', 'Item', 'Dashboard'],
    }),
    deleteRecordSet: build.mutation({
      queryFn: call(recordSetsService.remove),
      invalidatesTags: [SETS, 'Role'],
    }),

    items: build.query({ queryFn: call(itemsService.list), providesTags: [LISTS] }),
    item: build.query({
      queryFn: call(itemsService.read),
      providesTags: (_item, _error, id) => [entryTag(id)],
    }),
    createItem: build.mutation({ queryFn: call(itemsService.create), invalidatesTags: COUNTS }),
    changeItem: build.mutation({
      queryFn: call(itemsService.change),
      // A refusal may come of a changed design, so the set is read again too.
      invalidatesTags: (_item, error, { id }) => [
        entryTag(id),
        LISTS,
        error ? 'RecordSet' : 'Dashboard',
      ],
    }),
    deleteItem: build.mutation({ queryFn: call(itemsService.remove), invalidatesTags: COUNTS }),

    itemsOfFile: build.query({ queryFn: call(itemsService.ofFile), providesTags: [LISTS] }),
    linkFile: build.mutation({
      queryFn: call(itemsService.link),
      invalidatesTags: ['Item', 'File'],
    }),
    unlinkFile: build.mutation({
      queryFn: call(itemsService.unlink),
      invalidatesTags: ['Item', 'File'],
    }),
  }),
});

export const {
  useRecordSetsQuery,
  useRecordSetQuery,
  useCreateRecordSetMutation,
  useChangeRecordSetMutation,
  useDeleteRecordSetMutation,
  useItemsQuery,
  useItemQuery,
  useCreateItemMutation,
  useChangeItemMutation,
  useDeleteItemMutation,
  useItemsOfFileQuery,
  useLinkFileMutation,
  useUnlinkFileMutation,
} = recordsApi;
