import { useDialogs } from '@components';
import { useT } from '@i18n';
import { useSession } from './useSession';
import { useWipeWarning } from './useWipeWarning';

/** Signs out after a question that counts the files which would be lost. */
export function useSignOut(): () => Promise<void> {
  const t = useT();
  const dialogs = useDialogs();
  const warn = useWipeWarning();
  const { scope, profile, signOut } = useSession();
  return async () => {
    await dialogs.confirm({
      title: t('signOut.title', { label: profile?.label ?? '' }),
      icon: 'logout',
      consequences: await warn(scope ? [scope] : []),
      confirmLabel: t('signOut.action'),
      danger: true,
      action: signOut,
    });
  };
}
