import type { InvitedUser } from '@ecm/core/accounts';
import { inviteLink } from '@ecm/core/connect';
import { useSession } from '@hooks/useSession';
import { useFormat, useT } from '@i18n';
import { useDataStoreQuery } from '@store/api/accounts.api';
import { SecretDialog } from './SecretDialog';

export interface InvitationDialogProps {
  user: InvitedUser;
  onClosed: () => void;
}

export function InvitationDialog({ user, onClosed }: InvitationDialogProps) {
  const t = useT();
  const format = useFormat();
  const { profile } = useSession();
  const store = useDataStoreQuery().data?.name ?? 'ECM';
  const code = user.inviteCode;
  const link = inviteLink(profile?.baseUrl ?? '', code);
  return (
    <SecretDialog
      icon="link-variant"
      title={t('users.linkFor', { name: user.displayName })}
      message={t('users.linkHint', { date: format.day(user.inviteExpiresAt ?? '') })}
      values={[
        { label: t('users.link'), value: link },
        { label: t('users.code'), value: code },
      ]}
      text={t('users.message', { store, link, code })}
      onClosed={onClosed}
    />
  );
}
