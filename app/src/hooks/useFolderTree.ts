import { buildTree, INBOX_ID, pathTo, type Folder } from '@ecm/core/files';
import { useT } from '@i18n';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useFoldersQuery } from '@store/api/files.api';

/** Built once for each reply, however many parts of a screen ask for it. */
const shapeOf = weakMapMemoize((folders: Folder[] | undefined, inboxName: string) => {
  const tree = buildTree(
    (folders ?? []).map(folder =>
      folder.id === INBOX_ID ? { ...folder, name: inboxName } : folder,
    ),
  );
  const pathText = (folderId: string | null): string =>
    pathTo(tree, folderId)
      .map(folder => folder.name)
      .join(' / ');
  return { tree, pathText };
});

/** Every readable folder, with the Inbox named in the user's language. `isFresh` reloads them. */
export function useFolderTree({ isFresh = false } = {}) {
  const query = useFoldersQuery(undefined, { refetchOnMountOrArgChange: isFresh });
  return { query, ...shapeOf(query.data, useT()('files.inbox')) };
}
