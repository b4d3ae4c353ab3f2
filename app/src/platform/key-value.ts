import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const profileStorage = createAsyncStorage('profiles');
export const cacheStorage = createAsyncStorage('cache');

/** A phone runs the app once, so nothing else writes its profiles. */
export const onChangeElsewhere: (listener: () => void) => () => void = () => () => undefined;
