import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export interface GradientProps {
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Runs from the top left to the bottom right. */
export function Gradient(props: GradientProps) {
  return <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
