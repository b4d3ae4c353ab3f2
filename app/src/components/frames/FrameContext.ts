import { createContext } from 'react';

export interface FrameSetting {
  /** The button at the start of the bar. */
  leading?: { kind: 'menu' | 'back' | 'close'; onPress: () => void };
  offline: boolean;
}

/** The navigator tells each screen's frame where it stands. */
export const FrameContext = createContext<FrameSetting>({ offline: false });
