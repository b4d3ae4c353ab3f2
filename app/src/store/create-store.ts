import { configureStore, type Middleware, type Store } from '@reduxjs/toolkit';
import { bindSession } from '@services/connection';
import { api } from './api/base.api';
import { noteFailure, noteVerdict } from './connection.thunks';
import { listeners, rootReducer, type AppDispatch, type RootState } from './root';
import './session.listeners';
import { selectConnection, selectScope } from './session.selectors';
import { scopeChanged } from './slices/session.slice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Empties the store in the same step that changes the user or server, before anything renders. */
const separateScopes: Middleware<object, RootState> = store => next => action => {
  const before = selectScope(store.getState());
  const result = next(action);
  const scope = selectScope(store.getState());
  if (scope !== before) {
    store.dispatch(api.util.resetApiState());
    store.dispatch(scopeChanged(scope));
  }
  return result;
};

export function createStore(): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    // The state holds tokens.
    devTools: false,
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware, separateScopes),
  });
  bindSession({
    connection: () => selectConnection(store.getState()),
    scope: () => selectScope(store.getState()),
    onVerdict: (connection, verdict, startedAt) =>
      store.dispatch(noteVerdict(connection, verdict, startedAt)),
    onFailure: (connection, error) => store.dispatch(noteFailure(connection, error)),
  });
  return store;
}
