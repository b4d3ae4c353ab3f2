import { useAppSelector } from '@store/hooks';
import { selectOffline } from '@store/session.selectors';

/** True while the active server cannot be reached. It turns false by itself when the server is back. */
export const useOffline = (): boolean => useAppSelector(selectOffline);
