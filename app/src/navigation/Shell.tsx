import { CoveredContext } from '@components';
import { useSession } from '@hooks/useSession';
import { FormatProvider } from '@i18n';
import { useDataStoreQuery } from '@store/api/accounts.api';
import { useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ScreenStack, type ScreenStackProps } from './ScreenStack';

function SignedInStack(props: Omit<ScreenStackProps, 'start'>) {
  return (
    <FormatProvider region={useDataStoreQuery().data}>
      <ScreenStack {...props} start={['Dashboard']} />
    </FormatProvider>
  );
}

/**
 * When a session expires, its screens stay mounted beneath the sign-in screen, so the same user
 * finds them as they were. Another user or server changes the key and starts afresh.
 */
export function Shell({ openedWith }: { openedWith?: string }) {
  const { profile, me, signedIn } = useSession();
  const [launchLink, setLaunchLink] = useState(openedWith);
  const onLinkFollowed = useCallback(() => setLaunchLink(undefined), []);
  const link = { launchLink, onLinkFollowed };

  const owner = profile && me && `${profile.id} ${me.id}`;
  const [mountedFor, setMountedFor] = useState<string>();
  if (mountedFor !== owner && (signedIn || mountedFor)) {
    setMountedFor((signedIn && owner) || undefined);
  }
  const mounted = Boolean(owner) && mountedFor === owner;

  return (
    <>
      {mounted && (
        <View key={owner} aria-hidden={!signedIn} style={signedIn ? styles.shown : styles.covered}>
          <CoveredContext value={!signedIn}>
            <SignedInStack {...link} audience={me?.role.isAdmin ? 'admin' : 'member'} followsLinks={signedIn} />
          </CoveredContext>
        </View>
      )}
      {!signedIn && (
        <View style={StyleSheet.absoluteFill}>
          <FormatProvider>
            {/* A browser keeps the covered screen's address, so that a reload also returns there. */}
            <ScreenStack {...link} audience="guest" start={profile ? ['Servers', 'SignIn'] : ['Servers']} followsLinks={!mounted || Platform.OS !== 'web'} />
          </FormatProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // On a phone, `display: none` would destroy the native screens and their scroll positions.
  covered: Platform.OS === 'web' ? { display: 'none' } : { flex: 1, opacity: 0, pointerEvents: 'none' },
});
