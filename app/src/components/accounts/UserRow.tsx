import { ItemRow } from '@components';
import type { User, UserStatus } from '@ecm/core/accounts';
import { useFormat, useT } from '@i18n';
import type { Tone } from '@theme';
import moment from 'moment';

export interface UserRowProps {
  user: User;
  role?: string;
  isMe: boolean;
  onPress: () => void;
}

const LOOKS = {
  active: { icon: 'account-outline', tone: 'success' },
  invited: { icon: 'account-clock-outline', tone: 'gold' },
  deactivated: { icon: 'account-off-outline', tone: 'neutral' },
} as const satisfies Record<UserStatus, { icon: string; tone: Tone }>;

export function UserRow({ user, role, isMe, onPress }: UserRowProps) {
  const t = useT();
  const format = useFormat();
  const { displayName: name, status, email, inviteExpiresAt: until } = user;
  const { icon, tone } = LOOKS[status];
  const code =
    until &&
    (moment().isBefore(until)
      ? t('users.codeOpen', { date: format.day(until) })
      : t('users.codeExpired'));
  return (
    <ItemRow
      icon={icon}
      title={isMe ? t('users.you', { name }) : name}
      meta={[role, email, code].filter(Boolean).join('\n')}
      tag={{ label: t(`users.status.${status}`), tone }}
      edge={tone}
      onPress={onPress}
    />
  );
}
