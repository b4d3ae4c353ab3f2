import {
  combineSlices,
  createListenerMiddleware,
  createNextState,
  isRejectedWithValue,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { isWithdrawn, toApiError } from '@services/api-error';
import { api } from './api/base.api';
import { profilesSlice } from './slices/profiles.slice';
import { sessionSlice } from './slices/session.slice';

/** RTK Query keeps the last data beside an error. After 403 or 404 it must go. */
const apiReducer: typeof api.reducer = (before, action) => {
  const state = api.reducer(before, action);
  if (!isRejectedWithValue(action) || !isWithdrawn(toApiError(action.payload))) {
    return state;
  }
  return createNextState(state, ({ queries }) => {
    const query = Object.values(queries).find(entry => entry?.requestId === action.meta.requestId);
    delete query?.data;
  });
};

/** An area adds its slice with `slice.injectInto(rootReducer)`, and selects through the result. */
export const rootReducer = combineSlices(profilesSlice, sessionSlice, {
  [api.reducerPath]: apiReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;

export const listeners = createListenerMiddleware<RootState, AppDispatch>();

/** Runs an effect after an action, in every store. */
export const listen = listeners.startListening;
