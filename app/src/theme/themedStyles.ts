import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { schemes, useColors, type Colors } from './colors';

/** Builds a style sheet for each colour scheme, and returns the hook that picks the current one. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => T,
): () => T {
  const light = StyleSheet.create(build(schemes.light));
  const dark = StyleSheet.create(build(schemes.dark));
  return function useStyles() {
    return useColors() === schemes.dark ? dark : light;
  };
}
