import { Platform, type TextStyle } from 'react-native';
import { u } from './metrics';

export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

const SMALLEST_TEXT = 12;

function face(fontFamily: string, units: number, more?: TextStyle): TextStyle {
  const fontSize = Math.max(u(units), SMALLEST_TEXT);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.35), ...more };
}

export const typeScale = {
  hero: face(fonts.extraBold, 19, { letterSpacing: -0.3 }),
  title: face(fonts.extraBold, 14),
  heading: face(fonts.extraBold, 12.5),
  strong: face(fonts.bold, 11.7),
  body: face(fonts.medium, 11.7),
  meta: face(fonts.medium, 10),
  tag: face(fonts.bold, 9),
  label: face(fonts.bold, 9, { letterSpacing: 0.4, textTransform: 'uppercase' }),
  caption: face(fonts.extraBold, 9, { letterSpacing: 1, textTransform: 'uppercase' }),
  code: face(Platform.select({ ios: 'Menlo', default: 'monospace' }), 11.7),
};
export type TextVariant = keyof typeof typeScale;

/** Phone browsers zoom in on an input whose text is smaller than 16. */
export const inputFont = { fontFamily: fonts.medium, fontSize: 16 };
