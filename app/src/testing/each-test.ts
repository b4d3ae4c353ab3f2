import { clearAll } from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import { entries } from 'react-native-keychain';
import { network } from './network';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  network.reset();
  entries.clear();
  await clearAll();
});

afterEach(async () => {
  await cleanup();
  await network.shutDown();
});
