import type { Verdict } from '@ecm/core/connect';
import type { ApiError } from '@services/api-error';
import { errorOfReason, type Connection } from '@services/connection';
import { profilesService } from '@services/profiles.service';
import type { AppThunk, RootState } from './root';
import { selectConnection } from './session.selectors';
import { profileTested } from './slices/profiles.slice';
import { offlineChanged, sessionExpired } from './slices/session.slice';

/** News of an earlier session, or of another profile's, must not touch the present one. */
const isActive = (state: RootState, { token }: Connection): boolean =>
  selectConnection(state)?.token === token;

const expire =
  ({ profileId }: Connection): AppThunk =>
  dispatch => {
    dispatch(sessionExpired(profileId));
    // A token that stays in the keychain is refused again at the next start.
    profilesService.removeSession(profileId).catch(() => undefined);
  };

export const noteVerdict =
  (connection: Connection, verdict: Verdict, startedAt: string): AppThunk =>
  (dispatch, getState) => {
    const { profileId: id, baseUrl } = connection;
    dispatch(profileTested({ id, baseUrl, verdict, startedAt }));
    if (!isActive(getState(), connection)) {
      return;
    }
    const { reason } = verdict;
    dispatch(offlineChanged(reason !== null && errorOfReason(reason).code === 'offline'));
    if (reason === 'other_server') {
      dispatch(expire(connection));
    }
  };

export const noteFailure =
  (connection: Connection, error: ApiError): AppThunk =>
  (dispatch, getState) => {
    if (!isActive(getState(), connection)) {
      return;
    }
    if (error.status === 401) {
      dispatch(expire(connection));
    } else if (error.code === 'offline') {
      dispatch(offlineChanged(true));
    }
  };
