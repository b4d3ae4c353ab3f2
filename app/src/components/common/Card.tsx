import { radius, shadows, space, themedStyles, u, useColors, type Tone } from '@theme';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tap } from '@components/buttons/Tap';

export interface CardProps {
  /** Colours the left edge of a card that carries a state. */
  edge?: Tone;
  onPress?: () => void;
  label?: string;
  /** Leaves out padding and gaps, for rows that bring their own. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ edge, onPress, label, flush, style, children }: CardProps) {
  const colors = useColors();
  const styles = useStyles();
  const look = [
    styles.card,
    flush ? styles.flush : styles.padded,
    edge && [
      styles.edged,
      { borderLeftColor: edge === 'gold' ? colors.accent : colors.tones[edge].ink },
    ],
    style,
  ];
  return onPress ? (
    <Tap aria-label={label} onPress={onPress} style={look}>
      {children}
    </Tap>
  ) : (
    <View style={look}>{children}</View>
  );
}

const useStyles = themedStyles(colors => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, ...shadows.faint },
  padded: { padding: space.gutter, gap: space.gap },
  flush: { overflow: 'hidden' },
  edged: { borderLeftWidth: u(3) },
}));
