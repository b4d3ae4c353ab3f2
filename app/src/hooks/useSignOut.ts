import { useDialogs } from '@components';
import { useT } from '@i18n';
import { countUnsent } from '@services/user-data';
import { useSession } from './useSession';

/** Signs out after a question that names the files which would be lost. */
export function useSignOut(): () => Promise<void> {
  const t = useT();
  const dialogs = useDialogs();
  const { scope, profile, signOut } = useSession();
  return async () => {
    const count = await countUnsent(scope ? [scope] : []);
    await dialogs.confirm({
      title: t('signOut.title', { label: profile?.label ?? '' }),
      icon: 'logout',
      consequences: [...(count > 0 ? [t('signOut.unsent', { count })] : []), t('signOut.wipes')],
      confirmLabel: t(count > 0 ? 'signOut.discard' : 'signOut.action'),
      danger: true,
      action: signOut,
    });
  };
}
