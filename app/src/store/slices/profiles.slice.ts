import type { Me } from '@ecm/core/accounts';
import { MINUTE_MS } from '@ecm/core/common';
import type { Verdict } from '@ecm/core/connect';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServerProfile } from '@services/profiles.service';
import { restored, signedIn, signedOut } from './session.slice';

interface Tested {
  id: string;
  baseUrl: string;
  verdict: Verdict;
  /** When the test began, so that a slow old test never replaces a newer one. */
  startedAt: string;
}

const byId = (profiles: ServerProfile[], id: string): ServerProfile | undefined =>
  profiles.find(profile => profile.id === id);

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: [] as ServerProfile[],
  reducers: {
    profilesChanged: (_, { payload }: PayloadAction<ServerProfile[]>) => payload,
    profileChosen(profiles, { payload: id }: PayloadAction<string>) {
      profiles.forEach(profile => {
        profile.isActive = profile.id === id;
      });
    },
    profileTested(profiles, { payload }: PayloadAction<Tested>) {
      const profile = byId(profiles, payload.id);
      const isNewest =
        profile && (profile.lastCheckedAt <= payload.startedAt || isFuture(profile, payload));
      if (profile?.baseUrl === payload.baseUrl && isNewest) {
        profile.lastVerdict = payload.verdict;
        profile.lastCheckedAt = payload.startedAt;
      }
    },
    meRefreshed(profiles, { payload: me }: PayloadAction<Me>) {
      const profile = profiles.find(({ isActive }) => isActive);
      if (profile?.me?.id === me.id) {
        profile.me = me;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restored, (_, { payload }) => payload.profiles)
      .addCase(signedIn, (profiles, { payload: { profileId, me } }) => {
        const profile = byId(profiles, profileId);
        if (profile) {
          profile.me = me;
          profile.userIds = [...new Set([...profile.userIds, me.id])];
        }
      })
      .addCase(signedOut, (profiles, { payload: profileId }) => {
        const profile = byId(profiles, profileId);
        if (profile) {
          profile.userIds = profile.userIds.filter(id => id !== profile.me?.id);
          delete profile.me;
        }
      }),
});

/** No test takes this long, so the stored time comes from a clock that has since been set back. */
const isFuture = ({ lastCheckedAt }: ServerProfile, { startedAt }: Tested): boolean =>
  Date.parse(lastCheckedAt) - Date.parse(startedAt) > MINUTE_MS;

export const { profilesChanged, profileChosen, profileTested, meRefreshed } = profilesSlice.actions;
