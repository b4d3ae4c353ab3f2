import { VerdictNote } from '@components/connect/VerdictNote';
import { useNavigation } from '@react-navigation/native';
import type { ServerProfile } from '@services/profiles.service';

/** A saved profile's last result. Each remedy opens the screen that applies it. */
export function ProfileVerdict({ profile }: { profile: ServerProfile }) {
  const navigation = useNavigation();
  const edit = (address: string) =>
    navigation.navigate('ServerForm', { profileId: profile.id, address });
  return (
    <VerdictNote
      verdict={profile.lastVerdict}
      onCertificate={() => navigation.navigate('Certificate', { address: profile.baseUrl })}
      onMove={edit}
      onReview={() => edit(profile.baseUrl)}
    />
  );
}
