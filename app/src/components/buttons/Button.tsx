import { inkOf, radius, space, TARGET, themedStyles, useColors, type Ink } from '@theme';
import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Icon, type IconName } from '@components/common/Icon';
import { Text } from '@components/common/Text';
import { Tap } from './Tap';

const INKS = {
  gold: 'onAccent',
  navy: 'onBar',
  danger: 'onBar',
  outline: 'text',
  dangerOutline: 'danger',
  plain: 'gold',
} satisfies Record<string, Ink>;

export type ButtonVariant = keyof typeof INKS;

export interface LabelledAction {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export interface ButtonProps extends LabelledAction {
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  /** Takes a share of the free width of its row. */
  grow?: boolean | number;
}

const PRESSED_SCALE = 0.97;

export function Button({
  label,
  onPress,
  variant = 'navy',
  icon,
  busy,
  disabled,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const styles = useStyles();
  const scale = useSharedValue(1);
  const spring = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  const ink = INKS[variant];
  return (
    <Animated.View style={[styles.holder, { flexGrow: Number(grow ?? 0) }, spring]}>
      <Tap
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE))}
        onPressOut={() => scale.set(withSpring(1))}
        style={[styles.button, styles[variant]]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={inkOf(colors, ink)} />
        ) : (
          icon && <Icon name={icon} size={15} color={ink} />
        )}
        <Text variant="strong" color={ink} center>
          {label}
        </Text>
      </Tap>
    </Animated.View>
  );
}

const useStyles = themedStyles(colors => ({
  holder: { maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radius.control,
  },
  gold: { backgroundColor: colors.accent },
  navy: { backgroundColor: colors.solid },
  danger: { backgroundColor: colors.alarm },
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  dangerOutline: {
    borderWidth: 1,
    borderColor: colors.tones.danger.ink,
    backgroundColor: colors.card,
  },
  plain: { paddingHorizontal: space.sm },
}));
