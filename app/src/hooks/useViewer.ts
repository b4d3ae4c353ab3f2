import type { Viewer } from '@ecm/core/schedule';
import { useSession } from './useSession';

export function useViewer(): Viewer {
  const { me } = useSession();
  return { userId: me?.id ?? '', isAdmin: me?.role.isAdmin ?? false };
}
