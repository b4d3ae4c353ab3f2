import { useT } from '@i18n';
import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEscape } from '@platform/useEscape';
import { themedStyles, u, useWide } from '@theme';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { DrawerMenu } from './DrawerMenu';
import type { Destination } from './links';
import { allRoutes } from './routeTable';
import { OpenMenuContext } from './ScreenSetting';
import { trailToSection } from './trail';

export interface DrawerLayoutProps {
  state: NavigationState;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

/** Wraps the whole stack, so that on a wide window the menu also stays beside details and forms. */
export function DrawerLayout({ state, dispatch, children }: DrawerLayoutProps) {
  const t = useT();
  const styles = useStyles();
  const wide = useWide();
  const [opened, setOpened] = useState(false);
  // A closed drawer is only moved aside, where a keyboard or screen reader would still reach it.
  const [inSight, setInSight] = useState(false);
  const open = useCallback(() => setOpened(true), []);
  const close = useCallback(() => setOpened(false), []);
  const covering = opened && !wide;
  useEscape(covering, close);

  function go({ name, params }: Destination): void {
    const home = state.routes.slice(0, 1);
    const routes = name === home[0]?.name ? home : [...home, { key: '', name, params }];
    const shown = state.routes[state.index];
    const stays = shown?.name === name && JSON.stringify(shown.params) === JSON.stringify(params);
    const history = stays ? state.history : trailToSection(state);
    close();
    // The stack keeps its own key, or a browser would overwrite its history entry. An empty
    // route key is filled in.
    dispatch(CommonActions.reset({ ...state, history, routes, index: routes.length - 1 }));
  }

  return (
    <Drawer
      open={covering}
      onOpen={open}
      onClose={close}
      onGestureStart={() => setInSight(true)}
      onTransitionStart={() => setInSight(true)}
      onTransitionEnd={closing => setInSight(!closing)}
      drawerType={wide ? 'permanent' : 'front'}
      swipeEnabled={
        allRoutes[state.routes[state.index]?.name ?? '']?.kind === 'top' && state.index <= 1
      }
      overlayAccessibilityLabel={t('menu.close')}
      overlayStyle={styles.scrim}
      drawerStyle={styles.drawer}
      renderDrawerContent={() =>
        (wide || opened || inSight) && (
          <View aria-hidden={!wide && !opened} style={styles.fill}>
            <DrawerMenu current={state.routes[1] ?? state.routes[0]} onGo={go} />
          </View>
        )
      }
    >
      <View {...Platform.select({ web: { inert: covering } })} style={styles.fill}>
        <OpenMenuContext value={wide ? 'fixed' : open}>{children}</OpenMenuContext>
      </View>
    </Drawer>
  );
}

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  drawer: {
    width: u(250),
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.page,
  },
}));
