import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

export type Tone = 'neutral' | 'brand' | 'gold' | 'danger' | 'success';

/** Navy and gold surfaces look the same by day and by night. */
const constant = {
  bar: '#0d2647',
  barLight: '#1a3a63',
  barDeep: '#081a33',
  onBar: '#ffffff',
  onBarQuiet: '#c9d4e5',
  barGlass: 'rgba(255, 255, 255, 0.14)',
  accent: '#f5a623',
  accentLight: '#ffc861',
  accentGlass: 'rgba(245, 166, 35, 0.16)',
  onAccent: '#0d2647',
  alarm: '#b91c1c',
  scrim: 'rgba(8, 26, 51, 0.6)',
};

const light = {
  ...constant,
  page: '#f5f7fa',
  card: '#ffffff',
  tray: '#eef2f7',
  text: '#0d2647',
  quiet: '#55647a',
  line: '#e1e7ef',
  outline: '#8391a7',
  solid: '#0d2647',
  tones: {
    neutral: { ink: '#55647a', fill: '#eef2f7' },
    brand: { ink: '#0d2647', fill: '#e6ecf3' },
    gold: { ink: '#8a5a00', fill: '#fff7e0' },
    danger: { ink: '#b91c1c', fill: '#fff1f2' },
    success: { ink: '#15803d', fill: '#f0fdf4' },
  } satisfies Record<Tone, { ink: string; fill: string }>,
};

export type Colors = typeof light;

const dark: Colors = {
  ...constant,
  scrim: 'rgba(0, 0, 0, 0.7)',
  page: '#0b1523',
  card: '#121f33',
  tray: '#0e1a2b',
  text: '#e8eef7',
  quiet: '#a3b1c6',
  line: '#24354f',
  outline: '#6b7c96',
  solid: '#2b5187',
  tones: {
    neutral: { ink: '#a3b1c6', fill: '#1c2b43' },
    brand: { ink: '#cfe0f7', fill: '#1a3356' },
    gold: { ink: '#ffc861', fill: '#33280f' },
    danger: { ink: '#fca5a5', fill: '#3a1620' },
    success: { ink: '#6ee7a0', fill: '#10301f' },
  },
};

export const schemes = { light, dark };

const schemeNow = (): Colors => (Appearance.getColorScheme() === 'dark' ? dark : light);

// One subscription serves every component: the web's `useColorScheme` renews its own on each
// render, and can miss the change.
const listeners = new Set<() => void>();
let current = schemeNow();

Appearance.addChangeListener(() => {
  current = schemeNow();
  listeners.forEach(listener => listener());
});

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useColors = (): Colors => useSyncExternalStore(subscribe, () => current);

/** What text and icons may be drawn in. */
export type Ink = Tone | 'text' | 'quiet' | 'onBar' | 'onBarQuiet' | 'accent' | 'onAccent';

const isTone = (ink: Ink): ink is Tone => ink in light.tones;

export const inkOf = (colors: Colors, ink: Ink): string =>
  isTone(ink) ? colors.tones[ink].ink : colors[ink];
