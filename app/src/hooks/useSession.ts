import type { Me } from '@ecm/core/accounts';
import type { ServerProfile } from '@services/profiles.service';
import { useAppDispatch, useAppSelector } from '@store/hooks';
import {
  selectActiveProfile,
  selectScope,
  selectStatus,
  type SessionStatus,
} from '@store/session.selectors';
import { signOut } from '@store/session.thunks';

export interface SessionInfo {
  /** While `expired`, the signed-in screens stay mounted beneath Sign-in. */
  status: SessionStatus;
  /** Set unless signed out, also offline. */
  me?: Me;
  profile?: ServerProfile;
  /** Changes with the user or the server. It is the signed-in screens' `key`. */
  scope?: string;
  /** Signs out without a question. `useSignOut` asks first. */
  signOut(): Promise<void>;
}

export function useSession(): SessionInfo {
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectActiveProfile);
  const status = useAppSelector(selectStatus);
  const scope = useAppSelector(selectScope);
  return {
    status,
    me: scope ? profile?.me : undefined,
    profile,
    scope,
    signOut: async () => profile && dispatch(signOut(profile)),
  };
}
