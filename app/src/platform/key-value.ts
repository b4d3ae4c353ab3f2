import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const profileStorage = createAsyncStorage('profiles');
export const cacheStorage = createAsyncStorage('cache');
