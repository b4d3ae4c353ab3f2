import { View } from 'react-native';
import type { GradientProps } from './Gradient';

export function Gradient({ colors, style, children }: GradientProps) {
  const fill = { backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})` };
  return <View style={[style, fill]}>{children}</View>;
}
