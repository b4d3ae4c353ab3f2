import { inkOf, typeScale, useColors, type Ink, type TextVariant } from '@theme';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: Ink;
  center?: boolean;
  /** Makes this a heading of that rank. */
  level?: 1 | 2;
}

const DEFAULT_INKS: Partial<Record<TextVariant, Ink>> = {
  meta: 'quiet',
  label: 'quiet',
  caption: 'danger',
};

export function Text({ variant = 'body', color, center, level, style, ...rest }: TextProps) {
  const ink = inkOf(useColors(), color ?? DEFAULT_INKS[variant] ?? 'text');
  const heading = level && { role: 'heading' as const, 'aria-level': level };
  return (
    <NativeText
      {...heading}
      {...rest}
      style={[styles.base, typeScale[variant], { color: ink }, center && styles.center, style]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
