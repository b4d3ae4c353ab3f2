import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const keychain = {
  async read(service: string): Promise<string | null> {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(service: string, secret: string): Promise<void> {
    // This device only: a token must not travel to another phone in a backup.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', secret, { service, accessible });
  },
  async remove(service: string): Promise<void> {
    await resetGenericPassword({ service });
  },
  services: (): Promise<string[]> => getAllGenericPasswordServices(),
};
