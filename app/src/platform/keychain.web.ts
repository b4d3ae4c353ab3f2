import type { keychain as phoneKeychain } from './keychain';

/** A browser has no keychain. The client's content security policy keeps other scripts out. */
export const keychain: typeof phoneKeychain = {
  read: async service => localStorage.getItem(service),
  write: async (service, secret) => localStorage.setItem(service, secret),
  remove: async service => localStorage.removeItem(service),
  services: async () => Object.keys(localStorage),
};
