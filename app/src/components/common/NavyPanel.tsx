import { Gradient, type GradientProps } from '@platform/Gradient';
import { themedStyles, u, useColors } from '@theme';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

export type NavyPanelProps = Omit<GradientProps, 'colors'>;

const GLOW = u(200);

/** The diagonal navy gradient with its gold glow. */
export function NavyPanel({ style, children }: NavyPanelProps) {
  const colors = useColors();
  const styles = useStyles();
  const id = `glow${useId().replace(/\W/g, '')}`;
  return (
    <Gradient colors={[colors.bar, colors.barLight, colors.barDeep]} style={[styles.panel, style]}>
      <View aria-hidden style={styles.glow}>
        <Svg width={GLOW} height={GLOW}>
          <Defs>
            <RadialGradient id={id}>
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.28} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={GLOW / 2} cy={GLOW / 2} r={GLOW / 2} fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </Gradient>
  );
}

const useStyles = themedStyles(colors => ({
  panel: { overflow: 'hidden', backgroundColor: colors.bar },
  glow: { position: 'absolute', top: -GLOW * 0.4, right: -GLOW * 0.35, pointerEvents: 'none' },
}));
