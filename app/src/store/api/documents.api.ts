import type { Page } from '@ecm/core/common';
import type { SearchHit } from '@ecm/core/documents';
import { documentsService } from '@services/documents.service';
import { api, call } from './base.api';

const NOT_KEPT = { keepOffline: false };

export const documentsApi = api
  .enhanceEndpoints({ addTagTypes: ['RecentFolder'] })
  .injectEndpoints({
    endpoints: build => ({
      documentFacts: build.query({ queryFn: call(documentsService.facts), providesTags: ['File'] }),
      documentExcerpt: build.query({ queryFn: call(documentsService.excerpt, NOT_KEPT) }),
      documentPage: build.query({ queryFn: call(documentsService.page, NOT_KEPT) }),
      shareDocument: build.mutation({ queryFn: call(documentsService.share) }),
      fileSearch: build.infiniteQuery<Page<SearchHit>, string, number>({
        infiniteQueryOptions: {
          initialPageParam: 1,
          getNextPageParam: ({ page, pageSize, total }) =>
            page * pageSize < total ? page + 1 : undefined,
        },
        queryFn: call(
          ({ queryArg, pageParam }: { queryArg: string; pageParam: number }) =>
            documentsService.search({ search: queryArg, page: pageParam }),
          NOT_KEPT,
        ),
        providesTags: ['File'],
      }),
      recentFolders: build.query<string[], void>({
        queryFn: call(documentsService.recentFolders, NOT_KEPT),
        providesTags: ['RecentFolder'],
      }),
      rememberFolder: build.mutation({
        queryFn: call(documentsService.rememberFolder),
        invalidatesTags: ['RecentFolder'],
      }),
    }),
  });

export const {
  useDocumentFactsQuery,
  useDocumentExcerptQuery,
  useDocumentPageQuery,
  useShareDocumentMutation,
  useFileSearchInfiniteQuery,
  useRecentFoldersQuery,
  useRememberFolderMutation,
} = documentsApi;
