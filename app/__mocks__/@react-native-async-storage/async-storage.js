const mock = require('@react-native-async-storage/async-storage/jest');

const opened = new Set([mock.default]);

module.exports = {
  __esModule: true,
  default: mock.default,
  createAsyncStorage(name) {
    const storage = mock.createAsyncStorage(name);
    opened.add(storage);
    return storage;
  },
  /** Modules keep the databases that they opened at import, so these are emptied and not replaced. */
  clearAll: () => Promise.all([...opened].map(storage => storage.clear())),
};
