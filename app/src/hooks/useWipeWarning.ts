import { useT } from '@i18n';
import { countUnsent } from '@services/user-data';

/** What a question must say before the data of these users leaves the device. */
export function useWipeWarning(): (scopes: string[]) => Promise<string[]> {
  const t = useT();
  return async scopes => {
    const count = await countUnsent(scopes);
    return [...(count > 0 ? [t('signOut.unsent', { count })] : []), t('signOut.wipes')];
  };
}
