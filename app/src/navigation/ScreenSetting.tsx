import { FrameContext, type FrameSetting } from '@components';
import { useOffline } from '@hooks/useOffline';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { allRoutes } from './routeTable';

/** Opens the drawer. There is none before sign-in, and a wide window shows it all the time. */
export const OpenMenuContext = createContext<'fixed' | (() => void) | undefined>(undefined);

/** The menu opens its screens directly above the dashboard. */
const MENU_DEPTH = 1;

export function ScreenSetting({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  const kind = allRoutes[name]?.kind;
  const depth = useNavigationState(state => state.routes.findIndex(route => route.key === key));
  const menu = useContext(OpenMenuContext);
  const offline = useOffline();

  const setting = useMemo((): FrameSetting => {
    if (menu && kind === 'top' && depth <= MENU_DEPTH) {
      return { offline, leading: menu === 'fixed' ? undefined : { kind: 'menu', onPress: menu } };
    }
    const onPress = () => navigation.goBack();
    return {
      offline,
      leading: depth === 0 ? undefined : { kind: kind === 'form' ? 'close' : 'back', onPress },
    };
  }, [menu, kind, depth, offline, navigation]);

  return (
    <FrameContext value={setting}>
      <View role="main" style={styles.screen}>
        {children}
      </View>
    </FrameContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
