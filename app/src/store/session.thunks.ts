import type { Session } from '@ecm/core/accounts';
import { forServer } from '@ecm/core/connect';
import { apiError } from '@services/api-error';
import { cacheService } from '@services/cache.service';
import { healthService } from '@services/health.service';
import { profilesService, type ServerProfile } from '@services/profiles.service';
import { sessionsService } from '@services/sessions.service';
import { countUnsent, scopeOf, wipeUserData } from '@services/user-data';
import type { AppThunk } from './root';
import { selectActiveProfile } from './session.selectors';
import { profileChosen } from './slices/profiles.slice';
import { restored, sessionDropped, signedIn, signedOut } from './slices/session.slice';

export const restoreSessions = (): AppThunk<Promise<void>> => async dispatch => {
  dispatch(restored(await profilesService.load().catch(() => ({ profiles: [], sessions: {} }))));
};

/** Takes in what another tab has stored. This tab stays on its own server. */
export const followOtherTab = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { profiles, sessions } = await profilesService.load();
  const activeId = selectActiveProfile(getState())?.id;
  const keepsActive = profiles.some(({ id }) => id === activeId);
  const ended = Object.keys(getState().session.byProfile).map(id => [id, 'expired']);
  dispatch(
    restored({
      profiles: profiles.map(profile =>
        keepsActive ? { ...profile, isActive: profile.id === activeId } : profile,
      ),
      sessions: { ...Object.fromEntries(ended), ...sessions },
    }),
  );
};

/** The cache of whoever signed in before goes. Files that they have not sent wait for them. */
async function clearFormerUser({ id, me }: ServerProfile, userId: string): Promise<void> {
  if (me && me.id !== userId) {
    const scope = scopeOf(id, me.id);
    await ((await countUnsent([scope])) > 0 ? cacheService.wipe(scope) : wipeUserData([scope]));
  }
}

/** Takes up a session that the profile's server has just issued, and makes the profile active. */
export const adoptSession =
  (profile: ServerProfile, session: Session): AppThunk<Promise<void>> =>
  async dispatch => {
    const me = await sessionsService.ownerOf(profile.baseUrl, session.token);
    await clearFormerUser(profile, me.id);
    await profilesService.saveSession(profile.id, session).catch(() => {
      throw apiError('device_storage');
    });
    dispatch(signedIn({ profileId: profile.id, session, me }));
    dispatch(profileChosen(profile.id));
  };

async function revoke(profile: ServerProfile, token: string): Promise<void> {
  const { baseUrl } = profile;
  if (forServer(await healthService.test(baseUrl), profile).result === 'reachable') {
    await sessionsService.revoke(baseUrl, token);
  }
}

/** Forgets the token at once. The server is told if it can be reached; otherwise the token expires. */
export const dropSession =
  (profile: ServerProfile): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const session = getState().session.byProfile[profile.id];
    await profilesService.removeSession(profile.id).finally(() => {
      dispatch(sessionDropped(profile.id));
      if (typeof session === 'object') {
        revoke(profile, session.token).catch(() => undefined);
      }
    });
  };

export const signOut =
  (profile: ServerProfile): AppThunk<Promise<void>> =>
  async dispatch => {
    // A token that the keychain fails to remove is not read again once its user is forgotten.
    await dispatch(dropSession(profile)).catch(() => undefined);
    dispatch(signedOut(profile.id));
    await wipeUserData(profile.me ? [scopeOf(profile.id, profile.me.id)] : []);
  };
