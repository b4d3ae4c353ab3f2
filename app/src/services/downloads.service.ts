import { API_PATH } from '@ecm/core/common';
import type { ArchiveLink } from '@ecm/core/documents';
import type { Selection } from '@ecm/core/files';
import { saveDownload } from '@platform/share';
import { authorise } from './connection';
import { http } from './http';
import { transferService } from './transfer.service';

export const downloadsService = {
  /** Resolves to a local file's URI. */
  thumbnail: (fileId: string) =>
    transferService.download(`/files/${fileId}/thumbnail`, { name: 'thumbnail.jpg' }),

  linkZip: (selection: Selection) => http.post<ArchiveLink>('/archives', selection),

  async saveZip({ code, name }: ArchiveLink): Promise<null> {
    const path = `/archives/${code}`;
    await saveDownload({
      link: (await authorise()).baseUrl + API_PATH + path,
      type: 'application/zip',
      fetchToCache: () => transferService.download(path, { name }),
    });
    return null;
  },
};
