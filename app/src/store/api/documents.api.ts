import type { Page } from '@ecm/core/common';
import type { SearchHit } from '@ecm/core/documents';
import { documentsService } from '@services/documents.service';
import { selectionService } from '@services/files.service';
import { api, call } from './base.api';
import { removeWithEntry } from './downloads.api';
import { pageByPage } from './files.api';

const PAGE_KEPT_SECONDS = 20;
const onlineOnly = { keepOffline: false };

export const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    documentFacts: build.query({ queryFn: call(documentsService.facts), providesTags: ['File'] }),
    excerpt: build.query({ queryFn: call(documentsService.excerpt, onlineOnly) }),
    documentPage: build.query<string, { fileId: string; number: number }>({
      queryFn: call(documentsService.page, onlineOnly),
      keepUnusedDataFor: PAGE_KEPT_SECONDS,
      onCacheEntryAdded: removeWithEntry,
    }),
    searchHits: build.infiniteQuery<Page<SearchHit>, string, number>({
      infiniteQueryOptions: pageByPage,
      queryFn: call(({ queryArg, pageParam }: { queryArg: string; pageParam: number }) =>
        documentsService.search({ search: queryArg, page: pageParam }),
      ),
      providesTags: ['File'],
    }),
    accessChange: build.query({
      queryFn: call(selectionService.previewMove, onlineOnly),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useDocumentFactsQuery,
  useExcerptQuery,
  useDocumentPageQuery,
  useSearchHitsInfiniteQuery,
  useAccessChangeQuery,
} = documentsApi;
