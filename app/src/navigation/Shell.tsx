import { CoveredContext } from '@components';
import { useSession } from '@hooks/useSession';
import { FormatProvider } from '@i18n';
import { useEscape } from '@platform/useEscape';
import { useDataStoreQuery } from '@store/api/accounts.api';
import { useCallback, useContext, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { ScreenStack, type ScreenStackProps } from './ScreenStack';

function SignedInStack(props: Omit<ScreenStackProps, 'start'>) {
  // While covered, these screens take neither the back button nor the keyboard.
  const covered = useContext(CoveredContext);
  useEscape(covered, BackHandler.exitApp);
  useEffect(() => {
    if (covered) {
      Keyboard.dismiss();
    }
  }, [covered]);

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
  const { status, scope, profile, me } = useSession();
  const signedIn = status === 'signedIn';
  const [launchLink, setLaunchLink] = useState(openedWith);
  const onLinkFollowed = useCallback(() => setLaunchLink(undefined), []);
  const link = { launchLink, onLinkFollowed };

  // A session that had already expired at the start has no screens to keep.
  const [mountedFor, setMountedFor] = useState<string>();
  if (mountedFor !== scope && (signedIn || mountedFor)) {
    setMountedFor(signedIn ? scope : undefined);
  }
  const mounted = scope !== undefined && mountedFor === scope;

  return (
    <>
      {mounted && (
        <View key={scope} aria-hidden={!signedIn} style={signedIn ? styles.shown : styles.covered}>
          <CoveredContext value={!signedIn}>
            <SignedInStack
              {...link}
              audience={me?.role.isAdmin ? 'admin' : 'member'}
              followsLinks={signedIn}
            />
          </CoveredContext>
        </View>
      )}
      {!signedIn && (
        <View style={StyleSheet.absoluteFill}>
          <FormatProvider>
            {/* A browser keeps the covered screen's address, so that a reload also returns there. */}
            <ScreenStack
              {...link}
              audience="guest"
              start={profile ? ['Servers', 'SignIn'] : ['Servers']}
              followsLinks={!mounted || Platform.OS !== 'web'}
            />
          </FormatProvider>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // On a phone, `display: none` would destroy the native screens and their scroll positions.
  covered:
    Platform.OS === 'web' ? { display: 'none' } : { flex: 1, opacity: 0, pointerEvents: 'none' },
});
