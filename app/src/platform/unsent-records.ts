import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Describes the files in the outbox. In a browser it lies in IndexedDB, as they do. */
export const unsentRecords = createAsyncStorage('unsent');
