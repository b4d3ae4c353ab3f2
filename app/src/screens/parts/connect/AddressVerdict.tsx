import { VerdictNote } from '@components/connect/VerdictNote';
import type { AddressTest } from '@hooks/useAddressTest';
import { useNavigation } from '@react-navigation/native';

export interface AddressVerdictProps {
  test: AddressTest;
  onAddress: (address: string) => void;
}

/** The result for a typed address. Taking up a redirect's address tests that one too. */
export function AddressVerdict({ test, onAddress }: AddressVerdictProps) {
  const navigation = useNavigation();
  const { verdict, baseUrl } = test;
  return verdict && baseUrl ? (
    <VerdictNote
      verdict={verdict}
      onCertificate={() => navigation.navigate('Certificate', { address: baseUrl })}
      onMove={address => {
        onAddress(address);
        void test.run(address);
      }}
    />
  ) : null;
}
