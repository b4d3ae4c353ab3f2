const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};

const entries = new Map();

module.exports = {
  ACCESSIBLE,
  entries,
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    entries.set(service, { service, username, password, storage: 'keychain' });
    return { service, storage: 'keychain' };
  }),
  getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
  resetGenericPassword: jest.fn(async ({ service }) => {
    entries.delete(service);
    return true;
  }),
  getAllGenericPasswordServices: jest.fn(async () => [...entries.keys()]),
};
