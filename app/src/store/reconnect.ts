import { SECOND_MS } from '@ecm/core/common';
import { authorise, doubtServer } from '@services/connection';
import { AppState } from 'react-native';
import { api } from './api/base.api';
import type { AppStore } from './create-store';
import { selectOffline } from './session.selectors';

const FIRST_WAIT_MS = SECOND_MS / 2;
const LONGEST_WAIT_MS = 5 * SECOND_MS;

/** Asks the server whether it is back. The verdict lowers the Offline banner, or leaves it. */
export const checkConnection = (): Promise<unknown> => authorise().catch(() => undefined);

/** While offline, asks again at growing intervals. Only the server is asked, and no third party. */
export function watchConnection(store: AppStore): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT_MS;
  let isStopped = false;

  const plan = (): void => {
    if (!selectOffline(store.getState())) {
      wait = FIRST_WAIT_MS;
    } else if (!timer && !isStopped) {
      timer = setTimeout(retry, wait);
      wait = Math.min(wait * 2, LONGEST_WAIT_MS);
    }
  };
  const retry = async (): Promise<void> => {
    if (AppState.currentState !== 'background') {
      await checkConnection();
    }
    timer = undefined;
    plan();
  };

  const unsubscribe = store.subscribe(plan);
  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      // The phone may be on another network now, where the address is someone else's.
      doubtServer();
      store.dispatch(api.util.invalidateTags(['Me', 'Store']));
    }
  });
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
    appState.remove();
  };
}
