import { removeFile } from '@platform/local-file';
import { downloadsService } from '@services/downloads.service';
import { api, call } from './base.api';

export const downloadsApi = api.injectEndpoints({
  endpoints: build => ({
    listThumbnail: build.query<string, string>({
      queryFn: call(downloadsService.thumbnail, { keepOffline: false }),
      // The local file lives as long as its entry.
      async onCacheEntryAdded(_, { cacheDataLoaded, cacheEntryRemoved }) {
        const loaded = await cacheDataLoaded.catch(() => undefined);
        await cacheEntryRemoved;
        if (loaded) {
          await removeFile(loaded.data);
        }
      },
    }),
    linkZip: build.mutation({ queryFn: call(downloadsService.linkZip) }),
    saveZip: build.mutation({ queryFn: call(downloadsService.saveZip) }),
  }),
});

export const { useListThumbnailQuery, useLinkZipMutation, useSaveZipMutation } = downloadsApi;
