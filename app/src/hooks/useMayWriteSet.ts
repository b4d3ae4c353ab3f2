import { canWriteSet } from '@ecm/core/accounts';
import { useSession } from './useSession';

export function useMayWriteSet(): (recordSetId: string) => boolean {
  const { me } = useSession();
  return recordSetId => me !== undefined && canWriteSet(me.role, recordSetId);
}
