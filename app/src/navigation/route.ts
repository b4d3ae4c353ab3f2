import type { ComponentType } from 'react';

export interface RouteSpec {
  /** Each screen types its own props with `ScreenProps`, which is built from these tables. */
  screen: ComponentType<never>;
  path: string;
  /** A top screen has the menu button, a detail goes back, and a form slides up. */
  kind: 'top' | 'detail' | 'form';
  /** Any signed-in user, unless it says otherwise. */
  access?: 'guest' | 'anyone' | 'admin';
  /** The param that travels after the `#`, which a browser sends to no server. */
  fragment?: string;
}

export type RouteTable<Params> = Record<keyof Params, RouteSpec>;
