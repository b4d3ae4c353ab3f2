import { useWindowDimensions } from 'react-native';
import { widthPercentageToDP } from 'react-native-responsive-screen';

const CANVAS_UNITS = 310;
const UNIT_DP = Math.min(Math.max(widthPercentageToDP(100) / CANVAS_UNITS, 1), 1.3);

/** A size on the design's canvas, in dp. */
export const u = (units: number): number => Math.round(units * UNIT_DP);

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;

/** How wide a column of cards may grow. */
export const COLUMN_WIDTH = 820;

const WIDE_FROM = 900;

export const useWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

export const space = {
  none: 0,
  xs: u(3),
  sm: u(6),
  md: u(8),
  gap: u(10),
  gutter: u(12),
  lg: u(16),
};
export type Space = keyof typeof space;

export const radius = {
  tile: u(8),
  control: u(10),
  card: u(12),
  panel: u(18),
  dialog: u(24),
  round: 999,
};

export const centredColumn = {
  width: '100%',
  maxWidth: COLUMN_WIDTH,
  alignSelf: 'center',
} as const;
