import type { Me, Session } from '@ecm/core/accounts';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ServerProfile } from '@services/profiles.service';

export const restored = createAction<{
  profiles: ServerProfile[];
  sessions: SessionState['byProfile'];
}>('session/restored');

/** Another user or server is active, or none. A slice that holds a user's data resets on it. */
export const scopeChanged = createAction<string | undefined>('session/scopeChanged');

interface SessionState {
  isRestored: boolean;
  isOffline: boolean;
  byProfile: Record<string, Session | 'expired'>;
}

const initialState: SessionState = { isRestored: false, isOffline: false, byProfile: {} };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<{ profileId: string; session: Session; me: Me }>) {
      state.byProfile[payload.profileId] = payload.session;
      state.isOffline = false;
    },
    sessionExpired(state, { payload: profileId }: PayloadAction<string>) {
      state.byProfile[profileId] = 'expired';
    },
    /** The token is gone, and the user's data stays for their next sign-in. */
    sessionDropped(state, { payload: profileId }: PayloadAction<string>) {
      delete state.byProfile[profileId];
    },
    signedOut(state, { payload: profileId }: PayloadAction<string>) {
      delete state.byProfile[profileId];
    },
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(restored, (state, { payload }) => {
        state.isRestored = true;
        state.byProfile = payload.sessions;
      })
      .addCase(scopeChanged, state => {
        state.isOffline = false;
      }),
});

export const { signedIn, sessionExpired, sessionDropped, signedOut, offlineChanged } =
  sessionSlice.actions;
