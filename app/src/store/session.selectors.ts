import type { Connection } from '@services/connection';
import type { ServerProfile } from '@services/profiles.service';
import { scopeOf } from '@services/user-data';
import type { profilesSlice } from './slices/profiles.slice';
import type { sessionSlice } from './slices/session.slice';

export interface SessionRoot {
  profiles: ReturnType<typeof profilesSlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
}

export type SessionStatus = 'signedOut' | 'signedIn' | 'expired';

export const selectProfiles = (state: SessionRoot): ServerProfile[] => state.profiles;
export const selectOffline = (state: SessionRoot): boolean => state.session.isOffline;

export const selectActiveProfile = (state: SessionRoot): ServerProfile | undefined =>
  state.profiles.find(profile => profile.isActive);

export function statusAt(state: SessionRoot, profile: ServerProfile | undefined): SessionStatus {
  const session = profile?.me && state.session.byProfile[profile.id];
  if (!session) {
    return 'signedOut';
  }
  return session === 'expired' ? 'expired' : 'signedIn';
}

export const selectStatus = (state: SessionRoot): SessionStatus =>
  statusAt(state, selectActiveProfile(state));

/** Stays the same while a session is expired, so that its screens can stay too. */
export function selectScope(state: SessionRoot): string | undefined {
  const profile = selectActiveProfile(state);
  return profile?.me && selectStatus(state) !== 'signedOut'
    ? scopeOf(profile.id, profile.me.id)
    : undefined;
}

export function selectConnection(state: SessionRoot): Connection | undefined {
  const profile = selectActiveProfile(state);
  const session = profile && state.session.byProfile[profile.id];
  const scope = selectScope(state);
  if (!profile || !scope || typeof session !== 'object') {
    return undefined;
  }
  const { id: profileId, baseUrl, serverId } = profile;
  return { profileId, baseUrl, serverId, token: session.token, scope };
}
