import type { Page } from '@ecm/core/common';
import type { DocumentFacts, Excerpt, SearchHit } from '@ecm/core/documents';
import type { FileItem } from '@ecm/core/files';
import { removeFile } from '@platform/local-file';
import { shareFile } from '@platform/share';
import { filePath } from './files.service';
import { http } from './http';
import { transferService } from './transfer.service';
import type { Watch } from './watchdog';

/** The receiver may read a shared file late, so it stays on the device until the next one. */
let lastShared: string | undefined;

export const documentsService = {
  facts: (fileId: string) => http.get<DocumentFacts>(`${filePath(fileId)}/document`),
  excerpt: (fileId: string) => http.get<Excerpt>(`${filePath(fileId)}/excerpt`),
  search: (params: { search: string; page: number }) =>
    http.get<Page<SearchHit>>('/files', { params }),

  /** Resolves to a local picture's URI. Pages count from 1. */
  page: ({ fileId, number }: { fileId: string; number: number }) =>
    transferService.download(`${filePath(fileId)}/pages/${number}`, { name: 'page.jpg' }),

  async share({ id, name, mimeType }: FileItem, watch: Watch): Promise<void> {
    const uri = await transferService.download(`${filePath(id)}/content`, { ...watch, name });
    if (lastShared) {
      void removeFile(lastShared);
    }
    lastShared = uri;
    await shareFile({ uri, name, type: mimeType });
  },
};
