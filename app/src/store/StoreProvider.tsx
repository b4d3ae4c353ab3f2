import { onChangeElsewhere } from '@platform/key-value';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { api } from './api/base.api';
import { useGetMeQuery, useGetStoreQuery } from './api/session.api';
import { createStore } from './create-store';
import { useAppSelector } from './hooks';
import { watchConnection } from './reconnect';
import { selectScope } from './session.selectors';
import { followOtherTab, restoreSessions } from './session.thunks';

export interface StoreProviderProps {
  children: ReactNode;
}

/** Keeps the user's role and the data store's settings loaded for as long as they are signed in. */
function AccountLoader(): null {
  useGetMeQuery();
  useGetStoreQuery();
  return null;
}

function Gate({ children }: StoreProviderProps): ReactNode {
  const isRestored = useAppSelector(state => state.session.isRestored);
  const scope = useAppSelector(selectScope);
  return (
    <>
      {scope && <AccountLoader key={scope} />}
      {isRestored && children}
    </>
  );
}

/** Shows its children once the saved profiles and sessions are read, which needs no network. */
export function StoreProvider({ children }: StoreProviderProps): ReactElement {
  const [store] = useState(createStore);
  useEffect(() => {
    store.dispatch(restoreSessions());
    const stopWatching = watchConnection(store);
    const stopFollowing = onChangeElsewhere(() => store.dispatch(followOtherTab()));
    return () => {
      stopFollowing();
      stopWatching();
      store.dispatch(api.util.resetApiState());
    };
  }, [store]);
  return (
    <Provider store={store}>
      <Gate>{children}</Gate>
    </Provider>
  );
}
