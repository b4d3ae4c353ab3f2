import { ownAddress } from '@platform/own-address';
import { useToast } from '@components';
import { useNavigation } from '@react-navigation/native';
import { useAppDispatch } from '@store/hooks';
import { addProfile } from '@store/profiles.thunks';
import { useAddressTest } from './useAddressTest';

/** The web client's offer to use the server that it came from. */
export function useOwnServer() {
  const toast = useToast();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const address = ownAddress();
  const test = useAddressTest(address ?? '');

  async function accept(baseUrl: string): Promise<void> {
    await dispatch(addProfile(await test.pass(baseUrl)));
    navigation.navigate('SignIn');
  }

  return address
    ? { address, busy: test.running, accept: () => accept(address).catch(toast.fail) }
    : undefined;
}
