import { profileStorage } from '@platform/key-value';
import { profilesService } from '@services/profiles.service';
import { registerUserData } from '@services/user-data';
import { saveProfile, startFake } from '@testing';
import { resetGenericPassword } from 'react-native-keychain';
import { createStore } from './create-store';
import { deleteProfile } from './profiles.thunks';
import { restoreSessions, signOut } from './session.thunks';

const wipe = jest.fn();
registerUserData({ wipe, countUnsent: () => 0 });

test('a failed read of the profiles never leads to their being overwritten', async () => {
  await saveProfile(await startFake());
  jest.spyOn(profileStorage, 'getItem').mockRejectedValueOnce(new Error('Storage is locked'));
  await expect(profilesService.load()).rejects.toThrow('locked');
  await expect(profilesService.save([])).rejects.toThrow('locked');
  expect((await profilesService.load()).profiles).toHaveLength(1);
});

test.each([
  ['signing out', signOut],
  ['deleting a profile', deleteProfile],
])("%s wipes the user's data although the keychain fails", async (_, leave) => {
  await saveProfile(await startFake());
  const store = createStore();
  await store.dispatch(restoreSessions());
  const profile = { ...store.getState().profiles[0], me: { id: 'user' }, userIds: ['user'] };
  wipe.mockClear();
  resetGenericPassword.mockRejectedValueOnce(new Error('The keychain is locked'));
  await store.dispatch(leave(profile));
  expect(wipe).toHaveBeenCalledTimes(1);
});
