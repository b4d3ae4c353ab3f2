import { APP_SCHEME } from '@ecm/core/connect';
import { basePath } from '@platform/basePath';
import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { Routes } from './routeTable';

export interface Destination {
  name: string;
  params?: object;
}

const configOf = (routes: Routes) => ({
  screens: Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path])),
});

/** The part of an app link, web address or web path that names the page. */
function pageOf(link: string): string {
  const path = link.replace(APP_SCHEME, '').replace(/^https?:\/\/[^/]+/, '');
  return path.startsWith(basePath()) ? path.slice(basePath().length) : path;
}

/** The screen that a link opens, or nothing if it is malformed or none of these routes. */
export function destinationOf(link: string, routes: Routes): Destination | undefined {
  const [page = '', fragment] = pageOf(link).split('#');
  try {
    const route = getStateFromPath(page, configOf(routes))?.routes[0];
    const spec = route && routes[route.name];
    if (!spec) {
      return undefined;
    }
    const params =
      spec.fragment && fragment
        ? { ...route.params, [spec.fragment]: decodeURIComponent(fragment) }
        : route.params;
    return { name: route.name, params };
  } catch {
    return undefined;
  }
}

export function linkTo({ name, params }: Destination, routes: Routes): string {
  const given = Object.entries(params ?? {}).filter(([, value]) => value !== undefined);
  const secret = given.find(([key]) => key === routes[name]?.fragment);
  const open = Object.fromEntries(given.filter(entry => entry !== secret));
  const page = getPathFromState({ routes: [{ name, params: open }] }, configOf(routes));
  return `${basePath()}${page.slice(1)}${secret ? `#${encodeURIComponent(String(secret[1]))}` : ''}`;
}

/** A linked screen sits on the home screen, so that going back leads somewhere. */
export const stackUpTo = (home: string, destination: Destination): Destination[] =>
  destination.name === home ? [destination] : [{ name: home }, destination];

/** Follows links while the app runs. The link that it was launched with sets the first state instead. */
export const linkingFor = (
  routes: Routes,
  home: string,
  enabled: boolean,
): LinkingOptions<ParamListBase> => ({
  enabled,
  prefixes: [APP_SCHEME],
  config: { initialRouteName: home, screens: {} },
  getInitialURL: () => null,
  getStateFromPath(path) {
    const destination = destinationOf(path, routes);
    return destination && { routes: stackUpTo(home, destination) };
  },
  getPathFromState(state) {
    const route = findFocusedRoute(state);
    return route ? linkTo(route, routes) : basePath();
  },
});
