import { isRejectedWithValue } from '@reduxjs/toolkit';
import { toApiError } from '@services/api-error';
import { profilesService } from '@services/profiles.service';
import { api } from './api/base.api';
import { sessionApi } from './api/session.api';
import { listen, type RootState } from './root';
import { selectOffline, selectScope, selectStatus } from './session.selectors';
import { meRefreshed } from './slices/profiles.slice';
import { restored } from './slices/session.slice';

const { getMe } = sessionApi.endpoints;

const canLoad = (state: RootState): boolean =>
  selectStatus(state) === 'signedIn' && !selectOffline(state);

// Marks and results are stored as they change. Saving a form waits for its own write.
listen({
  predicate: (action, state, before) =>
    !restored.match(action) && state.profiles !== before.profiles,
  effect: (_, { getState }) => profilesService.save(getState().profiles),
});

// Back online, or signed in again: whatever is on screen loads anew.
listen({
  predicate: (_, state, before) =>
    canLoad(state) && !canLoad(before) && selectScope(state) === selectScope(before),
  effect: (_, { dispatch }) => {
    dispatch(api.internalActions.onOnline());
  },
});

listen({
  matcher: getMe.matchFulfilled,
  effect: ({ payload }, { dispatch }) => {
    dispatch(meRefreshed(payload));
  },
});

// A refusal suggests that the role has changed, and with it what the menu may offer.
listen({
  predicate: action =>
    isRejectedWithValue(action) &&
    toApiError(action.payload).code === 'forbidden' &&
    !getMe.matchRejected(action),
  effect: (_, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Me']));
  },
});
