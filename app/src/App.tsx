import { restoreLanguage } from '@i18n';
import { Shell } from '@navigation/Shell';
import { StoreProvider } from '@store/StoreProvider';
import { themedStyles } from '@theme';
import { useEffect, useState } from 'react';
import { Linking, StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

export function App() {
  const styles = useStyles();
  const [launch, setLaunch] = useState<{ link?: string }>();

  useEffect(() => {
    void Promise.all([Linking.getInitialURL().catch(() => null), restoreLanguage()]).then(
      ([link]) => setLaunch({ link: link ?? undefined }),
    );
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <SafeAreaView edges={['left', 'right']} style={styles.root}>
          <StoreProvider>{launch && <Shell openedWith={launch.link} />}</StoreProvider>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(colors => ({ root: { flex: 1, backgroundColor: colors.bar } }));
