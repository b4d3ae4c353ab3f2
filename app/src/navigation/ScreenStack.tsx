import { DialogProvider, ToastProvider } from '@components';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { schemes, useColors } from '@theme';
import {
  useEffect,
  useMemo,
  useState,
  type ComponentProps,
  type ComponentType,
  type ReactNode,
} from 'react';
import { DrawerLayout } from './DrawerLayout';
import { destinationOf, linkingFor, stackUpTo } from './links';
import { routesFor, type Audience } from './routeTable';
import { ScreenSetting } from './ScreenSetting';
import { keepingTrail } from './trail';
import type { RouteName } from './types';

export interface ScreenStackProps {
  audience: Audience;
  /** The screens that it starts with, from the bottom up. */
  start: [RouteName, ...RouteName[]];
  /** The link that the app was opened with, until a stack has followed it. */
  launchLink?: string;
  onLinkFollowed: () => void;
  followsLinks: boolean;
}

const Stack = createNativeStackNavigator<ParamListBase>();

const withDrawer: ComponentProps<typeof Stack.Navigator>['layout'] = ({
  state,
  navigation,
  children,
}) => (
  <DrawerLayout state={state} dispatch={navigation.dispatch}>
    {children}
  </DrawerLayout>
);

const withSetting = ({ children }: { children: ReactNode }) => (
  <ScreenSetting>{children}</ScreenSetting>
);

const documentTitle = {
  formatter: (options?: { title?: string }) => (options?.title ? `${options.title} · ECM` : 'ECM'),
};

export function ScreenStack({
  audience,
  start,
  launchLink,
  onLinkFollowed,
  followsLinks,
}: ScreenStackProps) {
  const colors = useColors();
  const [home] = start;
  const routes = useMemo(() => routesFor(audience), [audience]);
  const linking = useMemo(
    () => linkingFor(routes, home, followsLinks),
    [routes, home, followsLinks],
  );
  const [linked] = useState(() => (launchLink ? destinationOf(launchLink, routes) : undefined));
  const [initialState] = useState(() => ({
    routes: linked ? stackUpTo(home, linked) : start.map(name => ({ name })),
  }));
  const signedIn = audience !== 'guest';

  // A guest's stack leaves a link that it cannot open to the stack that follows sign-in.
  useEffect(() => {
    if (linked || signedIn) {
      onLinkFollowed();
    }
  }, [linked, signedIn, onLinkFollowed]);

  const theme = useMemo(() => {
    const base = colors === schemes.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [colors]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      documentTitle={documentTitle}
    >
      <ToastProvider>
        <DialogProvider>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            layout={signedIn ? withDrawer : undefined}
            screenLayout={withSetting}
            UNSTABLE_router={keepingTrail}
          >
            {Object.entries(routes).map(([name, { screen, kind }]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={screen as ComponentType}
                options={{ animation: ANIMATIONS[kind] }}
              />
            ))}
          </Stack.Navigator>
        </DialogProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

/** A form is no native modal, which would cover the sign-in screen when a session expires. */
const ANIMATIONS = { top: 'fade', detail: 'default', form: 'slide_from_bottom' } as const;
