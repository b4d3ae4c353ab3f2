import type { Credentials, Session } from '@ecm/core/accounts';
import {
  forServer,
  MAX_LABEL_LENGTH,
  MAX_PROFILES,
  type Reachable,
  type Verdict,
} from '@ecm/core/connect';
import { nanoid } from '@reduxjs/toolkit';
import { apiError } from '@services/api-error';
import { healthService } from '@services/health.service';
import { profilesService, type ServerProfile } from '@services/profiles.service';
import { sessionsService } from '@services/sessions.service';
import { scopesOf, wipeUserData } from '@services/user-data';
import type { AppThunk } from './root';
import { adoptSession, dropSession } from './session.thunks';
import { profilesChanged, profileTested } from './slices/profiles.slice';

type Change = (profiles: ServerProfile[]) => ServerProfile[];

/** A change shows only once it is stored. */
const commit =
  (change: Change): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await profilesService.save(change(getState().profiles)).catch(() => {
      throw apiError('device_storage');
    });
    dispatch(profilesChanged(change(getState().profiles)));
  };

const amend = (id: string, fields: Partial<ServerProfile>): AppThunk<Promise<void>> =>
  commit(profiles =>
    profiles.map(profile => (profile.id === id ? { ...profile, ...fields } : profile)),
  );

const fieldsOf = (verdict: Reachable) => ({
  baseUrl: verdict.baseUrl,
  serverId: verdict.health.serverId,
  lastVerdict: verdict,
  lastCheckedAt: new Date().toISOString(),
});

/** It takes a passed test, so no profile is saved without one. */
export const addProfile =
  (verdict: Reachable, label?: string): AppThunk<Promise<ServerProfile>> =>
  async (dispatch, getState) => {
    const { length } = getState().profiles;
    if (length >= MAX_PROFILES) {
      throw apiError('profile_limit', { limit: MAX_PROFILES });
    }
    const profile = {
      ...fieldsOf(verdict),
      id: nanoid(),
      label: label || verdict.health.name.slice(0, MAX_LABEL_LENGTH),
      isActive: length === 0,
      userIds: [],
    };
    await dispatch(commit(profiles => [...profiles, profile]));
    return profile;
  };

export const renameProfile = (id: string, label: string): AppThunk<Promise<void>> =>
  amend(id, { label });

/** A new address needs a new sign-in. A new server also ends all that was kept of the old one. */
export const moveProfile =
  (profile: ServerProfile, verdict: Reachable, label: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const isOther = verdict.health.serverId !== profile.serverId;
    const forgotten = isOther && { me: undefined, userIds: [] };
    await dispatch(dropSession(profile));
    await dispatch(amend(profile.id, { ...fieldsOf(verdict), ...forgotten, label }));
    await wipeUserData(isOther ? scopesOf(profile) : []);
  };

export const deleteProfile =
  (profile: ServerProfile, successorId?: string): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(
      commit(profiles =>
        profiles
          .filter(({ id }) => id !== profile.id)
          .map(other => (successorId ? { ...other, isActive: other.id === successorId } : other)),
      ),
    );
    await dispatch(dropSession(profile)).catch(() => undefined);
    await wipeUserData(scopesOf(profile));
  };

/** Tests a saved profile and keeps the result for its card. */
export const testProfile =
  (profile: ServerProfile, cancel?: AbortSignal): AppThunk<Promise<Verdict>> =>
  async dispatch => {
    const { id, baseUrl } = profile;
    const startedAt = new Date().toISOString();
    const verdict = forServer(await healthService.test(baseUrl, cancel), profile);
    dispatch(profileTested({ id, baseUrl, verdict, startedAt }));
    return verdict;
  };

/** The password goes out only after the saved server has answered. */
export const signIn =
  (profile: ServerProfile, credentials: Credentials): AppThunk<Promise<void>> =>
  async dispatch => {
    const { reason } = await dispatch(testProfile(profile));
    if (reason) {
      throw apiError(reason);
    }
    await dispatch(
      adoptSession(profile, await sessionsService.signIn(profile.baseUrl, credentials)),
    );
  };

/** Signs in with the session that a code gave. Someone else's profile at that server is left alone. */
export const joinServer =
  (verdict: Reachable, session: Session, label?: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const saved = getState().profiles.find(
      profile =>
        !forServer(verdict, profile).reason &&
        (profile.me?.id ?? session.userId) === session.userId,
    );
    await dispatch(adoptSession(saved ?? (await dispatch(addProfile(verdict, label))), session));
  };
