import { buildTree, INBOX_ID, pathTo } from '@ecm/core/files';
import { useT } from '@i18n';
import { useFoldersQuery } from '@store/api/files.api';
import { useMemo } from 'react';

export const PATH_SEPARATOR = ' / ';

/** Every readable folder, with the Inbox named in the user's language. */
export function useFolderTree() {
  const inboxName = useT()('files.inbox');
  const query = useFoldersQuery();
  const { data } = query;
  const shape = useMemo(() => {
    const tree = buildTree(
      (data ?? []).map(folder =>
        folder.id === INBOX_ID ? { ...folder, name: inboxName } : folder,
      ),
    );
    const pathText = (folderId: string | null): string =>
      pathTo(tree, folderId)
        .map(folder => folder.name)
        .join(PATH_SEPARATOR);
    return { tree, pathText };
  }, [data, inboxName]);
  return { query, ...shape };
}
