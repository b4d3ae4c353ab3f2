import { radius, shadows, space, TARGET, themedStyles, u, type Ink } from '@theme';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@components/common/Icon';
import type { LabelledAction } from './Button';
import { Tap } from './Tap';

export interface IconButtonProps extends LabelledAction {
  icon: IconName;
  /** `onBar` also draws the translucent disc of a bar's buttons. */
  color?: Ink;
}

export function IconButton({ icon, label, onPress, color = 'text', disabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, color === 'onBar' && styles.glass]}>
        <Icon name={icon} color={color} />
      </View>
    </Tap>
  );
}

export interface AddButtonProps extends LabelledAction {
  icon?: IconName;
}

/** The room that a list leaves at its end, so that the button covers no row. */
export const ADD_BUTTON_CLEARANCE = u(48) + 2 * space.lg;

export function AddButton({ icon = 'plus', label, onPress, disabled }: AddButtonProps) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + space.lg;
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.floating, { bottom }]}
    >
      <Icon name={icon} size={22} color="onAccent" />
    </Tap>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const useStyles = themedStyles(colors => ({
  target: { ...round, width: TARGET, height: TARGET },
  disc: { ...round, width: u(29), height: u(29) },
  glass: { backgroundColor: colors.barGlass },
  floating: {
    ...round,
    ...shadows.golden,
    position: 'absolute',
    right: space.lg,
    width: u(48),
    height: u(48),
    backgroundColor: colors.accent,
  },
}));
