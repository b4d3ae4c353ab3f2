import localStorageArea, { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Profiles lie beside their tokens in localStorage. The cache needs the room of IndexedDB. */
export const profileStorage = localStorageArea;
export const cacheStorage = createAsyncStorage('cache');

export function onChangeElsewhere(listener: () => void): () => void {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
