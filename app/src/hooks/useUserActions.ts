import { useDialogs, useToast, type SheetAction } from '@components';
import {
  displayNameSchema,
  emailSchema,
  type InvitedUser,
  type User,
  type UserChange,
} from '@ecm/core/accounts';
import { useT } from '@i18n';
import {
  useChangeUserMutation,
  useIssueCodeMutation,
  useRolesQuery,
  useWithdrawCodeMutation,
} from '@store/api/accounts.api';
import { useOffline } from './useOffline';
import { useRoleOptions } from './useRoleOptions';
import { useSession } from './useSession';

/** Returns the function that offers what an administrator can do with a user. */
export function useUserActions(onCode: (user: InvitedUser) => void): (user: User) => void {
  const t = useT();
  const dialogs = useDialogs();
  const toast = useToast();
  const offline = useOffline();
  const { me } = useSession();
  const { data: roles } = useRolesQuery();
  const options = useRoleOptions();
  const [changeUser] = useChangeUserMutation();
  const [issueCode] = useIssueCodeMutation();
  const [withdrawCode] = useWithdrawCodeMutation();

  return user => {
    const { id, status, displayName: name } = user;
    const invited = status === 'invited';
    const change = (to: UserChange) => changeUser({ id, ...to }).unwrap();

    async function changeRole(): Promise<void> {
      const roleId = await dialogs.choose({
        title: t('users.changeRole'),
        message: name,
        icon: 'shield-account-outline',
        selected: user.roleId,
        options,
      });
      const role = options.find(option => option.value === roleId)?.label;
      if (!role || roleId === user.roleId) {
        return;
      }
      if (id === me?.id && !roles?.find(other => other.id === roleId)?.isAdmin) {
        await dialogs.confirm({
          title: t('users.demoteSelf'),
          consequences: [t('users.demoteSelfHint')],
          confirmLabel: t('users.changeRole'),
          danger: true,
          action: () => change({ roleId }),
        });
      } else {
        await toast.attempt(change({ roleId }), t('users.roleChanged', { name, role }));
      }
    }

    const rename = () =>
      dialogs.prompt({
        title: t('common.rename'),
        label: t('common.name'),
        initial: name,
        schema: displayNameSchema,
        action: displayName => change({ displayName }),
      });
    const changeEmail = () =>
      dialogs.prompt({
        title: t('users.changeEmail'),
        label: t('users.email'),
        kind: 'email',
        initial: user.email,
        schema: emailSchema,
        action: email => change({ email }),
      });
    const withdrawLabel = t(invited ? 'users.withdrawInvitation' : 'users.withdrawReset');
    const withdraw = () =>
      dialogs.confirm({
        title: withdrawLabel,
        consequences: [
          t('users.withdrawLink'),
          ...(invited ? [t('users.withdrawSeat', { name })] : []),
        ],
        confirmLabel: t('users.withdraw'),
        danger: true,
        action: () => withdrawCode(id).unwrap(),
      });
    const deactivate = () =>
      dialogs.confirm({
        title: t('users.deactivateTitle', { name }),
        icon: 'account-off-outline',
        consequences: [t('users.deactivateSessions'), t('users.deactivateKeeps')],
        confirmLabel: t('users.deactivate'),
        danger: true,
        action: () => change({ status: 'deactivated' }),
      });
    const reactivate = () =>
      toast.attempt(change({ status: 'active' }), t('users.reactivated', { name }));

    const offered: (SheetAction | false)[] = [
      { icon: 'shield-account-outline', label: t('users.changeRole'), onPress: changeRole },
      { icon: 'pencil-outline', label: t('common.rename'), onPress: rename },
      { icon: 'email-edit-outline', label: t('users.changeEmail'), onPress: changeEmail },
      status !== 'deactivated' && {
        icon: 'link-variant',
        label: t(invited ? 'users.reissue' : 'users.resetPassword'),
        hint: t(invited ? 'users.reissueHint' : 'users.resetHint'),
        onPress: () => issueCode(id).unwrap().then(onCode, toast.fail),
      },
      (invited || user.inviteExpiresAt !== null) && {
        icon: 'link-variant-off',
        label: withdrawLabel,
        danger: true,
        onPress: withdraw,
      },
      status === 'active' && {
        icon: 'account-off-outline',
        label: t('users.deactivate'),
        danger: true,
        onPress: deactivate,
      },
      status === 'deactivated' && {
        icon: 'account-check-outline',
        label: t('users.reactivate'),
        onPress: reactivate,
      },
    ];
    const blocked = offline && { disabled: true, hint: t('common.needsConnection') };
    dialogs.actions({
      title: name,
      actions: offered.flatMap(action => (action ? [{ ...action, ...blocked }] : [])),
    });
  };
}
