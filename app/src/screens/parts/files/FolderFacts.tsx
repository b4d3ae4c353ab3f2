import { FailureView, Frame, QueryView } from '@components';
import type { Me, Role } from '@ecm/core/accounts';
import { pathTo, type Folder } from '@ecm/core/files';
import { useFolderTree } from '@hooks/useFolderTree';
import { useSession } from '@hooks/useSession';
import { useRolesQuery } from '@store/api/accounts.api';
import type { ReactNode } from 'react';

export interface Facts {
  /** From the top level down to the folder. */
  path: Folder[];
  pathText: string;
  roles: Role[];
  me: Me;
}

export interface FolderFactsProps {
  title: string;
  folderId: string | null;
  children: (facts: Facts) => ReactNode;
}

/** Loads what a form about a folder starts from, and shows the wait or the failure meanwhile. */
export function FolderFacts({ title, folderId, children }: FolderFactsProps) {
  const { query, tree, pathText } = useFolderTree();
  const rolesQuery = useRolesQuery();
  const { me } = useSession();
  const roles = rolesQuery.data;
  if (me && roles && query.data && (folderId === null || tree.byId.has(folderId))) {
    return children({ path: pathTo(tree, folderId), pathText: pathText(folderId), roles, me });
  }
  return (
    <Frame title={title}>
      <QueryView query={query.data ? rolesQuery : query}>
        <FailureView error={{ code: 'not_found' }} />
      </QueryView>
    </Frame>
  );
}
