import { removeFile } from '@platform/local-file';
import { downloadsService } from '@services/downloads.service';
import { api, call } from './base.api';

interface EntryLife {
  cacheDataLoaded: Promise<{ data: string }>;
  cacheEntryRemoved: Promise<void>;
}

/** Lets a downloaded file live as long as the cache entry that holds its URI. */
export async function removeWithEntry(_: unknown, entry: EntryLife): Promise<void> {
  const loaded = await entry.cacheDataLoaded.catch(() => undefined);
  await entry.cacheEntryRemoved;
  if (loaded) {
    await removeFile(loaded.data);
  }
}

export const downloadsApi = api.injectEndpoints({
  endpoints: build => ({
    listThumbnail: build.query<string, string>({
      queryFn: call(downloadsService.thumbnail, { keepOffline: false }),
      onCacheEntryAdded: removeWithEntry,
    }),
    linkZip: build.mutation({ queryFn: call(downloadsService.linkZip) }),
    saveZip: build.mutation({ queryFn: call(downloadsService.saveZip) }),
  }),
});

export const { useListThumbnailQuery, useLinkZipMutation, useSaveZipMutation } = downloadsApi;
