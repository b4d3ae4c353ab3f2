import type { Page } from '@ecm/core/common';
import type { DocumentFacts, Excerpt, SearchHit } from '@ecm/core/documents';
import type { FileItem } from '@ecm/core/files';
import { profileStorage } from '@platform/key-value';
import { shareFile } from '@platform/share';
import { currentScope } from './connection';
import { http } from './http';
import { transferService } from './transfer.service';
import { registerUserData } from './user-data';

const RECENT_FOLDERS = 4;

const partOf = (id: string, part: string): string => `/files/${encodeURIComponent(id)}/${part}`;
const recentKey = (scope = currentScope()): string => `recent-folders/${scope}`;

registerUserData({ wipe: scope => profileStorage.removeItem(recentKey(scope)) });

const recentFolders = async (): Promise<string[]> =>
  JSON.parse((await profileStorage.getItem(recentKey())) ?? '[]') as string[];

export const documentsService = {
  facts: (id: string) => http.get<DocumentFacts>(partOf(id, 'document')),
  excerpt: (id: string) => http.get<Excerpt>(partOf(id, 'excerpt')),
  search: (params: { search: string; page: number }) =>
    http.get<Page<SearchHit>>('/files', { params }),
  /** Resolves to a local picture's URI. */
  page: ({ id, page }: { id: string; page: number }) =>
    transferService.download(partOf(id, `pages/${page}`), { name: 'page.jpg' }),
  async share({ id, name, mimeType: type }: FileItem): Promise<null> {
    const uri = await transferService.download(partOf(id, 'content'), { name });
    await shareFile({ uri, name, type });
    return null;
  },
  recentFolders,
  async rememberFolder(id: string): Promise<null> {
    const key = recentKey();
    const ids = [...new Set([id, ...(await recentFolders())])].slice(0, RECENT_FOLDERS);
    await profileStorage.setItem(key, JSON.stringify(ids));
    return null;
  },
};
